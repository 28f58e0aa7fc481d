import type { Input } from '@treuva/domain/contract/endpoints';
import {
  AGE_BUCKETS,
  type AgedReceivables,
  type BalanceSheet,
  type IncomeStatement,
  type TrialBalance,
} from '@treuva/domain/contract/reports';
import { formatDate } from '@treuva/domain/dates';
import { MOVEMENT_COLUMNS } from '@treuva/domain/reports/balances';
import type { StatementLine } from '@treuva/domain/reports/statements';
import type { MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { calculateAgedReceivables } from './agedReceivables';
import { exportTable } from './exportTable';
import { getBalanceSheet, getIncomeStatement, getTrialBalance } from './statements';
import type { Table, TableColumn, TableRow } from './table';
import { loadTableTexts, type TableTexts } from './tableTexts';

function createStatementColumns(currentLabel: string, previousLabel: string): TableColumn[] {
  return [
    { label: '', type: 'text', width: 60 },
    { label: currentLabel, type: 'amount', width: 20 },
    { label: previousLabel, type: 'amount', width: 20 },
  ];
}

function toStatementRows(lines: StatementLine[], texts: TableTexts): TableRow[] {
  return lines.flatMap(({ key, type, amount, previousAmount, accounts }): TableRow[] => [
    {
      cells: [texts.getLabel(key), amount, previousAmount],
      style: type === 'subtotal' || type === 'total' ? type : 'group',
    },
    ...accounts.map((row): TableRow => ({
      cells: [texts.getAccountLabel(row.account), row.amount, row.previousAmount],
      style: 'detail',
    })),
  ]);
}

function toIncomeStatementTable({ period, lines }: IncomeStatement, texts: TableTexts): Table {
  return {
    ...texts.createHeading('incomeStatement', period),
    columns: createStatementColumns(
      texts.getLabel('currentPeriod'),
      texts.getLabel('previousYear'),
    ),
    rows: toStatementRows(lines, texts),
  };
}

function toBalanceSheetTable(sheet: BalanceSheet, texts: TableTexts): Table {
  return {
    ...texts.createHeading('balanceSheet', sheet.date),
    columns: createStatementColumns(formatDate(sheet.date), formatDate(sheet.previousDate)),
    rows: (['assets', 'liabilitiesAndEquity'] as const).flatMap(side => [
      { cells: [texts.getLabel(side), null, null], style: 'heading' },
      ...toStatementRows(sheet[side], texts),
    ]),
  };
}

function toTrialBalanceTable({ period, items, totals }: TrialBalance, texts: TableTexts): Table {
  const getAmounts = (row: typeof totals) => MOVEMENT_COLUMNS.map(key => row[key]);
  return {
    ...texts.createHeading('trialBalance', period),
    columns: [
      texts.createColumn('account', 'text', 50),
      ...MOVEMENT_COLUMNS.map(key => texts.createColumn(key)),
    ],
    rows: [
      ...items.map(row => ({ cells: [texts.getAccountLabel(row.account), ...getAmounts(row)] })),
      { cells: [texts.getLabel('total'), ...getAmounts(totals)], style: 'total' },
    ],
  };
}

function toAgedTable({ date, items, totals }: AgedReceivables, texts: TableTexts): Table {
  const amountKeys = [...AGE_BUCKETS, 'total'] as const;
  const getAmounts = (row: typeof totals) => amountKeys.map(key => row[key]);
  return {
    ...texts.createHeading('agedReceivables', date),
    columns: [
      texts.createColumn('customer', 'text', 44),
      ...amountKeys.map(key => texts.createColumn(key)),
    ],
    rows: [
      ...items.map(customer => ({ cells: [customer.name, ...getAmounts(customer)] })),
      { cells: [texts.getLabel('total'), ...getAmounts(totals)], style: 'total' },
    ],
  };
}

async function buildReportTable(context: MemberContext, input: Input<'exportReport'>) {
  const texts = await loadTableTexts(context, input.language ?? context.user.language);
  switch (input.type) {
    case 'incomeStatement':
      return toIncomeStatementTable(await getIncomeStatement(context, input), texts);
    case 'balanceSheet':
      return toBalanceSheetTable(await getBalanceSheet(context, input), texts);
    case 'trialBalance':
      return toTrialBalanceTable(await getTrialBalance(context, input), texts);
    case 'agedReceivables':
      return toAgedTable(await calculateAgedReceivables(context, input), texts);
  }
}

export async function exportReport(
  context: MemberContext,
  input: Input<'exportReport'>,
): Promise<FileResponse> {
  return exportTable(context, await buildReportTable(context, input), input.format ?? 'pdf');
}
