import { defineText } from '@treuva/domain/books/localizedText';
import type { Account } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import {
  ApiError,
  createNotFoundError,
  createValidationError,
} from '@treuva/domain/errors/apiError';
import type { WriteContext } from '../context';
import { getAccountBalances } from './balances';
import { getChart } from './chart';
import { lockLedger } from './ledger';

/** Takes the ledger's lock, so that the account cannot change or gain postings meanwhile. */
async function lockAccount(context: WriteContext, number: string): Promise<Account | undefined> {
  const chart = await getChart(await lockLedger(context));
  return chart.find(account => account.number === number);
}

async function saveAccount(
  { db, companyId }: WriteContext,
  { number, name, translations = {} }: Input<'createAccount'>,
) {
  const { de, fr, it, en } = translations;
  const names = defineText(de ?? name, fr ?? name, it ?? name, en ?? name);
  await db
    .insertInto('accounts')
    .values({ companyId, number, names })
    .onConflict(conflict => conflict.columns(['companyId', 'number']).doUpdateSet({ names }))
    .execute();
  return { number, names };
}

export async function createAccount(
  context: WriteContext,
  input: Input<'createAccount'>,
): Promise<Account> {
  if (await lockAccount(context, input.number)) {
    throw createValidationError({ number: 'already_used' });
  }
  return { ...(await saveAccount(context, input)), isCustom: true };
}

export async function renameAccount(
  context: WriteContext,
  input: Input<'renameAccount'>,
): Promise<Account> {
  const account = await lockAccount(context, input.number);
  if (!account) throw createNotFoundError();
  return { ...account, ...(await saveAccount(context, input)) };
}

export async function deleteAccount(
  context: WriteContext,
  { number }: Input<'deleteAccount'>,
): Promise<void> {
  const account = await lockAccount(context, number);
  if (!account) throw createNotFoundError();
  const hasPostings = (await getAccountBalances(context, {})).some(row => row.account === number);
  if (!account.isCustom || hasPostings) throw new ApiError('account_in_use');
  await context.db
    .deleteFrom('accounts')
    .where(eb => eb.and({ companyId: context.companyId, number }))
    .execute();
}
