import type { Company } from '../contract/company';
import type { CalendarDate } from '../dates';
import type { Money } from '../money';
import type { SwissVatRate } from './swissVatRates';

/** What recognition found in a document. */
export interface DocumentReading {
  /** For display, one line per printed row. */
  text: string;
  /** A second reading of the same pages, for search. Empty for a digital PDF. */
  alternativeText: string;
  qrPayloads: string[];
}

export interface VatShare {
  rate: SwissVatRate;
  /** The part of the total that is taxed at `rate`, including VAT. */
  gross: Money;
}

/** A value is null when it is unknown. */
export interface ReceiptValues {
  supplier: string | null;
  date: CalendarDate | null;
  total: Money | null;
  /** ISO 4217. */
  currency: string | null;
  /** Sums to `total`, or is empty. Foreign VAT is not deductible and is never listed. */
  vat: VatShare[];
  supplierUid: string | null;
  iban: string | null;
  reference: string | null;
  dueDate: CalendarDate | null;
}

export type ReceiptField = keyof ReceiptValues;

export interface ReceiptSuggestion extends ReceiptValues {
  source: 'qr' | 'text';
  /** Fields whose value rests on weak evidence, for the user to check. */
  doubtfulFields: ReceiptField[];
}

/** The company that received the document. It is never suggested as the supplier. */
export type OwnCompany = Pick<Company, 'legalName' | 'uid' | 'vatNumber' | 'iban' | 'qrIban'>;

export interface Finding<Value> {
  value: Value;
  isDoubtful: boolean;
}
