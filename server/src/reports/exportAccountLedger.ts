import { applyNormalSign } from '@treuva/domain/books/accounts';
import { formatEntryText } from '@treuva/domain/books/descriptions';
import { getCounterAccount } from '@treuva/domain/books/postings';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { AccountLedger, LedgerRow } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import type { AccountMovement } from '@treuva/domain/reports/balances';
import { assertRowLimit, JOURNAL_BATCH_SIZE } from '../books/journalQueries';
import type { MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { readLedgerPage } from './accountLedger';
import { exportTable } from './exportTable';
import { runReport, type ReportContext } from './periods';
import type { Table, TableRow } from './table';
import { loadTableTexts, type TableTexts } from './tableTexts';

interface ExportedLedger {
  movement: AccountMovement;
  /** Oldest first. */
  rows: TableRow[];
}

const MAX_LEDGER_ROWS = 10_000;

function toTableRow(row: LedgerRow, account: string, { language }: TableTexts): TableRow {
  return {
    cells: [
      row.date,
      String(row.entryNo),
      formatEntryText(row, language),
      getCounterAccount(row, account),
      row.debitAccount === account ? row.amount : null,
      row.creditAccount === account ? row.amount : null,
      applyNormalSign(account, row.balance),
    ],
  };
}

/** Converts page by page, because a ledger row takes several times the memory of a table row. */
async function readLedger(
  report: ReportContext,
  account: string,
  texts: TableTexts,
): Promise<ExportedLedger> {
  const rows: TableRow[] = [];
  let page: AccountLedger | undefined;
  do {
    const cursor = page?.nextCursor ?? undefined;
    page = await readLedgerPage(report, account, { limit: JOURNAL_BATCH_SIZE, cursor });
    rows.push(...page.items.map(row => toTableRow(row, account, texts)));
  } while (page.nextCursor);
  return { movement: page, rows: rows.reverse() };
}

function toLedgerTable(
  { movement, rows }: ExportedLedger,
  account: string,
  period: DateRange,
  texts: TableTexts,
): Table {
  const { debit, credit } = movement;
  const openingBalance = applyNormalSign(account, movement.openingBalance);
  const closingBalance = applyNormalSign(account, movement.closingBalance);
  const { createColumn, getLabel } = texts;
  const { title, subtitle, date } = texts.createHeading('accountLedger', period);
  return {
    title: `${title} ${account}`,
    subtitle: `${texts.getAccountLabel(account)} · ${subtitle}`,
    date,
    columns: [
      createColumn('date', 'date', 12),
      createColumn('entryNo', 'text', 9),
      createColumn('description', 'text', 56),
      createColumn('counterAccount', 'text', 13),
      createColumn('debit'),
      createColumn('credit'),
      createColumn('balance'),
    ],
    rows: [
      {
        cells: [period.from, null, getLabel('openingBalance'), null, null, null, openingBalance],
        style: 'subtotal',
      },
      ...rows,
      {
        cells: [period.to, null, getLabel('total'), null, debit, credit, closingBalance],
        style: 'total',
      },
    ],
  };
}

export async function exportAccountLedger(
  context: MemberContext,
  {
    account,
    format = 'pdf',
    language = context.user.language,
    ...range
  }: Input<'exportAccountLedger'>,
): Promise<FileResponse> {
  const table = await runReport(context, range, async report => {
    await assertRowLimit(report, { ...report.period, account }, MAX_LEDGER_ROWS);
    const texts = await loadTableTexts(report, language);
    return toLedgerTable(await readLedger(report, account, texts), account, report.period, texts);
  });
  return exportTable(context, table, format);
}
