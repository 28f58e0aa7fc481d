import { ACCOUNTS } from '../books/accounts';
import { createReversalPostings } from '../books/journal';
import { reversePosting, type Posting } from '../books/postings';
import type { Company } from '../contract/company';
import type { InvoiceHeader } from '../contract/invoices';
import { addDays, type CalendarDate } from '../dates';
import type { Contact } from '../contract/contacts';
import { toAddressee, type ReminderContent } from '../deliveries/content';
import { ApiError } from '../errors/apiError';
import {
  assertInvoiceOpen,
  changeInvoice,
  isInvoiceOpen,
  selectRowsWithVat,
  type EffectiveRow,
  type InvoiceChange,
  type InvoiceState,
} from '../invoices/changes';
import { createChargePostings } from '../invoices/vatShares';
import { isGreaterThan, MAX_AMOUNT, subtractMoney, sumMoney, ZERO, type Money } from '../money';

export const MAX_REMINDER_LEVEL = 3;
export const REMINDER_INTERVAL_DAYS = 10;
const FIRST_LEVEL_WITH_FEE = 2;

type FeeSettings = Pick<Company, 'reminderFeeChf'>;

export interface ReminderPlan extends InvoiceChange {
  reminder: { level: number; date: CalendarDate; feeChf: Money };
}

function createFeePostings(invoice: InvoiceState, amount: Money): Posting[] {
  return createChargePostings(invoice, { kind: 'fee', account: ACCOUNTS.reminderFees, amount });
}

/** Returns the day on which the interval since the last reminder ends, if that is still ahead. */
export function findNextReminderDate(
  invoice: InvoiceHeader,
  today: CalendarDate,
): CalendarDate | null {
  if (invoice.lastReminderDate === null) return null;
  const nextDate = addDays(invoice.lastReminderDate, REMINDER_INTERVAL_DAYS);
  return nextDate > today ? nextDate : null;
}

export function getNextReminder(invoice: InvoiceHeader, company: FeeSettings) {
  const level = invoice.reminderLevel + 1;
  return { level, feeChf: level >= FIRST_LEVEL_WITH_FEE ? company.reminderFeeChf : ZERO };
}

export function planReminder(
  invoice: InvoiceState,
  company: FeeSettings,
  today: CalendarDate,
): ReminderPlan {
  assertInvoiceOpen(invoice);
  if (invoice.status !== 'overdue') throw new ApiError('not_overdue');
  if (invoice.reminderLevel >= MAX_REMINDER_LEVEL) throw new ApiError('reminder_limit');
  const nextDate = findNextReminderDate(invoice, today);
  if (nextDate) throw new ApiError('reminder_too_soon', { nextDate });

  const { level, feeChf } = getNextReminder(invoice, company);
  const feeTotal = sumMoney([invoice.feeTotal, feeChf]);
  const reminded = changeInvoice(
    invoice,
    { reminderLevel: level, lastReminderDate: today, feeTotal },
    today,
  );
  if (isGreaterThan(reminded.openAmount, MAX_AMOUNT)) throw new ApiError('total_too_large');
  return {
    invoice: reminded,
    reminder: { level, date: today, feeChf },
    entry: { date: today, sourceType: 'invoice', postings: createFeePostings(invoice, feeChf) },
    activity: { type: 'reminder_sent', level, amount: reminded.openAmount },
  };
}

/** Payments settle the invoice before its fees. */
export function hasOnlyFeesOpen(invoice: InvoiceHeader): boolean {
  return isInvoiceOpen(invoice) && !isGreaterThan(invoice.openAmount, invoice.feeTotal);
}

export function planFeeWaiver(
  invoice: InvoiceState,
  rows: readonly EffectiveRow[],
  today: CalendarDate,
): InvoiceChange {
  assertInvoiceOpen(invoice);
  if (!hasOnlyFeesOpen(invoice)) throw new ApiError('fees_not_waivable');
  const amount = invoice.openAmount;
  const postings =
    amount === invoice.feeTotal
      ? createReversalPostings(selectRowsWithVat(rows, 'fee'))
      : createFeePostings(invoice, amount).map(reversePosting);
  return {
    invoice: changeInvoice(invoice, { feeTotal: subtractMoney(invoice.feeTotal, amount) }, today),
    entry: { date: today, sourceType: 'invoice', postings },
    activity: { type: 'fees_waived', amount },
  };
}

export function createReminderContent(
  { invoice, reminder }: ReminderPlan,
  contact: Contact,
): ReminderContent {
  return {
    kind: 'reminder',
    level: reminder.level,
    date: reminder.date,
    fee: reminder.feeChf,
    feeTotal: invoice.feeTotal,
    paidAmount: invoice.paidAmount,
    openAmount: invoice.openAmount,
    customer: toAddressee(contact),
  };
}
