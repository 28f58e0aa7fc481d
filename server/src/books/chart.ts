import { requiresVatRegistration } from '@treuva/domain/books/accounts';
import { STANDARD_CHART } from '@treuva/domain/books/standardChart';
import type { Account } from '@treuva/domain/contract/books';
import type { Page } from '@treuva/domain/contract/pagination';
import { ApiError } from '@treuva/domain/errors/apiError';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import { getAccountBalances } from './balances';

/** Returns the standard chart merged with the company's own accounts, ordered by number. */
export async function getChart({ db, companyId }: CompanyContext): Promise<Account[]> {
  const ownAccounts = await db
    .selectFrom('accounts')
    .select(['number', 'names'])
    .where('companyId', '=', companyId)
    .execute();
  const namesByNumber = new Map(Object.entries(STANDARD_CHART));
  for (const { number, names } of ownAccounts) namesByNumber.set(number, names);
  return [...namesByNumber]
    .map(([number, names]) => ({ number, names, isCustom: !(number in STANDARD_CHART) }))
    .sort((first, second) => Number(first.number) - Number(second.number));
}

async function omitUnusedVatAccounts(
  context: CompanyContext,
  chart: Account[],
): Promise<Account[]> {
  const balances = await getAccountBalances(context, {});
  const postedAccounts = new Set(balances.map(row => row.account));
  return chart.filter(
    ({ number }) => !requiresVatRegistration(number) || postedAccounts.has(number),
  );
}

export async function listAccounts(context: CompanyContext): Promise<Page<Account>> {
  const chart = await getChart(context);
  const { vatRegistered } = await getCompany(context);
  const items = vatRegistered ? chart : await omitUnusedVatAccounts(context, chart);
  return { items, nextCursor: null };
}

/** Call it after lockLedger(), so that no account is deleted between the check and the posting. */
export async function assertAccountsExist(
  context: CompanyContext,
  accounts: readonly string[],
): Promise<void> {
  const knownAccounts = new Set((await getChart(context)).map(account => account.number));
  const account = accounts.find(number => !knownAccounts.has(number));
  if (account) throw new ApiError('unknown_account', { account });
}
