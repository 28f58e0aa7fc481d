import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import type { Payment } from '@treuva/domain/contract/payments';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import {
  planPayment,
  type PaymentPlan,
  type PaymentRequest,
} from '@treuva/domain/payments/payments';
import { lockLedger, type LedgerContext } from '../books/ledger';
import type { WriteContext } from '../context';
import { insertRows } from '../db/insertRows';
import { lockInvoices } from '../invoices/invoiceRows';
import { getInvoice } from '../invoices/queries';
import { saveInvoiceChanges } from '../invoices/saveChanges';

export interface NewPayment extends PaymentRequest {
  invoiceId: string;
}

export async function savePayments(
  ledger: LedgerContext,
  plans: readonly PaymentPlan[],
): Promise<Payment[]> {
  const changes = plans.map(plan => ({ ...plan, sourceId: crypto.randomUUID() }));
  const payments = changes.map(({ payment, invoice, sourceId }) => ({
    ...payment,
    id: sourceId,
    invoiceId: invoice.id,
    reversedAt: null,
    reversalReason: null,
  }));
  const rows = payments.map(payment => ({ ...payment, companyId: ledger.companyId }));
  await saveInvoiceChanges(ledger, changes);
  await insertRows(ledger.db, 'payments', rows);
  return payments;
}

/**
 * Records `requests` in order and returns one payment for each. Several may name the same invoice.
 * If one is rejected, nothing is written.
 */
export async function recordPayments(
  ledger: LedgerContext,
  requests: readonly NewPayment[],
): Promise<Payment[]> {
  const invoiceIds = requests.map(request => request.invoiceId);
  const invoices = await lockInvoices(ledger, invoiceIds);
  const plans: PaymentPlan[] = [];
  for (const request of requests) {
    const invoice = invoices.get(request.invoiceId);
    if (!invoice) throw createNotFoundError();
    const plan = planPayment(invoice, request, ledger.today);
    invoices.set(invoice.id, plan.invoice);
    plans.push(plan);
  }
  return savePayments(ledger, plans);
}

export async function recordPayment(
  context: WriteContext,
  { id, ...request }: Input<'recordPayment'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  await recordPayments(ledger, [{ ...request, invoiceId: id }]);
  return getInvoice(ledger, { id });
}
