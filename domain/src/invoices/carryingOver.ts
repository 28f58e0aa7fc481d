import { ACCOUNTS } from '../books/accounts';
import { assertNotInFuture, getFirstOpenDate } from '../books/journal';
import { normalizePostings } from '../books/postings';
import type { Company } from '../contract/company';
import type { Contact } from '../contract/contacts';
import type { CalendarDate } from '../dates';
import { ApiError, createValidationError } from '../errors/apiError';
import {
  isGreaterThan,
  isZero,
  MAX_AMOUNT,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../money';
import { isQrReference } from '../swiss/reference';
import { isVatRegisteredOn, splitGrossAmount, VAT_RATES } from '../vatRates';
import type { PlannedEntry } from './changes';
import { formatInvoiceNumber } from './issuing';
import type { CarriedOverInvoiceInput } from './schemas';
import { createSnapshot, type InvoiceSnapshot } from './snapshot';
import type { InvoiceTotals, VatGroup } from './totals';

type GrossAmounts = CarriedOverInvoiceInput['grossByRate'];

interface CarryOverPlan {
  totals: InvoiceTotals;
  /** What the customer paid in the former system. */
  paidAmount: Money;
  openAmount: Money;
  snapshot: InvoiceSnapshot;
  entry: PlannedEntry;
  nextInvoiceNo: number;
}

function splitGrossByRate(amounts: GrossAmounts): VatGroup[] {
  return VAT_RATES.flatMap(rate => {
    const gross = sumMoney(amounts.filter(row => row.vatRate === rate).map(row => row.gross));
    return isZero(gross) ? [] : [{ rate, ...splitGrossAmount(gross, rate) }];
  });
}

function calculateTotalsFromGross(amounts: GrossAmounts, isVatRegistered: boolean): InvoiceTotals {
  const total = sumMoney(amounts.map(row => row.gross));
  const vatByRate = isVatRegistered ? splitGrossByRate(amounts) : [];
  const vatTotal = sumMoney(vatByRate.map(group => group.vat));
  const subtotal = subtractMoney(total, vatTotal);
  return { subtotal, discountTotal: ZERO, vatByRate, vatTotal, roundingDifference: ZERO, total };
}

/** A number of the company's own series moves the counter past it, so it cannot be issued again. */
function continueSeries({ invoicePrefix, nextInvoiceNo }: Company, number: string): number {
  const digits = number.slice(invoicePrefix.length);
  const isInSeries =
    /^\d{1,8}$/.test(digits) && formatInvoiceNumber(invoicePrefix, Number(digits)) === number;
  return isInSeries ? Math.max(nextInvoiceNo, Number(digits) + 1) : nextInvoiceNo;
}

/** An invoice from a locked period posts on the first open day. */
function createOpeningEntry(
  { lockDate }: Company,
  issueDate: CalendarDate,
  amount: Money,
): PlannedEntry {
  return {
    date: getFirstOpenDate(issueDate, lockDate),
    sourceType: 'opening',
    postings: normalizePostings([
      {
        kind: 'opening',
        debitAccount: ACCOUNTS.receivables,
        creditAccount: ACCOUNTS.opening,
        amount,
      },
    ]),
  };
}

/** Reminders print a slip with the old reference, which is valid only with its kind of IBAN. */
export function selectSlipIban(company: Company, reference?: string | null): string | null {
  return reference && isQrReference(reference) ? company.qrIban : company.iban;
}

export function planCarryOver(
  input: CarriedOverInvoiceInput,
  { company, contact }: { company: Company; contact: Contact },
  today: CalendarDate,
): CarryOverPlan {
  const { issueDate, reference } = input;
  assertNotInFuture(issueDate, today, 'issueDate');
  const isVatRegistered = isVatRegisteredOn(company, issueDate);
  const totals = calculateTotalsFromGross(input.grossByRate, isVatRegistered);
  if (isGreaterThan(totals.total, MAX_AMOUNT)) throw new ApiError('total_too_large');
  const openAmount = input.openAmount ?? totals.total;
  if (isGreaterThan(openAmount, totals.total))
    throw createValidationError({ openAmount: 'too_large' });

  const iban = selectSlipIban(company, reference);
  const snapshot = createSnapshot(company, contact, isVatRegistered);
  return {
    totals,
    paidAmount: subtractMoney(totals.total, openAmount),
    openAmount,
    snapshot: { ...snapshot, supplier: { ...snapshot.supplier, iban } },
    entry: createOpeningEntry(company, issueDate, openAmount),
    nextInvoiceNo: continueSeries(company, input.number),
  };
}
