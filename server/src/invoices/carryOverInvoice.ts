import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { planCarryOver } from '@treuva/domain/invoices/carryingOver';
import { deriveStatus } from '@treuva/domain/invoices/status';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { buildInvoiceSearchText } from './filters';
import { toTotalColumns } from './invoiceRows';
import { rethrowAsNumberConflict, setNextInvoiceNo } from './numbering';
import { getInvoice } from './queries';

export async function carryOverInvoice(
  context: WriteContext,
  input: Input<'carryOverInvoice'>,
): Promise<Invoice> {
  const { contactId, number, issueDate, dueDate, reference } = input;
  const ledger = await lockLedger(context);
  const { db, company, companyId, user, now, today } = ledger;
  const contact = await getContact(ledger, { id: contactId });
  const plan = planCarryOver(input, { company, contact }, today);
  const { totals, paidAmount, openAmount, snapshot } = plan;

  const id = crypto.randomUUID();
  await db
    .insertInto('invoices')
    .values({
      ...toTotalColumns(totals),
      id,
      companyId,
      contactId,
      number,
      issueDate,
      dueDate,
      reference,
      paidAmount,
      openAmount,
      snapshot,
      status: deriveStatus({ status: 'sent', dueDate, paidAmount, openAmount }, today),
      searchText: buildInvoiceSearchText(number, contact.name),
      isCarriedOver: true,
      createdBy: user.id,
      createdAt: now,
    })
    .execute()
    .catch((error: unknown) => rethrowAsNumberConflict(error, input));
  await setNextInvoiceNo(ledger, plan.nextInvoiceNo);
  await postEntry(ledger, { ...plan.entry, sourceId: id, invoiceId: id });
  await recordActivity(ledger, {
    type: 'invoice_carried_over',
    invoiceId: id,
    subject: number,
    amount: openAmount,
  });
  return getInvoice(ledger, { id });
}
