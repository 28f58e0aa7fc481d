import { TEAM_ACTIVITY_TYPES } from '@treuva/domain/activity';
import type { Activity } from '@treuva/domain/contract/activity';
import type { Page, PageInput } from '@treuva/domain/contract/pagination';
import { hasPermission } from '@treuva/domain/roles';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import type { MemberContext } from '../context';
import { fetchPage } from '../db/pagination';

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [{ column: 'activities.sequence', property: 'sequence', schema: sequenceSchema }],
} as const;

export function listActivities(
  { db, companyId, role }: MemberContext,
  pageInput: PageInput,
): Promise<Page<Activity>> {
  const query = db
    .selectFrom('activities')
    .innerJoin('users', 'users.id', 'activities.createdBy')
    .leftJoin('invoices', join =>
      join
        .onRef('invoices.id', '=', 'activities.invoiceId')
        .on('invoices.companyId', '=', companyId),
    )
    .select([
      'activities.id',
      'activities.sequence',
      'activities.type',
      'activities.details',
      'invoices.id as invoiceId',
      'invoices.number as invoiceNumber',
      'activities.createdBy',
      'users.displayName as createdByName',
      'activities.createdAt',
    ])
    .where('activities.companyId', '=', companyId)
    .$if(!hasPermission(role, 'team.read'), builder =>
      builder.where('activities.type', 'not in', TEAM_ACTIVITY_TYPES),
    );
  return fetchPage(query, NEWEST_FIRST, pageInput);
}
