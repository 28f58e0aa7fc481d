import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { planPaymentReversal } from '@treuva/domain/payments/payments';
import { releaseBankLines } from '../bank/releaseLines';
import { findEffectiveRows } from '../books/effectiveRows';
import { lockLedger } from '../books/ledger';
import type { WriteContext } from '../context';
import { lockInvoice } from '../invoices/invoiceRows';
import { getInvoice } from '../invoices/queries';
import { saveInvoiceChanges } from '../invoices/saveChanges';
import { listPayments, sumCustomerCredit } from './queries';

export async function reversePayment(
  context: WriteContext,
  { id, paymentId, reason }: Input<'reversePayment'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const { db, company, companyId, now, today } = ledger;
  const invoice = await lockInvoice(ledger, id);
  const payments = await listPayments(ledger, id);
  const payment = payments.find(candidate => candidate.id === paymentId);
  if (!payment) throw createNotFoundError();

  const rows = await findEffectiveRows(ledger, { invoiceId: id });
  const creditBalance = await sumCustomerCredit(ledger, invoice.contactId);
  const request = { payment, reason, rows, creditBalance, lockDate: company.lockDate };
  const change = planPaymentReversal(invoice, request, today);
  await saveInvoiceChanges(ledger, [{ ...change, sourceId: paymentId }]);
  await db
    .updateTable('payments')
    .set({ reversedAt: now, reversalReason: reason })
    .where(eb => eb.and({ companyId, id: paymentId }))
    .execute();
  await releaseBankLines(ledger, paymentId);
  return getInvoice(ledger, { id });
}
