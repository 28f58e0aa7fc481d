import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { CompanyContext } from '../context';

export const DELIVERY_COLUMNS = [
  'id',
  'invoiceId',
  'kind',
  'reminderLevel',
  'status',
  'recipient',
  'failureReason',
  'failureDetail',
  'resendCount',
  'statusChangedAt',
  'createdAt',
] as const;

/** Oldest first. */
export function listDeliveries(
  { db, companyId }: CompanyContext,
  invoiceId: string,
): Promise<Delivery[]> {
  return db
    .selectFrom('deliveries')
    .select(DELIVERY_COLUMNS)
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('sequence')
    .execute();
}
