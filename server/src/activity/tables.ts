import type { ActivityDetails, ActivityType } from '@treuva/domain/activity';
import type { Timestamp } from '@treuva/domain/dates';
import type { GeneratedAlways } from 'kysely';

export interface ActivityTables {
  activities: {
    id: GeneratedAlways<string>;
    sequence: GeneratedAlways<number>;
    companyId: string;
    type: ActivityType;
    invoiceId: string | null;
    details: ActivityDetails;
    createdBy: string;
    createdAt: Timestamp;
  };
}
