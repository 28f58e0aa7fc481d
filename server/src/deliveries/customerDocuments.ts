import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import { assertPrintable } from '@treuva/domain/deliveries/printLimit';
import { getDueDate } from '@treuva/domain/invoices/issuing';
import { createSnapshot } from '@treuva/domain/invoices/snapshot';
import { calculateTotals } from '@treuva/domain/invoices/totals';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import { getCompany } from '../company/queries';
import { getContact } from '../contacts/queries';
import type { CompanyContext } from '../context';
import { listLines } from '../invoices/lines';
import { composeCancellation } from './letters/cancellationLetter';
import type { CustomerDocument, MailableDocument } from './letters/documentSource';
import { composeDraft, composeInvoice } from './letters/invoiceLetter';
import { composeReminder } from './letters/reminderLetter';
import type { StoredInvoice } from './queries';

/** Shows a draft with the values that sending it today would freeze. */
export async function loadDraftDocument(
  context: CompanyContext,
  draft: StoredInvoice,
): Promise<CustomerDocument> {
  const company = await getCompany(context);
  const contact = await getContact(context, { id: draft.contactId });
  const lines = await listLines(context, draft.id);
  assertPrintable(lines);
  const issueDate = draft.issueDate ?? context.today;
  const dueDate = getDueDate(issueDate, contact);
  const isVatRegistered = isVatRegisteredOn(company, issueDate);
  return composeDraft({
    ...createSnapshot(company, contact, isVatRegistered),
    invoice: { ...draft, ...calculateTotals(lines, isVatRegistered), issueDate, dueDate, lines },
  });
}

/** Reads only frozen values, so the result is the same whenever it is called. */
export async function loadIssuedDocument(
  context: CompanyContext,
  invoice: StoredInvoice,
  content: DeliveryContent,
): Promise<MailableDocument> {
  const { id, snapshot, number, issueDate, dueDate } = invoice;
  if (!snapshot || !number || !issueDate || !dueDate)
    throw new Error(`Invoice ${id} is not issued`);
  const lines = await listLines(context, id);
  const source = { ...snapshot, invoice: { ...invoice, number, issueDate, dueDate, lines } };
  switch (content.kind) {
    case 'invoice':
      return composeInvoice(source);
    case 'reminder':
      return composeReminder(source, content);
    case 'cancellation':
      return composeCancellation(source, content);
  }
}
