import { formatEntryText } from '@treuva/domain/books/descriptions';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { DateRange } from '@treuva/domain/dates';
import type { Language } from '@treuva/domain/languages';
import { getChart } from '../books/chart';
import { HASHED_FIELDS } from '../books/hashChain';
import { assertRowLimit, readJournalBatches } from '../books/journalQueries';
import type { CompanyContext, MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { exportTable } from './exportTable';
import type { Table, TableRow } from './table';
import { loadTableTexts } from './tableTexts';
import { CSV_MIME_TYPE, streamCsv } from './writeCsv';
import { streamHledger } from './writeHledger';

/** A workbook is built in memory. CSV and hledger files are streamed and have no limit. */
const MAX_XLSX_ROWS = 50_000;

const LEADING_CSV_FIELDS = ['date', 'entryNo', 'description', 'debitAccount', 'creditAccount', 'amount', 'vatRate', 'vatAmount', 'invoiceNumber', 'note'] as const;

/** Includes every hashed field, so that the chain can be recomputed from the file. */
const CSV_FIELDS = [...new Set([...LEADING_CSV_FIELDS, ...HASHED_FIELDS, 'hash'] as const)];

async function* readDescribedRows(context: CompanyContext, range: Partial<DateRange>, language: Language) {
  for await (const rows of readJournalBatches(context, range)) {
    yield rows.map(row => ({ ...row, description: formatEntryText(row, language) }));
  }
}

async function buildJournalTable(context: CompanyContext, range: Partial<DateRange>, language: Language): Promise<Table> {
  await assertRowLimit(context, range, MAX_XLSX_ROWS);
  const { createColumn, createHeading, getAccountLabel } = await loadTableTexts(context, language);
  const rows: TableRow[] = [];
  let rowDates: DateRange | undefined;
  for await (const batch of readDescribedRows(context, range, language)) {
    for (const { date, entryNo, description, debitAccount, creditAccount, amount, vatRate } of batch) {
      const accounts = [debitAccount, creditAccount].map(getAccountLabel);
      rows.push({ cells: [date, String(entryNo), description, ...accounts, amount, vatRate] });
      rowDates = { from: rowDates?.from ?? date, to: date };
    }
  }
  const fallbackDate = range.from ?? range.to ?? context.today;
  return {
    ...createHeading('journal', { from: fallbackDate, to: fallbackDate, ...rowDates, ...range }),
    columns: [
      createColumn('date', 'date', 12),
      createColumn('entryNo', 'text', 9),
      createColumn('description', 'text', 56),
      createColumn('debit', 'text', 30),
      createColumn('credit', 'text', 30),
      createColumn('amount'),
      createColumn('vatRate', 'text', 12),
    ],
    rows,
  };
}

export async function exportJournal(
  context: MemberContext,
  { format = 'csv', language = context.user.language, ...range }: Input<'exportJournal'>,
): Promise<FileResponse> {
  const baseName = `Journal ${range.to ?? context.today}`;
  switch (format) {
    case 'xlsx':
      return exportTable(context, await buildJournalTable(context, range, language), format);
    case 'csv':
      return {
        fileName: `${baseName}.csv`,
        mimeType: CSV_MIME_TYPE,
        body: streamCsv(CSV_FIELDS, readDescribedRows(context, range, language)),
      };
    case 'hledger':
      return {
        fileName: `${baseName}.journal`,
        mimeType: 'text/plain; charset=utf-8',
        body: streamHledger(await getChart(context), readJournalBatches(context, range), language),
      };
  }
}
