import type { Invoice } from '@treuva/domain/contract/invoices';
import { planCancellation } from '@treuva/domain/invoices/cancelling';
import { changeInvoice, type InvoiceChange } from '@treuva/domain/invoices/changes';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { planIssue } from '@treuva/domain/invoices/issuing';
import { planPayment } from '@treuva/domain/payments/payments';
import { planReminder } from '@treuva/domain/reminders/reminders';
import { getInvoice } from './invoiceQueries';
import { getRecord, upsertRecord, type CompanyContext, type Handlers } from './records';

function applyChange(
  context: CompanyContext,
  { invoice, entry }: Pick<InvoiceChange, 'invoice' | 'entry'>,
  relatedRecords: Partial<Pick<Invoice, 'payments' | 'reminders'>> = {},
): Invoice {
  const source = { sourceId: crypto.randomUUID(), invoiceId: invoice.id, date: entry.date };
  context.journal.push(
    ...entry.postings.map(posting => ({ ...posting, ...source, id: crypto.randomUUID() })),
  );
  return upsertRecord(context.invoices, {
    ...getInvoice(context, invoice),
    ...invoice,
    ...relatedRecords,
  });
}

export const lifecycleHandlers: Handlers = {
  sendInvoice(context, { id, version, delivery = 'email' }) {
    const { company, contacts, today, now } = context;
    const draft = getInvoice(context, { id });
    assertCurrentDraft(draft, version);
    const contact = getRecord(contacts, draft.contactId);
    const { totals, postings, isVatRegistered, ...header } = planIssue({
      company,
      contact,
      draft,
      delivery,
      today,
    });
    company.nextInvoiceNo += 1;
    const issued = { ...draft, ...totals, ...header, readyToSend: false, sentAt: now };
    return applyChange(context, {
      invoice: changeInvoice(issued, { status: 'sent' }, today),
      entry: { date: header.issueDate, sourceType: 'invoice', postings },
    });
  },
  recordPayment(context, input) {
    const invoice = getInvoice(context, input);
    const plan = planPayment(invoice, input, context.today);
    const payment = {
      ...plan.payment,
      id: crypto.randomUUID(),
      invoiceId: invoice.id,
      reversedAt: null,
      reversalReason: null,
    };
    return applyChange(context, plan, { payments: [...invoice.payments, payment] });
  },
  sendReminder(context, input) {
    const invoice = getInvoice(context, input);
    const plan = planReminder(invoice, context.company, context.today);
    const reminder = {
      ...plan.reminder,
      id: crypto.randomUUID(),
      invoiceId: invoice.id,
      deliveryId: crypto.randomUUID(),
      sentAt: context.now,
    };
    return applyChange(context, plan, { reminders: [...invoice.reminders, reminder] });
  },
  cancelInvoice(context, { id, reason }) {
    const rows = context.journal.filter(row => row.invoiceId === id);
    return applyChange(
      context,
      planCancellation(getInvoice(context, { id }), { rows, reason }, context.today),
    );
  },
};
