import type { BookDifference, Verification } from '@treuva/domain/books/verification';
import { ApiError } from '@treuva/domain/errors/apiError';
import { sql } from 'kysely';
import { runInSnapshot, type CompanyContext } from '../context';
import { tryAdvisoryLock } from '../db/advisoryLocks';
import { getJournalHead } from './ledger';
import { findChainDifference } from './verifyChain';
import { findInvoiceDifference, findOpenItemsDifference } from './verifyOpenItems';

/** A verification holds a connection while it reads every row, so a company gets one at a time. */
async function acquireVerificationLock({ db, companyId }: CompanyContext): Promise<void> {
  const isAcquired = await tryAdvisoryLock(db, 'verify_books', companyId);
  if (!isAcquired) throw new ApiError('verification_running');
}

async function findMonthlyDifference({ db, companyId }: CompanyContext) {
  const { rows } = await sql<BookDifference>`
    with journal as (
      select to_char(date, 'YYYY-MM') as month, account, source_type = 'opening' as is_opening,
        sum(debit) as debit, sum(credit) as credit
      from account_rows where company_id = ${companyId} group by 1, 2, 3
    ), recorded as (
      select * from account_months where company_id = ${companyId}
    )
    select 'monthly_balance' as type, month, account, journal_amount, recorded_amount
    from journal full join recorded using (month, account, is_opening),
      lateral (values
        (coalesce(journal.debit, 0.00), coalesce(recorded.debit, 0.00)),
        (coalesce(journal.credit, 0.00), coalesce(recorded.credit, 0.00))
      ) as side (journal_amount, recorded_amount)
    where journal_amount <> recorded_amount
    order by month, account
    limit 1
  `.execute(db);
  return rows[0] ?? null;
}

export function verifyBooks(context: CompanyContext): Promise<Verification> {
  return runInSnapshot(context, async snapshot => {
    await acquireVerificationLock(snapshot);
    const head = await getJournalHead(snapshot);
    const difference =
      (await findChainDifference(snapshot, head)) ??
      (await findMonthlyDifference(snapshot)) ??
      (await findInvoiceDifference(snapshot)) ??
      (await findOpenItemsDifference(snapshot));
    return { verifiedAt: context.now, rowCount: head.sequence, headHash: head.hash, difference };
  });
}
