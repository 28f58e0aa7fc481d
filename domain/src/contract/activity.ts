import { object } from 'yup';
import type { ActivityDetails, ActivityType } from '../activity';
import type { Timestamp } from '../dates';
import { declareJson, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export interface Activity {
  id: string;
  type: ActivityType;
  details: ActivityDetails;
  /** Null if the activity concerns no invoice, or a draft that was deleted since. */
  invoiceId: string | null;
  invoiceNumber: string | null;
  createdBy: string;
  createdByName: string;
  createdAt: Timestamp;
}

export const activityEndpoints = {
  listActivities: {
    method: 'GET',
    path: '/activities',
    access: 'records.read',
    summary: 'List who did what, newest first. Viewers do not get team changes.',
    input: object(pageFields),
    output: declareJson<Page<Activity>>(),
  },
} satisfies Endpoints;
