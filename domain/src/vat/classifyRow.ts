import { ACCOUNTS, isRevenueAccount } from '../books/accounts';
import { calculateBalances, type Posting, type SourceType } from '../books/postings';
import { negateMoney, sumMoney, ZERO, type Money } from '../money';
import type { VatRate } from '../vatRates';
import { FIGURE_BY_RATE, type PostedAmounts, type ZeroRateReason } from './figures';

/** A journal row, or the sum of several that agree in everything but their amounts. */
export interface VatRow extends Posting {
  sourceType: SourceType;
  isReversal: boolean;
  isCorrection: boolean;
  zeroRateReason: ZeroRateReason | null;
}

const SALES_DEDUCTION_PATTERN = /^38/;

function sumDebits(row: Posting, ...accounts: string[]): Money {
  const balances = calculateBalances([row]);
  return sumMoney(accounts.map(account => balances[account] ?? ZERO));
}

/** True for a write-off, cancellation, waived fee or manually posted discount, and for its undoing. */
function isReduction(row: VatRow): boolean {
  if (row.kind === 'write_off') return true;
  if (row.sourceType !== 'invoice') {
    return [row.debitAccount, row.creditAccount].some(account =>
      SALES_DEDUCTION_PATTERN.test(account),
    );
  }
  const isWaivedFee = row.kind === 'fee' && isRevenueAccount(row.debitAccount);
  // A correction only moves revenue to another account.
  return !row.isCorrection && (row.isReversal || isWaivedFee);
}

/** Each row counts in 200 or 235, and again under its rate or reason, so the rates add up to 299. */
function classifyTurnover(row: VatRow, rate: VatRate): PostedAmounts {
  const turnover = isRevenueAccount(row.creditAccount) ? row.amount : negateMoney(row.amount);
  const figure = rate === '0' ? (row.zeroRateReason ?? 'unassigned') : FIGURE_BY_RATE[rate];
  return isReduction(row)
    ? { '235': negateMoney(turnover), [figure]: turnover }
    : { '200': turnover, [figure]: turnover };
}

/** Returns what `row` adds to each figure of the return. */
export function classifyRow(row: VatRow): PostedAmounts {
  const { vatOwed, inputVatMaterials, inputVatOther } = ACCOUNTS;
  switch (row.kind) {
    case 'revenue':
    case 'fee':
    case 'write_off':
      return row.vatRate === null ? {} : classifyTurnover(row, row.vatRate);
    case 'vat':
      return { '399': negateMoney(sumDebits(row, vatOwed)) };
    case 'input_vat':
      return { '400': sumDebits(row, inputVatMaterials), '405': sumDebits(row, inputVatOther) };
    case 'manual':
    case 'opening':
      return { excluded: negateMoney(sumDebits(row, vatOwed, inputVatMaterials, inputVatOther)) };
    default:
      return {};
  }
}
