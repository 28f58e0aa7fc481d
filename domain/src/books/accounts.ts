import { ApiError } from '../errors/apiError';
import { negateMoney, type Money } from '../money';

/** The accounts of the Swiss SME chart that automatic postings use. */
export const ACCOUNTS = {
  cash: '1000',
  bank: '1020',
  receivables: '1100',
  inputVatMaterials: '1170',
  inputVatOther: '1171',
  payables: '2000',
  customerCredit: '2030',
  vatOwed: '2200',
  vatSettlement: '2201',
  shareholders: '2260',
  ownerPrivate: '2850',
  carriedForward: '2970',
  revenue: '3200',
  reminderFees: '3600',
  discounts: '3800',
  badDebts: '3805',
  roundingDifferences: '6945',
  opening: '9100',
} as const;

export const REVENUE_CLASS = '3';

export function isRevenueAccount(account: string): boolean {
  return account.startsWith(REVENUE_CLASS);
}

/** Classes 4 to 8. Income booked there reduces the expenses. */
export function isExpenseAccount(account: string): boolean {
  return /^[4-8]/.test(account);
}

export function isIncomeStatementAccount(account: string): boolean {
  return isRevenueAccount(account) || isExpenseAccount(account);
}

/** Financial, ancillary, non-operating and extraordinary income within classes 6 to 8. */
export function isOtherIncomeAccount(account: string): boolean {
  return /^(69[5-9]|7\d0|81|8[5-7]1)/.test(account);
}

export function isCostAccount(account: string): boolean {
  return isExpenseAccount(account) && !isOtherIncomeAccount(account);
}

/**
 * Converts between debit minus credit and the sign that people expect, in either direction:
 * liabilities, equity and income are positive when in credit.
 */
export function applyNormalSign(account: string, amount: Money): Money {
  const isCreditNormal = /^[239]/.test(account) || isOtherIncomeAccount(account);
  return isCreditNormal ? negateMoney(amount) : amount;
}

const VAT_ACCOUNTS: readonly string[] = [
  ACCOUNTS.inputVatMaterials,
  ACCOUNTS.inputVatOther,
  ACCOUNTS.vatOwed,
  ACCOUNTS.vatSettlement,
];

/** A balance sheet account that holds VAT owed or reclaimable. */
export function isVatAccount(account: string): boolean {
  return VAT_ACCOUNTS.includes(account);
}

const NET_TAX_RATE_ACCOUNT = '3809';

/** Whether only a VAT-registered company has a use for the account. */
export function requiresVatRegistration(account: string): boolean {
  return isVatAccount(account) || account === NET_TAX_RATE_ACCOUNT;
}

const CONTROL_ACCOUNTS: readonly string[] = [
  ACCOUNTS.receivables,
  ACCOUNTS.payables,
  ACCOUNTS.customerCredit,
];

/** A control account equals the sum of its open items, so only those may move it. */
export function isControlAccount(account: string): boolean {
  return CONTROL_ACCOUNTS.includes(account);
}

export function assertNoControlAccount(accounts: readonly string[]): void {
  const account = accounts.find(isControlAccount);
  if (account) throw new ApiError('control_account', { account });
}
