import type { Company } from '../contract/company';
import type { CalendarDate } from '../dates';
import type { Money } from '../money';
import {
  isVatRegisteredOn,
  splitGrossAmount,
  type VatRate,
  type VatRegistration,
} from '../vatRates';
import { ACCOUNTS } from './accounts';
import { normalizePostings, type Posting } from './postings';

export type VatSettings = VatRegistration & Pick<Company, 'vatMethod'>;

export interface GrossAmount {
  /** The revenue, expense or asset account. */
  account: string;
  counterAccount: string;
  /** Includes VAT. A negative amount is a refund. */
  gross: Money;
  /** Null posts the whole amount to `account`. */
  vatRate: VatRate | null;
}

/** Without registration, and under the net-tax-rate method, the gross amount is the cost. */
export function canClaimInputVat(company: VatSettings, date: CalendarDate): boolean {
  return isVatRegisteredOn(company, date) && company.vatMethod === 'effective';
}

/** The VAT return separates materials, goods and services (class 4, inventories) from the rest. */
export function getInputVatAccount(costAccount: string): string {
  return /^(4|12)/.test(costAccount) ? ACCOUNTS.inputVatMaterials : ACCOUNTS.inputVatOther;
}

/** Debits the net cost and its input VAT. Pass a `vatRate` only if canClaimInputVat() is true. */
export function createCostPostings({
  account,
  counterAccount,
  gross,
  vatRate,
}: GrossAmount): Posting[] {
  const { net, vat } = splitGrossAmount(gross, vatRate);
  const shared = { creditAccount: counterAccount, vatRate };
  return normalizePostings([
    { ...shared, kind: 'expense', debitAccount: account, amount: net, vatAmount: vat },
    { ...shared, kind: 'input_vat', debitAccount: getInputVatAccount(account), amount: vat },
  ]);
}
