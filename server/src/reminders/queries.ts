import type { Reminder } from '@treuva/domain/contract/reminders';
import type { CompanyContext } from '../context';

export function listReminders(
  { db, companyId }: CompanyContext,
  invoiceId: string,
): Promise<Reminder[]> {
  return db
    .selectFrom('reminders')
    .select(['id', 'invoiceId', 'level', 'date', 'sentAt', 'feeChf', 'deliveryId'])
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('level')
    .execute();
}
