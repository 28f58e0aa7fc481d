import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { planIssue } from '@treuva/domain/invoices/issuing';
import { createSnapshot } from '@treuva/domain/invoices/snapshot';
import { deriveStatus } from '@treuva/domain/invoices/status';
import { sql } from 'kysely';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { getInvoice, lockInvoice } from './queries';

export async function sendInvoice(
  context: WriteContext,
  { id, version, delivery = 'email' }: Input<'sendInvoice'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const { db, company, companyId, today } = ledger;
  const draft = await lockInvoice(ledger, id);
  assertCurrentDraft(draft, version);
  const contact = await getContact(ledger, { id: draft.contactId });
  const { number, issueDate, dueDate, reference, totals, postings, isVatRegistered } = planIssue({
    company,
    contact,
    draft,
    delivery,
    today,
  });

  await postEntry(ledger, {
    date: issueDate,
    sourceType: 'invoice',
    sourceId: id,
    invoiceId: id,
    postings,
  });
  await db
    .updateTable('companies')
    .set({ nextInvoiceNo: company.nextInvoiceNo + 1 })
    .where('id', '=', companyId)
    .execute();
  await db
    .updateTable('invoices')
    .set({
      ...totals,
      vatByRate: JSON.stringify(totals.vatByRate),
      number,
      issueDate,
      dueDate,
      reference,
      status: deriveStatus({ ...draft, status: 'sent', dueDate, openAmount: totals.total }, today),
      openAmount: totals.total,
      snapshot: createSnapshot(company, contact, isVatRegistered),
      readyToSend: false,
      version: draft.version + 1,
      sentAt: ledger.now,
      sortSequence: sql`default`,
    })
    .where(eb => eb.and({ companyId, id }))
    .execute();
  await recordActivity(ledger, {
    type: delivery === 'email' ? 'invoice_sent' : 'invoice_issued',
    invoiceId: id,
    subject: number,
    amount: totals.total,
  });
  return getInvoice(ledger, { id });
}
