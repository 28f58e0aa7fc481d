import {
  INVOICE_FILTERS,
  type Invoice,
  type InvoiceFilter,
  type InvoiceSummary,
} from '@treuva/domain/contract/invoices';
import { isInvoiceOpen } from '@treuva/domain/invoices/changes';
import { deriveStatus } from '@treuva/domain/invoices/status';
import { isPositive, sumMoney } from '@treuva/domain/money';
import { matchesQuery } from '@treuva/domain/searchText';
import { getRecord, toPage, type CompanyContext, type Handlers } from './records';

export function getInvoice({ invoices, today }: CompanyContext, { id }: { id: string }): Invoice {
  const invoice = getRecord(invoices, id);
  return { ...invoice, status: deriveStatus(invoice, today) };
}

function matchesFilter(invoice: Invoice, filter?: InvoiceFilter): boolean {
  if (filter === 'open') return isInvoiceOpen(invoice);
  if (filter === 'partially_paid') return isInvoiceOpen(invoice) && isPositive(invoice.paidAmount);
  if (filter === 'ready_to_send') return invoice.readyToSend;
  return !filter || invoice.status === filter;
}

export function findInvoices(
  context: CompanyContext,
  filter?: InvoiceFilter,
  contactId?: string,
): Invoice[] {
  return [...context.invoices.values()]
    .map(invoice => getInvoice(context, invoice))
    .filter(
      invoice => matchesFilter(invoice, filter) && (!contactId || invoice.contactId === contactId),
    );
}

export function getInvoiceSummary(
  context: CompanyContext,
  { contactId }: { contactId?: string },
): InvoiceSummary {
  const findMatches = (filter?: InvoiceFilter) => findInvoices(context, filter, contactId);
  const counts = Object.fromEntries(
    INVOICE_FILTERS.map(filter => [filter, findMatches(filter).length]),
  );
  const uncancelledInvoices = findMatches().filter(invoice => invoice.status !== 'cancelled');
  return {
    counts: { ...counts, all: findMatches().length } as InvoiceSummary['counts'],
    paidTotal: sumMoney(uncancelledInvoices.map(invoice => invoice.paidAmount)),
    openTotal: sumMoney(findMatches('open').map(invoice => invoice.openAmount)),
    overdueTotal: sumMoney(findMatches('overdue').map(invoice => invoice.openAmount)),
  };
}

export const invoiceQueryHandlers: Handlers = {
  getInvoice,
  listInvoices(context, { status, contactId, itemId, q = '', ...page }) {
    const matches = findInvoices(context, status, contactId)
      .filter(({ lines }) => !itemId || lines.some(line => line.itemId === itemId))
      .filter(({ number, contactName }) => matchesQuery(`${number ?? ''} ${contactName}`, q));
    return toPage(matches.reverse(), page);
  },
  getInvoiceSummary,
};
