import type { BankLine } from '@treuva/domain/bank/line';
import { getSignedAmount } from '@treuva/domain/bank/statement';
import {
  listNameWords,
  MATCH_WINDOW_DAYS,
  rankSuggestions,
  type Candidate,
  type Suggestion,
} from '@treuva/domain/bank/suggestions';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { addDays } from '@treuva/domain/dates';
import { HOME_CURRENCY, ZERO } from '@treuva/domain/money';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { selectExpenseRows } from '../expenses/expenseRows';
import { IS_OPEN } from '../invoices/filters';
import { findMatchableRows } from './bookedSources';
import { getBankLine } from './queries';

/** Per query, before ranking. */
const MAX_CANDIDATES = 500;

async function findEntries(context: CompanyContext, line: BankLine): Promise<Candidate[]> {
  const { bookingDate, amount } = line;
  const sources = await context.db
    .selectFrom('accountRows')
    .select('sourceId')
    .where(eb => eb.and({ companyId: context.companyId, account: ACCOUNTS.bank }))
    .where('date', '>=', addDays(bookingDate, -MATCH_WINDOW_DAYS))
    .where('date', '<=', addDays(bookingDate, MATCH_WINDOW_DAYS))
    .groupBy(['sourceId', 'sourceType'])
    .having(
      sql<boolean>`source_type = 'manual' or (
        sum(debit - credit) = ${getSignedAmount(line)}
        and not exists (select from bank_lines where source_id = account_rows.source_id)
      )`,
    )
    .orderBy(sql`min(abs(date - ${bookingDate}::date))`)
    .limit(MAX_CANDIDATES)
    .execute();
  const sourceIds = sources.map(source => source.sourceId);
  const rows = await findMatchableRows(context, line, sourceIds);
  return rows.map(
    ({ entryId, sourceType, customerName, note, invoiceNumber, reference, date }) => ({
      type: 'entry',
      id: entryId,
      sourceType,
      name: customerName ?? note,
      invoiceNumber,
      reference,
      date,
      amount,
    }),
  );
}

function selectInvoiceCandidates({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('invoices')
    .select(['id', 'customerName as name', 'number as invoiceNumber', 'reference'])
    .select(['sortDate as date', 'openAmount as amount'])
    .where('companyId', '=', companyId);
}

/** Open invoices, and the paid or cancelled one that the line's reference names. */
async function findInvoices(context: CompanyContext, line: BankLine): Promise<Candidate[]> {
  const namePatterns = listNameWords(line).map(word => `%${word}%`);
  const criteria = [
    sql<boolean>`(reference = ${line.reference} or strpos(${line.text}, number) > 0) is true`,
    sql<boolean>`open_amount = ${line.amount}`,
    sql<boolean>`search_text like any(${namePatterns})`,
  ];
  const openRows = await selectInvoiceCandidates(context)
    .where(IS_OPEN)
    .where(eb => eb.or(criteria))
    .orderBy(sql`(${sql.join(criteria)})`, 'desc')
    .limit(MAX_CANDIDATES)
    .execute();
  const closedRows = await selectInvoiceCandidates(context)
    .where('reference', '=', line.reference)
    .where(eb => eb.and({ openAmount: ZERO, writtenOffAmount: ZERO }))
    .execute();
  return [...openRows, ...closedRows].map(row => ({
    ...row,
    type: 'invoice',
    sourceType: 'invoice',
  }));
}

async function findUnpaidExpenses(context: CompanyContext, line: BankLine): Promise<Candidate[]> {
  const rows = await selectExpenseRows(context)
    .select(['id', 'supplier as name', 'reference', 'date', 'total as amount'])
    .where(eb => eb.and({ status: 'unpaid', total: line.amount }))
    .orderBy('date')
    .limit(MAX_CANDIDATES)
    .execute();
  return rows.map(row => ({ ...row, type: 'expense', sourceType: 'expense', invoiceNumber: null }));
}

export async function listBankSuggestions(
  context: CompanyContext,
  input: Input<'listBankSuggestions'>,
): Promise<Page<Suggestion>> {
  const line = await getBankLine(context, input);
  if (line.status !== 'review' || line.currency !== HOME_CURRENCY) {
    return { items: [], nextCursor: null };
  }
  const findRecords = line.direction === 'credit' ? findInvoices : findUnpaidExpenses;
  const candidates = [...(await findEntries(context, line)), ...(await findRecords(context, line))];
  return { items: rankSuggestions(line, candidates), nextCursor: null };
}
