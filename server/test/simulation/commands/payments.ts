import { formatCentimes } from '../model/centimes';
import { describeInvoice, getClosedInvoiceErrors, getOpenAmount, isOpen } from '../model/invoices';
import { isLocked, postEntry } from '../model/ledger';
import { addPayment, getPaymentReversalErrors, reversePayment } from '../model/payments';
import { REASON, type DrawnCommand, type Simulation } from './command';
import { drawBoolean, drawPaymentAmount, drawRecentDate, drawRecord } from './draws';

function getLastPaymentId({ payments }: { payments: { id: string }[] }): string {
  return payments[payments.length - 1].id;
}

export function drawPayment(simulation: Simulation): DrawnCommand<'recordPayment'> {
  const invoice = drawRecord(simulation, simulation.model.invoices, isOpen);
  if (!invoice) return undefined;
  const { id: invoiceId } = invoice;
  const amount = drawPaymentAmount(simulation, invoice);
  const date = drawRecentDate(simulation);
  const acceptOverpayment = drawBoolean(simulation, 75);
  return {
    name: 'recordPayment',
    input: { id: invoiceId, amount: formatCentimes(amount), date, acceptOverpayment },
    getErrors: model => ({
      ...getClosedInvoiceErrors(model.invoices[invoiceId]),
      overpayment: !acceptOverpayment && amount > getOpenAmount(model.invoices[invoiceId]),
      period_locked: isLocked(model, date),
    }),
    applyTo(model, response) {
      const id = getLastPaymentId(response);
      addPayment(model, { id, invoiceId, origin: 'typed', amount }, date);
      return describeInvoice(model.invoices[invoiceId], model.today);
    },
  };
}

export function drawPaymentReversal(simulation: Simulation): DrawnCommand<'reversePayment'> {
  const payment = drawRecord(
    simulation,
    simulation.model.payments,
    ({ isReversed }) => !isReversed,
  );
  // An imported payment is reversed by reopening its bank line.
  if (!payment || payment.origin === 'imported') return undefined;
  const { id, invoiceId } = payment;
  return {
    name: 'reversePayment',
    input: { id: invoiceId, paymentId: id, reason: REASON },
    getErrors: model => getPaymentReversalErrors(model, model.payments[id]),
    applyTo(model) {
      reversePayment(model, model.payments[id]);
      return describeInvoice(model.invoices[invoiceId], model.today);
    },
  };
}

export function drawCreditApplication(simulation: Simulation): DrawnCommand<'applyCredit'> {
  const { invoices, customers } = simulation.model;
  const target = drawRecord(
    simulation,
    invoices,
    invoice => isOpen(invoice) && customers[invoice.customerId].credit > 0,
  );
  if (!target) return undefined;
  const { id: invoiceId, customerId } = target;
  return {
    name: 'applyCredit',
    input: { id: invoiceId },
    getErrors: model => ({
      ...getClosedInvoiceErrors(model.invoices[invoiceId]),
      credit_insufficient: model.customers[customerId].credit === 0,
      period_locked: isLocked(model),
    }),
    applyTo(model, response) {
      const invoice = model.invoices[invoiceId];
      const id = getLastPaymentId(response);
      const amount = Math.min(model.customers[customerId].credit, getOpenAmount(invoice));
      addPayment(model, { id, invoiceId, origin: 'credit', amount }, model.today);
      return describeInvoice(invoice, model.today);
    },
  };
}

export function drawCreditRefund(simulation: Simulation): DrawnCommand<'refundCredit'> {
  const customer = drawRecord(simulation, simulation.model.customers, ({ credit }) => credit > 0);
  if (!customer) return undefined;
  const { id, credit } = customer;
  const amount = simulation.random.drawElement([Math.ceil(credit / 2), credit, credit + 1]) || 1;
  const date = drawRecentDate(simulation);
  return {
    name: 'refundCredit',
    input: { id, amount: formatCentimes(amount), date },
    getErrors: model => ({
      credit_insufficient: amount > model.customers[id].credit,
      period_locked: isLocked(model, date),
    }),
    applyTo(model) {
      model.customers[id].credit -= amount;
      postEntry(model, { 2030: amount, 1020: -amount }, date);
      return { balance: formatCentimes(model.customers[id].credit) };
    },
  };
}
