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
  revenue: '3200',
  reminderFees: '3600',
  discounts: '3800',
  badDebts: '3805',
  roundingDifferences: '6945',
  opening: '9100',
} as const;

export function isRevenueAccount(account: string): boolean {
  return account.startsWith('3');
}

/** Classes 4 to 8. Income booked there reduces the expenses. */
export function isExpenseAccount(account: string): boolean {
  return /^[4-8]/.test(account);
}
