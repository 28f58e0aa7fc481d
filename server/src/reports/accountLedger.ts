import { getBalanceChange } from '@treuva/domain/books/postings';
import type { JournalListRow } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { PageInput } from '@treuva/domain/contract/pagination';
import type { AccountLedger, LedgerRow } from '@treuva/domain/contract/reports';
import { subtractMoney, type Money } from '@treuva/domain/money';
import {
  MOVEMENT_COLUMNS,
  sumColumns,
  type AccountMovement,
} from '@treuva/domain/reports/balances';
import { string } from 'yup';
import { assertAccountsExist } from '../books/chart';
import { listJournal } from '../books/journalQueries';
import type { CompanyContext } from '../context';
import { decodeCursor, encodeCursor } from '../db/pagination';
import { runReport, type ReportContext } from './periods';
import { getTrialBalanceRows } from './statements';

/** Carrying the running balance in the cursor saves summing the rows of all earlier pages. */
type LedgerCursor = [journalCursor: string, balance: Money];
const CURSOR_SCHEMAS = [string(), string().matches(/^-?\d+\.\d\d$/)];

async function getAccountMovement(
  report: ReportContext,
  account: string,
): Promise<AccountMovement> {
  await assertAccountsExist(report, [account]);
  const rows = (await getTrialBalanceRows(report)).filter(row => row.account === account);
  return sumColumns(rows, MOVEMENT_COLUMNS);
}

/** `rows` are newest first, and `finalBalance` is the balance after the newest. */
function addRunningBalances(rows: JournalListRow[], account: string, finalBalance: Money) {
  const items: LedgerRow[] = [];
  let balance = finalBalance;
  for (const row of rows) {
    items.push({ ...row, balance });
    balance = subtractMoney(balance, getBalanceChange(row, account));
  }
  return { items, initialBalance: balance };
}

export async function readLedgerPage(
  report: ReportContext,
  account: string,
  { limit, cursor }: PageInput,
): Promise<AccountLedger> {
  const movement = await getAccountMovement(report, account);
  const [journalCursor, finalBalance] = cursor
    ? (decodeCursor(cursor, CURSOR_SCHEMAS) as LedgerCursor)
    : [undefined, movement.closingBalance];
  const page = await listJournal(report, {
    ...report.period,
    account,
    limit,
    cursor: journalCursor,
  });
  const { items, initialBalance } = addRunningBalances(page.items, account, finalBalance);
  const nextCursor = page.nextCursor && encodeCursor([page.nextCursor, initialBalance]);
  return { ...movement, items, nextCursor };
}

export function getAccountLedger(
  context: CompanyContext,
  input: Input<'getAccountLedger'>,
): Promise<AccountLedger> {
  return runReport(context, input, report => readLedgerPage(report, input.account, input));
}
