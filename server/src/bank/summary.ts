import type { Statement } from '@treuva/domain/bank/statement';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { BankSummary, Reconciliation } from '@treuva/domain/contract/bank';
import { getLaterDate, type CalendarDate } from '@treuva/domain/dates';
import { HOME_CURRENCY, subtractMoney, sumMoney, ZERO, type Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import { getAccountBalances } from '../books/balances';
import type { LedgerContext } from '../books/ledger';
import { runInSnapshot, type CompanyContext } from '../context';
import { countRows } from '../db/queries';
import { selectLineRows } from './lineRows';

/** Keeps the stored balance if it is more recent. */
export async function saveClosingBalance(
  { db, companyId }: LedgerContext,
  { account, closingBalance }: Statement,
): Promise<void> {
  if (closingBalance?.currency !== HOME_CURRENCY) return;
  const { date, amount } = closingBalance;
  await db
    .insertInto('bankBalances')
    .values({ companyId, account, date, amount })
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'account'])
        .doUpdateSet({ date, amount })
        .where('bankBalances.date', '<=', date),
    )
    .execute();
}

export function countBankLinesToReview(context: CompanyContext): Promise<number> {
  return countRows(selectLineRows(context).where('status', '=', 'review'));
}

async function sumLinesToReview(context: CompanyContext, lastDate: CalendarDate): Promise<Money> {
  const signedAmount = sql`case direction when 'credit' then amount else -amount end`;
  const { total } = await selectLineRows(context)
    .select(sql<Money>`coalesce(sum(${signedAmount}), 0)::chf`.as('total'))
    .where(eb => eb.and({ status: 'review', currency: HOME_CURRENCY }))
    .where('postingDate', '<=', lastDate)
    .executeTakeFirstOrThrow();
  return total;
}

async function getReconciliation(context: CompanyContext): Promise<Reconciliation | null> {
  const closingBalances = await context.db
    .selectFrom('bankBalances')
    .select(['date', 'amount'])
    .where('companyId', '=', context.companyId)
    .execute();
  if (closingBalances.length === 0) return null;

  const date = closingBalances.map(balance => balance.date).reduce(getLaterDate);
  const closingBalance = sumMoney(closingBalances.map(balance => balance.amount));
  const accountBalances = await getAccountBalances(context, { to: date });
  const bookBalance = accountBalances.find(row => row.account === ACCOUNTS.bank)?.balance ?? ZERO;
  const reviewTotal = await sumLinesToReview(context, date);
  const difference = subtractMoney(closingBalance, sumMoney([bookBalance, reviewTotal]));
  return { date, closingBalance, bookBalance, reviewTotal, difference };
}

export function getBankSummary(context: CompanyContext): Promise<BankSummary> {
  return runInSnapshot(context, async snapshot => {
    const anyLine = await selectLineRows(snapshot).select('id').limit(1).executeTakeFirst();
    return {
      reviewCount: await countBankLinesToReview(snapshot),
      hasLines: anyLine !== undefined,
      reconciliation: await getReconciliation(snapshot),
    };
  });
}
