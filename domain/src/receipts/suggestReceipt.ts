import type { CalendarDate } from '../dates';
import { parseBillingInformation } from './billingInformation';
import { parseQrBill } from './parseQrBill';
import type { DocumentReading, OwnCompany, ReceiptSuggestion } from './suggestion';

export interface SuggestionContext {
  today: CalendarDate;
  company: OwnCompany;
}

export function suggestReceipt(
  reading: DocumentReading,
  { company }: SuggestionContext,
): ReceiptSuggestion {
  const bill = reading.qrPayloads.map(parseQrBill).find(Boolean);
  const supplierBill = bill && ![company.iban, company.qrIban].includes(bill.iban) ? bill : null;
  const total = bill?.amount ?? null;
  return {
    ...parseBillingInformation(bill?.billingInformation ?? '', total),
    supplier: supplierBill?.creditorName ?? null,
    total,
    currency: bill?.currency ?? null,
    iban: supplierBill?.iban ?? null,
    reference: bill?.reference ?? null,
    source: bill ? 'qr' : 'text',
    doubtfulFields: [],
  };
}
