import type { ActivityDetails, ActivityType } from '@treuva/domain/activity';
import type { WriteContext } from '../context';
import { insertRows } from '../db/insertRows';

interface NewActivity extends ActivityDetails {
  type: ActivityType;
  /** Also lists the activity in this invoice's history. */
  invoiceId?: string;
}

type ActivityContext = Pick<WriteContext, 'db' | 'companyId' | 'user' | 'now'>;

export function recordActivities(
  context: ActivityContext,
  activities: NewActivity[],
): Promise<void> {
  const rows = activities.map(({ type, invoiceId = null, ...details }) => ({
    companyId: context.companyId,
    type,
    invoiceId,
    details,
    createdBy: context.user.id,
    createdAt: context.now,
  }));
  return insertRows(context.db, 'activities', rows);
}

export function recordActivity(context: ActivityContext, activity: NewActivity): Promise<void> {
  return recordActivities(context, [activity]);
}
