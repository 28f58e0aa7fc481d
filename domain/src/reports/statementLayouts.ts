import type { ReportLabel } from './labels';

/** Only a `position` lists its accounts, and it is left out when it has none. */
export type StatementLineType = 'position' | 'result' | 'subtotal' | 'total';

export type StatementLayout = readonly (readonly [
  key: ReportLabel,
  type: StatementLineType,
  accountPattern: RegExp,
])[];

/** By nature, in the order of the Code of Obligations, art. 959b. */
export const INCOME_STATEMENT_LAYOUT: StatementLayout = [
  ['netSales', 'position', /^3[0-8]/],
  ['inventoryChange', 'position', /^39/],
  ['materials', 'position', /^4/],
  ['staff', 'position', /^5/],
  ['otherOperatingExpenses', 'position', /^6[0-7]/],
  ['depreciation', 'position', /^68/],
  ['operatingResult', 'subtotal', /^([3-5]|6[0-8])/],
  ['financialExpenses', 'position', /^69[0-4]/],
  ['financialIncome', 'position', /^69[5-9]/],
  ['nonOperatingItems', 'position', /^(7|8[0-4])/],
  ['extraordinaryItems', 'position', /^8[5-8]/],
  ['resultBeforeTaxes', 'subtotal', /^([3-7]|8[0-8])/],
  ['directTaxes', 'position', /^89/],
  ['result', 'total', /^[3-8]/],
];

/** In the order of art. 959a. */
export const ASSETS_LAYOUT: StatementLayout = [
  ['cash', 'position', /^10/],
  ['tradeReceivables', 'position', /^11[0-3]/],
  ['otherReceivables', 'position', /^11[4-9]/],
  ['inventories', 'position', /^12/],
  ['prepayments', 'position', /^13/],
  ['currentAssets', 'subtotal', /^1[0-3]/],
  ['financialAssets', 'position', /^14[0-7]/],
  ['participations', 'position', /^14[89]/],
  ['tangibleAssets', 'position', /^1[56]/],
  ['intangibleAssets', 'position', /^17/],
  ['unpaidCapital', 'position', /^1[89]/],
  ['fixedAssets', 'subtotal', /^1[4-9]/],
  ['totalAssets', 'total', /^1/],
];

export const LIABILITIES_AND_EQUITY_LAYOUT: StatementLayout = [
  ['tradePayables', 'position', /^20/],
  ['shortTermLoans', 'position', /^21/],
  ['otherShortTermLiabilities', 'position', /^22/],
  ['accruals', 'position', /^23/],
  ['shortTermLiabilities', 'subtotal', /^2[0-3]/],
  ['longTermLoans', 'position', /^24/],
  ['otherLongTermLiabilities', 'position', /^25/],
  ['provisions', 'position', /^2[67]/],
  ['longTermLiabilities', 'subtotal', /^2[4-7]/],
  ['capital', 'position', /^28/],
  ['capitalReserve', 'position', /^29[0-4]/],
  ['profitReserve', 'position', /^295/],
  ['voluntaryReserves', 'position', /^296/],
  ['ownShares', 'position', /^29[89]/],
  ['carriedForward', 'position', /^297/],
  ['openingDifference', 'position', /^9/],
  ['yearResult', 'result', /^[3-8]/],
  ['equity', 'subtotal', /^(2[89]|[3-9])/],
  ['totalLiabilitiesAndEquity', 'total', /^[2-9]/],
];
