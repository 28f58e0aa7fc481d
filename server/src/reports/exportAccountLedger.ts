import { applyNormalSign } from '@treuva/domain/books/accounts';
import { formatEntryText } from '@treuva/domain/books/descriptions';
import { getCounterAccount } from '@treuva/domain/books/postings';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { AccountLedger, LedgerRow } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import { assertRowLimit } from '../books/journalQueries';
import type { MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { readLedgerPage } from './accountLedger';
import { exportTable } from './exportTable';
import { runReport } from './periods';
import type { Table, TableRow } from './table';
import { loadTableTexts, type TableTexts } from './tableTexts';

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

function toLedgerTable(
  ledger: AccountLedger,
  account: string,
  period: DateRange,
  texts: TableTexts,
): Table {
  const { debit, credit, items } = ledger;
  const openingBalance = applyNormalSign(account, ledger.openingBalance);
  const closingBalance = applyNormalSign(account, ledger.closingBalance);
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
      ...items.toReversed().map(row => toTableRow(row, account, texts)),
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
    const ledger = await readLedgerPage(report, account, { limit: MAX_LEDGER_ROWS });
    return toLedgerTable(ledger, account, report.period, await loadTableTexts(report, language));
  });
  return exportTable(context, table, format);
}
