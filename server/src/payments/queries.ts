import type { Payment } from '@treuva/domain/contract/payments';
import type { Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

export function listPayments(
  { db, companyId }: CompanyContext,
  invoiceId: string,
): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .select(['id', 'invoiceId', 'method', 'amount', 'appliedAmount', 'date', 'note'])
    .select(['reversedAt', 'reversalReason'])
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('sequence')
    .execute();
}

/** Returns the credit of one contact, or of all contacts if `contactId` is left out. */
export async function sumCustomerCredit(
  { db, companyId }: CompanyContext,
  contactId?: string,
): Promise<Money> {
  const { balance } = await db
    .selectFrom('creditMovements')
    .select(sql<Money>`coalesce(sum(amount), 0)::chf`.as('balance'))
    .where(eb => eb.and({ companyId, contactId }))
    .executeTakeFirstOrThrow();
  return balance;
}
