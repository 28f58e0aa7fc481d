import { shiftDate } from '../model/dates';
import { splitOverRates, toSaleBalances } from '../model/invoiceAmounts';
import {
  describeInvoice,
  getClosedInvoiceErrors,
  getFeeTotal,
  getOpenAmount,
  getStatus,
  type Invoice,
} from '../model/invoices';
import { isLocked, negateBalances, postEntry, sumBalances } from '../model/ledger';
import type { Model } from '../model/model';
import type { Command, DrawnCommand, Simulation } from './command';
import { drawRecord } from './draws';

type AdjustmentName =
  'sendReminder' | 'waiveFees' | 'writeOffInvoice' | 'undoWriteOff' | 'cancelInvoice';

/** An action that takes only an invoice's id and posts today. */
interface Adjustment {
  getErrors(invoice: Invoice, today: string): ReturnType<Command['getErrors']>;
  /** True by default. An action that posts nothing ignores the lock date. */
  hasPosting?(invoice: Invoice): boolean;
  applyTo(model: Model, invoice: Invoice): void;
}

function defineAdjustment(name: AdjustmentName, adjustment: Adjustment) {
  return (simulation: Simulation): DrawnCommand<AdjustmentName> => {
    const { invoices, today } = simulation.model;
    const isEligible = (invoice: Invoice) =>
      !Object.values(adjustment.getErrors(invoice, today)).includes(true);
    const id = drawRecord(simulation, invoices, isEligible)?.id;
    if (!id) return undefined;
    return {
      name,
      input: { id },
      getErrors: model => ({
        ...adjustment.getErrors(model.invoices[id], today),
        period_locked: isLocked(model) && (adjustment.hasPosting?.(model.invoices[id]) ?? true),
      }),
      applyTo(model) {
        adjustment.applyTo(model, model.invoices[id]);
        return describeInvoice(model.invoices[id], today);
      },
    };
  };
}

function getChargeBalances(invoice: Invoice, amount: number) {
  return toSaleBalances(splitOverRates(invoice, amount));
}

export const drawReminder = defineAdjustment('sendReminder', {
  getErrors: (invoice, today) => ({
    ...getClosedInvoiceErrors(invoice),
    not_overdue: getStatus(invoice, today) !== 'overdue',
    reminder_limit: invoice.reminderDates.length === 3,
    reminder_too_soon: invoice.reminderDates.some(date => shiftDate(date, 10) > today),
  }),
  hasPosting: invoice => invoice.reminderDates.length > 0,
  applyTo(model, invoice) {
    invoice.reminderDates.push(model.today);
    if (invoice.reminderDates.length === 1) return;
    const { balances } = postEntry(model, getChargeBalances(invoice, model.reminderFee));
    invoice.fees = sumBalances(invoice.fees, balances);
  },
});

export const drawFeeWaiver = defineAdjustment('waiveFees', {
  getErrors: invoice => ({
    ...getClosedInvoiceErrors(invoice),
    fees_not_waivable: getOpenAmount(invoice) > getFeeTotal(invoice),
  }),
  applyTo(model, invoice) {
    const openAmount = getOpenAmount(invoice);
    const waivedFees =
      openAmount === getFeeTotal(invoice) ? invoice.fees : getChargeBalances(invoice, openAmount);
    const { balances } = postEntry(model, negateBalances(waivedFees));
    invoice.fees = sumBalances(invoice.fees, balances);
  },
});

export const drawWriteOff = defineAdjustment('writeOffInvoice', {
  getErrors: getClosedInvoiceErrors,
  applyTo(model, invoice) {
    const unpaidAmount = invoice.total - invoice.paidAmount;
    const loss =
      unpaidAmount < 0
        ? getChargeBalances(invoice, unpaidAmount + getFeeTotal(invoice))
        : sumBalances(getChargeBalances(invoice, unpaidAmount), invoice.fees);
    postEntry(model, negateBalances(sumBalances(loss, invoice.writeOffs)));
    invoice.writeOffs = negateBalances(loss);
  },
});

export const drawWriteOffUndo = defineAdjustment('undoWriteOff', {
  getErrors: invoice => ({ not_written_off: !invoice.writeOffs[1100] }),
  applyTo(model, invoice) {
    postEntry(model, negateBalances(invoice.writeOffs));
    invoice.writeOffs = {};
  },
});

function postCancellation(model: Model, invoice: Invoice) {
  const { total, paidAmount, carriedOverAmount, fees, writeOffs } = invoice;
  const sale = carriedOverAmount ? splitOverRates(invoice, carriedOverAmount) : invoice;
  const receivedAmount = paidAmount - (total - sale.total);
  postEntry(model, negateBalances(sumBalances(toSaleBalances(sale), fees, writeOffs)));
  postEntry(model, { 1100: receivedAmount, 2030: -receivedAmount });
  model.customers[invoice.customerId].credit += receivedAmount;
}

export const drawCancellation = defineAdjustment('cancelInvoice', {
  getErrors: (invoice, today) => ({
    invoice_locked: ['paid', 'cancelled'].includes(getStatus(invoice, today)),
  }),
  hasPosting: invoice => invoice.state === 'issued',
  applyTo(model, invoice) {
    if (invoice.state === 'issued') postCancellation(model, invoice);
    invoice.state = 'cancelled';
    invoice.writeOffs = {};
  },
});
