import { negateMoney, sumMoney, ZERO, type Money } from '../money';
import { listAccountsWithBalance, sumColumns, type BalanceMap } from './balances';
import type { ReportLabel } from './labels';
import {
  ASSETS_LAYOUT,
  INCOME_STATEMENT_LAYOUT,
  LIABILITIES_AND_EQUITY_LAYOUT,
  type StatementLayout,
  type StatementLineType,
} from './statementLayouts';

export interface ComparedAmounts {
  amount: Money;
  previousAmount: Money;
}

export interface StatementLine extends ComparedAmounts {
  key: ReportLabel;
  type: StatementLineType;
  accounts: (ComparedAmounts & { account: string })[];
}

interface ComparedBalances {
  current: BalanceMap;
  previous: BalanceMap;
}

function buildLines(
  layout: StatementLayout,
  { current, previous }: ComparedBalances,
  positiveSide: 'debit' | 'credit',
): StatementLine[] {
  const applySign = (balance = ZERO) => (positiveSide === 'debit' ? balance : negateMoney(balance));
  const allAccounts = listAccountsWithBalance(current, previous).map(account => ({
    account,
    amount: applySign(current.get(account)),
    previousAmount: applySign(previous.get(account)),
  }));
  return layout
    .map(([key, type, accountPattern]) => {
      const accounts = allAccounts.filter(({ account }) => accountPattern.test(account));
      const sums = sumColumns(accounts, ['amount', 'previousAmount']);
      return { key, type, ...sums, accounts: type === 'position' ? accounts : [] };
    })
    .filter(line => line.type !== 'position' || line.accounts.length > 0);
}

/** Income is positive and expenses are negative, so the lines add up to the result. */
export function buildIncomeStatement(balances: ComparedBalances) {
  const lines = buildLines(INCOME_STATEMENT_LAYOUT, balances, 'credit');
  const positions = lines.filter(line => line.type === 'position');
  return { lines, result: sumMoney(positions.map(line => line.amount)) };
}

/** `balances` must have earlier years' results carried forward. */
export function buildBalanceSheet(balances: ComparedBalances) {
  return {
    assets: buildLines(ASSETS_LAYOUT, balances, 'debit'),
    liabilitiesAndEquity: buildLines(LIABILITIES_AND_EQUITY_LAYOUT, balances, 'credit'),
  };
}
