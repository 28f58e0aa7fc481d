import type { CalendarDate } from '../dates';
import { HOME_CURRENCY, type Money } from '../money';
import { findMainCurrency } from './currencies';
import { findDueDate, findIssueDate, listLabelledDates } from './findDates';
import { findQrReference, findSupplierIban, findSupplierUid } from './findIdentifiers';
import { findSupplierName } from './findSupplierName';
import { findTotal } from './findTotal';
import { findVatShares } from './findVatShares';
import { readQrValues, type QrValues } from './qrValues';
import { parseReceiptLines, type ReceiptLine } from './receiptLines';
import type {
  DocumentReading,
  Finding,
  OwnCompany,
  ReceiptSuggestion,
  VatShare,
} from './suggestion';

interface SuggestionContext {
  today: CalendarDate;
  company: OwnCompany;
}

interface Evidence {
  qr: QrValues | null;
  readings: [displayed: ReceiptLine[], alternative: ReceiptLine[]];
}

const SCORED_FIELDS = ['supplier', 'date', 'total', 'currency'] as const;

function toFinding<Value>(
  value: Value | null | undefined,
  isDoubtful = false,
): Finding<Value> | null {
  return value ? { value, isDoubtful } : null;
}

function suggestAmount({ qr, readings }: Evidence) {
  const mainCurrency =
    toFinding(qr?.currency) ??
    readings.map(lines => findMainCurrency(lines.map(line => line.text))).find(Boolean) ??
    null;
  const printedTotal = findTotal(readings, mainCurrency?.value ?? null);
  return {
    total: toFinding(qr?.total, qr?.hasSeveralAmounts) ?? printedTotal,
    currency: toFinding(qr?.currency ?? printedTotal?.currency) ?? mainCurrency,
  };
}

function suggestDates({ qr, readings }: Evidence, today: CalendarDate, currency?: string) {
  const prefersMonthFirst = currency === 'USD';
  const dates = readings.flatMap(lines => listLabelledDates(lines, prefersMonthFirst));
  const date = toFinding(qr?.date) ?? findIssueDate(dates, today);
  return { date, dueDate: qr?.dueDate ?? findDueDate(dates, readings[0], date?.value ?? null) };
}

function suggestVat({ qr, readings }: Evidence, total: Money): VatShare[] {
  const splits = [qr?.vat ?? [], ...readings.map(lines => findVatShares(lines, total))];
  return splits.find(shares => shares.length > 0) ?? [];
}

function suggestPayee({ qr, readings }: Evidence, company: OwnCompany) {
  if (qr?.isOwnBill) return { supplier: null, supplierUid: null, iban: null, reference: null };

  const text = readings
    .flat()
    .map(line => line.text)
    .join('\n');
  return {
    supplier: toFinding(qr?.supplier) ?? findSupplierName(readings[0], company.legalName),
    supplierUid: qr?.supplierUid ?? findSupplierUid(text, company),
    iban: qr ? qr.iban : findSupplierIban(text, company),
    reference: qr ? qr.reference : findQrReference(text),
  };
}

/** Takes each value from the Swiss QR code if it is there, and otherwise from the text. */
export function suggestReceipt(
  reading: DocumentReading,
  { today, company }: SuggestionContext,
): ReceiptSuggestion {
  const evidence: Evidence = {
    qr: readQrValues(reading.qrPayloads, company),
    readings: [parseReceiptLines(reading.text), parseReceiptLines(reading.alternativeText)],
  };
  const { total, currency } = suggestAmount(evidence);
  const { date, dueDate } = suggestDates(evidence, today, currency?.value);
  const { supplier, ...identifiers } = suggestPayee(evidence, company);
  const findings = { supplier, date, total, currency };
  const isForeign = !evidence.qr && currency !== null && currency.value !== HOME_CURRENCY;
  return {
    supplier: supplier?.value ?? null,
    date: date?.value ?? null,
    total: total?.value ?? null,
    currency: currency?.value ?? null,
    vat: total && !isForeign ? suggestVat(evidence, total.value) : [],
    ...identifiers,
    dueDate,
    source: evidence.qr ? 'qr' : 'text',
    doubtfulFields: SCORED_FIELDS.filter(field => findings[field]?.isDoubtful),
  };
}
