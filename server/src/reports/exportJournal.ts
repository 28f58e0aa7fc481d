import type { Readable } from 'node:stream';
import { describeEntry, formatEntryText } from '@treuva/domain/books/descriptions';
import type { JournalListRow } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { DateRange } from '@treuva/domain/dates';
import type { Language } from '@treuva/domain/languages';
import { getChart } from '../books/chart';
import { HASHED_FIELDS } from '../books/hashChain';
import { assertRowLimit, readJournalBatches } from '../books/journalQueries';
import type { CompanyContext, MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { exportPackedTable } from './exportTable';
import { packRows, type PackedTable } from './packedTable';
import type { TableRow } from './table';
import { loadTableTexts, type TableTexts } from './tableTexts';
import { CSV_MIME_TYPE, streamCsv } from './writeCsv';
import { streamHledger } from './writeHledger';

/** A workbook is built in memory. CSV and hledger files are streamed and have no limit. */
const MAX_XLSX_ROWS = 50_000;

const LEADING_CSV_FIELDS = [
  'date',
  'entryNo',
  'description',
  'debitAccount',
  'creditAccount',
  'amount',
  'vatRate',
  'vatAmount',
  'invoiceNumber',
  'note',
] as const;

/** Includes every hashed field, so that the chain can be recomputed from the file. */
const CSV_FIELDS = [...new Set([...LEADING_CSV_FIELDS, ...HASHED_FIELDS, 'hash'] as const)];

export function streamJournalCsv(
  context: CompanyContext,
  range: Partial<DateRange>,
  language: Language,
): Readable {
  async function* readDescribedRows() {
    for await (const rows of readJournalBatches(context, range)) {
      yield rows.map(row => ({ ...row, description: formatEntryText(row, language) }));
    }
  }
  return streamCsv(CSV_FIELDS, readDescribedRows());
}

function toTableRow(row: JournalListRow, { language, getAccountLabel }: TableTexts): TableRow {
  const { title, detail } = describeEntry(row, language);
  const accounts = [row.debitAccount, row.creditAccount].map(getAccountLabel);
  return {
    cells: [row.date, String(row.entryNo), title, detail, ...accounts, row.amount, row.vatRate],
  };
}

async function buildJournalTable(
  context: CompanyContext,
  range: Partial<DateRange>,
  language: Language,
): Promise<PackedTable> {
  await assertRowLimit(context, range, MAX_XLSX_ROWS);
  const texts = await loadTableTexts(context, language);
  const { createColumn, createHeading } = texts;
  const rowBatches: Buffer[] = [];
  let rowDates: DateRange | undefined;
  for await (const batch of readJournalBatches(context, range)) {
    rowBatches.push(packRows(batch.map(row => toTableRow(row, texts))));
    for (const { date } of batch) rowDates = { from: rowDates?.from ?? date, to: date };
  }
  const fallbackDate = range.from ?? range.to ?? context.today;
  return {
    ...createHeading('journal', { from: fallbackDate, to: fallbackDate, ...rowDates, ...range }),
    columns: [
      createColumn('date', 'date', 12),
      createColumn('entryNo', 'text', 9),
      createColumn('source', 'text', 28),
      createColumn('description', 'text', 40),
      createColumn('debit', 'text', 30),
      createColumn('credit', 'text', 30),
      createColumn('amount'),
      createColumn('vatRate', 'text', 12),
    ],
    rowBatches,
  };
}

export async function exportJournal(
  context: MemberContext,
  { format = 'csv', language = context.user.language, ...range }: Input<'exportJournal'>,
): Promise<FileResponse> {
  const baseName = `Journal ${range.to ?? context.today}`;
  switch (format) {
    case 'xlsx':
      return exportPackedTable(context, await buildJournalTable(context, range, language), format);
    case 'csv':
      return {
        fileName: `${baseName}.csv`,
        mimeType: CSV_MIME_TYPE,
        body: streamJournalCsv(context, range, language),
      };
    case 'hledger':
      return {
        fileName: `${baseName}.journal`,
        mimeType: 'text/plain; charset=utf-8',
        body: streamHledger(await getChart(context), readJournalBatches(context, range), language),
      };
  }
}
