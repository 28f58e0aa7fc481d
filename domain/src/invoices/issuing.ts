import { isAddressComplete } from '../address';
import { ACCOUNTS } from '../books/accounts';
import { normalizePostings, type Posting, type SignedPosting } from '../books/postings';
import type { Company } from '../contract/company';
import type { Contact } from '../contract/contacts';
import type { DeliveryMethod } from '../contract/invoices';
import { addDays, type CalendarDate } from '../dates';
import { assertPrintable, type LineTexts } from '../deliveries/printLimit';
import { assertDeliverable } from '../deliveries/recipient';
import { ApiError } from '../errors/apiError';
import { isGreaterThan, isNegative, isZero, MAX_AMOUNT } from '../money';
import { createCreditorReference, createQrReference } from '../swiss/reference';
import { isVatRateValidOn, isVatRegisteredOn } from '../vatRates';
import { calculateTotals, type InvoiceTotals, type LineAmounts } from './totals';

interface IssueRequest {
  company: Company;
  contact: Pick<Contact, 'email' | 'paymentTermDays'>;
  draft: { issueDate: CalendarDate | null; lines: readonly (LineAmounts & LineTexts)[] };
  delivery: DeliveryMethod;
  today: CalendarDate;
}

export interface IssuePlan {
  number: string;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  isVatRegistered: boolean;
  totals: InvoiceTotals;
  /** Null for a total of 0.00, which is issued without a payment slip. */
  reference: string | null;
  postings: Posting[];
}

export function formatInvoiceNumber(prefix: string, sequenceNumber: number): string {
  return prefix + String(sequenceNumber).padStart(5, '0');
}

export function getDueDate(
  issueDate: CalendarDate,
  { paymentTermDays }: Pick<Contact, 'paymentTermDays'>,
): CalendarDate {
  return addDays(issueDate, paymentTermDays);
}

function createIssuePostings(totals: InvoiceTotals): Posting[] {
  const toRevenue = { debitAccount: ACCOUNTS.receivables, creditAccount: ACCOUNTS.revenue };
  const toVatOwed = { debitAccount: ACCOUNTS.receivables, creditAccount: ACCOUNTS.vatOwed };
  const sales: SignedPosting[] =
    totals.vatByRate.length === 0
      ? [{ kind: 'revenue', ...toRevenue, amount: totals.subtotal }]
      : totals.vatByRate.flatMap(({ rate, net, vat }) => [
          { kind: 'revenue', ...toRevenue, amount: net, vatRate: rate, vatAmount: vat },
          { kind: 'vat', ...toVatOwed, amount: vat, vatRate: rate },
        ]);
  return normalizePostings([
    ...sales,
    { kind: 'rounding', ...toRevenue, amount: totals.roundingDifference },
  ]);
}

/** A QR-IBAN takes a QR reference and an ordinary IBAN a creditor reference. */
function createReference(company: Company, number: string): string {
  return company.qrIban
    ? createQrReference(String(company.nextInvoiceNo))
    : createCreditorReference(number);
}

function assertCreditorComplete(company: Company): void {
  if (!company.iban && !company.qrIban) throw new ApiError('iban_missing');
  if (!isAddressComplete(company.address)) throw new ApiError('company_address_incomplete');
}

/** Validates a draft and calculates everything that issuing it stores. Throws an ApiError. */
export function planIssue({ company, contact, draft, delivery, today }: IssueRequest): IssuePlan {
  assertDeliverable(delivery, contact);
  if (draft.lines.length === 0) throw new ApiError('no_lines');
  assertPrintable(draft.lines);

  const issueDate = draft.issueDate ?? today;
  if (issueDate > today) throw new ApiError('issue_date_in_future');

  const isVatRegistered = isVatRegisteredOn(company, issueDate);
  const totals = calculateTotals(draft.lines, isVatRegistered);
  if (isNegative(totals.total)) throw new ApiError('negative_total');
  if (isGreaterThan(totals.total, MAX_AMOUNT)) throw new ApiError('total_too_large');

  const invalidGroup = totals.vatByRate.find(group => !isVatRateValidOn(group.rate, issueDate));
  if (invalidGroup) {
    throw new ApiError('vat_rate_not_valid', { rate: invalidGroup.rate, date: issueDate });
  }
  if (isVatRegistered && !company.vatNumber) throw new ApiError('vat_number_missing');

  const hasPaymentSlip = !isZero(totals.total);
  if (hasPaymentSlip) assertCreditorComplete(company);

  const number = formatInvoiceNumber(company.invoicePrefix, company.nextInvoiceNo);
  return {
    number,
    issueDate,
    dueDate: getDueDate(issueDate, contact),
    isVatRegistered,
    totals,
    reference: hasPaymentSlip ? createReference(company, number) : null,
    postings: createIssuePostings(totals),
  };
}
