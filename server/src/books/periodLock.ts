import { assertNotInFuture, assertPeriodOpen } from '@treuva/domain/books/journal';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { CalendarDate } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { lockLedger } from './ledger';

function saveLockDate({ db, companyId }: WriteContext, lockDate: CalendarDate | null) {
  return db
    .updateTable('companies')
    .set({ lockDate })
    .where('id', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function lockPeriod(
  context: WriteContext,
  { lockDate }: Input<'lockPeriod'>,
): Promise<Company> {
  assertNotInFuture(lockDate, context.today, 'lockDate');
  const { company } = await lockLedger(context);
  if (lockDate === company.lockDate) return company;
  // An earlier date would reopen a period, which needs another permission and a reason.
  assertPeriodOpen(company.lockDate, lockDate);
  await recordActivity(context, { type: 'period_locked', date: lockDate });
  return saveLockDate(context, lockDate);
}

export async function reopenPeriod(
  context: WriteContext,
  { lockDate = null, reason }: Input<'reopenPeriod'>,
): Promise<Company> {
  const { lockDate: currentLockDate } = (await lockLedger(context)).company;
  if (currentLockDate === null || (lockDate !== null && lockDate >= currentLockDate)) {
    throw new ApiError('period_not_locked');
  }
  await recordActivity(context, { type: 'period_reopened', date: lockDate ?? undefined, reason });
  return saveLockDate(context, lockDate);
}
