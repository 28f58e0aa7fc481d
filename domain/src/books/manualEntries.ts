import type { CalendarDate } from '../dates';
import { createValidationError } from '../errors/apiError';
import type { FieldErrorCode, FieldErrors } from '../errors/fieldErrors';
import { negateMoney, sumMoney, type Money } from '../money';
import { isVatRateValidOn, isVatRegisteredOn, splitGrossAmount, type VatRate } from '../vatRates';
import {
  ACCOUNTS,
  assertNoControlAccount,
  isCostAccount,
  isRevenueAccount,
  isVatAccount,
} from './accounts';
import {
  canClaimInputVat,
  createCostPostings,
  type GrossAmount,
  type VatSettings,
} from './inputVat';
import { normalizePostings, type Posting } from './postings';

export interface AccountPair {
  debitAccount: string;
  creditAccount: string;
}

interface ManualRow extends AccountPair {
  /** Includes VAT. */
  amount: Money;
  /** Null is the explicit choice of no VAT, which a row on a revenue account needs. */
  vatRate?: VatRate | null;
}

interface PostingContext {
  company: VatSettings;
  date: CalendarDate;
}

/** Inventories, and tangible and intangible assets. */
const PURCHASED_ASSET_PATTERN = /^1[25-7]/;

/** Wages, social insurance, depreciation, interest and direct taxes. */
const UNTAXED_COST_PATTERN = /^(500|57|68|690|89)/;

function getOnlyElement(accounts: string[]): string | null {
  return accounts.length === 1 ? (accounts[0] ?? null) : null;
}

/** Returns the account whose amount a VAT rate splits, or null if the row cannot carry VAT. */
export function findTaxableAccount(
  { debitAccount, creditAccount }: AccountPair,
  { company, date }: PostingContext,
): string | null {
  const accounts = [debitAccount, creditAccount];
  if (!isVatRegisteredOn(company, date)) return null;
  if (accounts.some(isVatAccount)) return null;
  if (accounts.some(isRevenueAccount)) return getOnlyElement(accounts.filter(isRevenueAccount));
  if (!canClaimInputVat(company, date)) return null;

  // Crediting an asset can be a sale or a refund, so only a debit counts as a purchase.
  const isCost = (account: string) =>
    (isCostAccount(account) && !UNTAXED_COST_PATTERN.test(account)) ||
    (account === debitAccount && PURCHASED_ASSET_PATTERN.test(account));
  return getOnlyElement(accounts.filter(isCost));
}

function findVatRateError(row: ManualRow, context: PostingContext): FieldErrorCode | null {
  const account = findTaxableAccount(row, context);
  if (account === null) {
    // A company that cannot claim input VAT books the gross amount, whatever the rate.
    return row.vatRate && canClaimInputVat(context.company, context.date) ? 'invalid' : null;
  }
  if (row.vatRate === undefined && isRevenueAccount(account)) return 'required';
  return row.vatRate && !isVatRateValidOn(row.vatRate, context.date) ? 'invalid' : null;
}

function createRevenuePostings({ account, counterAccount, gross, vatRate }: GrossAmount) {
  const { net, vat } = splitGrossAmount(gross, vatRate);
  const shared = { debitAccount: counterAccount, vatRate };
  return normalizePostings([
    { ...shared, kind: 'revenue', creditAccount: account, amount: net, vatAmount: vat },
    { ...shared, kind: 'vat', creditAccount: ACCOUNTS.vatOwed, amount: vat },
  ]);
}

function createRowPostings(row: ManualRow, context: PostingContext): Posting[] {
  const { debitAccount, creditAccount, amount, vatRate } = row;
  const account = findTaxableAccount(row, context);
  if (!account || !vatRate) {
    return normalizePostings([{ kind: 'manual', debitAccount, creditAccount, amount }]);
  }
  const isDebited = account === debitAccount;
  const debitAmount = isDebited ? amount : negateMoney(amount);
  const shared = { account, counterAccount: isDebited ? creditAccount : debitAccount, vatRate };
  return isRevenueAccount(account)
    ? createRevenuePostings({ ...shared, gross: negateMoney(debitAmount) })
    : createCostPostings({ ...shared, gross: debitAmount });
}

export function listRowAccounts(rows: readonly AccountPair[]): string[] {
  return rows.flatMap(row => [row.debitAccount, row.creditAccount]);
}

/** Splits each row with a `vatRate` into a net and a VAT posting. Throws an ApiError. */
export function createManualPostings(
  rows: readonly ManualRow[],
  context: PostingContext,
): Posting[] {
  assertNoControlAccount(listRowAccounts(rows));
  const fields: FieldErrors = {};
  for (const [index, row] of rows.entries()) {
    const error = findVatRateError(row, context);
    if (error) fields[`rows[${index}].vatRate`] = error;
  }
  if (Object.keys(fields).length > 0) throw createValidationError(fields);
  return rows.flatMap(row => createRowPostings(row, context));
}

/** The inverse of createManualPostings(): merges each VAT posting back into its net posting. */
export function toManualRows(postings: readonly Posting[]): ManualRow[] {
  return postings
    .filter(({ kind }) => kind !== 'vat' && kind !== 'input_vat')
    .map(({ debitAccount, creditAccount, amount, vatAmount, vatRate }) => ({
      debitAccount,
      creditAccount,
      amount: sumMoney([amount, vatAmount]),
      vatRate,
    }));
}
