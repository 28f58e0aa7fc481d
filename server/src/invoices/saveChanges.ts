import type { InvoiceChange, InvoiceState } from '@treuva/domain/invoices/changes';
import { isZero, ZERO } from '@treuva/domain/money';
import { sql } from 'kysely';
import { recordActivities } from '../activity/recordActivity';
import { postEntries, type LedgerContext } from '../books/ledger';
import { insertRows } from '../db/insertRows';

/** `sourceId` identifies the journal entry's source: the invoice, a payment, a reminder or the action. */
type SourcedChange = InvoiceChange & { sourceId: string };

/** If an invoice occurs more than once, its last state is stored. */
async function updateInvoiceStates({ db, companyId }: LedgerContext, invoices: InvoiceState[]) {
  const lastStates = [...new Map(invoices.map(invoice => [invoice.id, invoice])).values()];
  const toArray = (field: keyof InvoiceState) => lastStates.map(state => state[field]);
  await sql`
    update invoices
    set status = changed.status, paid_amount = changed.paid_amount, fee_total = changed.fee_total,
      written_off_amount = changed.written_off_amount, open_amount = changed.open_amount,
      reminder_level = changed.reminder_level, last_reminder_date = changed.last_reminder_date
    from unnest(
      ${toArray('id')}::uuid[], ${toArray('status')}::text[],
      ${toArray('paidAmount')}::numeric[], ${toArray('feeTotal')}::numeric[],
      ${toArray('writtenOffAmount')}::numeric[], ${toArray('openAmount')}::numeric[],
      ${toArray('reminderLevel')}::integer[], ${toArray('lastReminderDate')}::date[]
    ) as changed (
      id, status, paid_amount, fee_total, written_off_amount, open_amount,
      reminder_level, last_reminder_date
    )
    where invoices.company_id = ${companyId} and invoices.id = changed.id
  `.execute(db);
}

/** Stores planned changes with a fixed number of statements, however many there are. */
export async function saveInvoiceChanges(
  ledger: LedgerContext,
  changes: readonly SourcedChange[],
): Promise<void> {
  const { db, companyId } = ledger;
  const invoices = changes.map(change => change.invoice);
  const entries = changes
    .filter(({ entry }) => entry.postings.length > 0)
    .map(({ invoice, entry, sourceId }) => ({
      ...entry,
      sourceId,
      invoiceId: invoice.id,
    }));
  const creditMovements = changes.flatMap(({ invoice, entry, sourceId, creditChange = ZERO }) =>
    isZero(creditChange)
      ? []
      : {
          companyId,
          contactId: invoice.contactId,
          sourceId,
          date: entry.date,
          amount: creditChange,
        },
  );
  const activities = changes.map(({ invoice, activity }) => ({
    ...activity,
    invoiceId: invoice.id,
    subject: invoice.number ?? invoice.contactName,
  }));

  await postEntries(ledger, entries);
  await updateInvoiceStates(ledger, invoices);
  await insertRows(db, 'creditMovements', creditMovements);
  await recordActivities(ledger, activities);
}
