import { addDays, isCalendarDate, type CalendarDate } from '../dates';
import { toMoney, type Money } from '../money';
import { hasValidUidCheckDigit, parseUid } from '../swiss/uid';
import type { ReceiptValues, VatShare } from './suggestion';
import { parseSwissVatRate } from './swissVatRates';
import { addVat, reconcileVatShares } from './vatShares';

type BillingInformation = Pick<ReceiptValues, 'date' | 'dueDate' | 'supplierUid' | 'vat'>;

const TAGS = {
  invoiceDate: '11',
  uid: '30',
  vatDetails: '32',
  importTax: '33',
  paymentTerms: '40',
};

/** A field is `/tag/value`. Within a value, a backslash escapes the next character. */
const FIELD_PATTERN = /\/(\d\d)\/((?:\\.|[^\\/])*)/g;

/** `text` is YYMMDD. */
function parseDate(text: string): CalendarDate | null {
  const date = `20${text.slice(0, 2)}-${text.slice(2, 4)}-${text.slice(4)}`;
  return isCalendarDate(date) ? date : null;
}

/** `terms` lists `discount:days`. The entry without a discount gives the due date. */
function parseDueDate(terms: string, invoiceDate: CalendarDate): CalendarDate | null {
  const dayCount = /(?:^|;)0(?:\.0+)?:(\d{1,3})(?:;|$)/.exec(terms)?.[1];
  return dayCount ? addDays(invoiceDate, Number(dayCount)) : null;
}

/** `details` is one rate for the whole of `total`, or a list of `rate:net`. */
function parseVatDetails(details: string, total: Money): VatShare[] {
  const shares = details.split(';').flatMap(entry => {
    const [, rateText = '', net] = /^([\d.]+)(?::(\d{1,9}(?:\.\d{1,2})?))?$/.exec(entry) ?? [];
    const rate = parseSwissVatRate(rateText);
    return rate ? [{ rate, gross: net ? addVat(toMoney(net), rate) : total }] : [];
  });
  return reconcileVatShares(shares, total);
}

/** Parses Swico's S1 syntax, such as `//S1/11/270107/30/123456788/32/8.1/40/0:30`. */
export function parseBillingInformation(text: string, total: Money | null): BillingInformation {
  const fields = text.startsWith('//S1/') ? [...text.matchAll(FIELD_PATTERN)] : [];
  const getValue = (tag: string) => fields.find(field => field[1] === tag)?.[2] ?? '';

  const date = parseDate(getValue(TAGS.invoiceDate));
  const uid = parseUid(`CHE${getValue(TAGS.uid)}`);
  // Import tax is a part of the total to which no rate applies.
  const includesImportTax = getValue(TAGS.importTax) !== '';
  return {
    date,
    dueDate: date && parseDueDate(getValue(TAGS.paymentTerms), date),
    supplierUid: uid && hasValidUidCheckDigit(uid) ? uid : null,
    vat: total && !includesImportTax ? parseVatDetails(getValue(TAGS.vatDetails), total) : [],
  };
}
