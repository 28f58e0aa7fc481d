import { ACCOUNTS, applyNormalSign } from '@treuva/domain/books/accounts';
import type { BookDifference } from '@treuva/domain/books/verification';
import { ZERO, type Money } from '@treuva/domain/money';
import { toBalanceMap } from '@treuva/domain/reports/balances';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { getExpenseSummary } from '../expenses/summary';
import { sumCustomerCredit } from '../payments/queries';
import { getAccountBalances } from './balances';

export async function findInvoiceDifference({
  db,
  companyId,
}: CompanyContext): Promise<BookDifference | null> {
  const { rows } = await sql<BookDifference>`
    select 'open_invoice' as type, ${ACCOUNTS.receivables} as account, invoice_id,
      max(number) as invoice_number,
      sum(journal_amount) as journal_amount, sum(recorded_amount) as recorded_amount
    from (
      select id as invoice_id, number, 0.00 as journal_amount, open_amount as recorded_amount
      from invoices where company_id = ${companyId}
      union all
      select invoice_id, null, debit - credit, 0.00 from account_rows
      where company_id = ${companyId} and account = ${ACCOUNTS.receivables}
        and invoice_id is not null
    ) as amounts
    group by invoice_id
    having sum(journal_amount) <> sum(recorded_amount)
    order by invoice_number
    limit 1
  `.execute(db);
  return rows[0] ?? null;
}

async function sumOpenInvoices({ db, companyId }: CompanyContext): Promise<Money> {
  const { total } = await db
    .selectFrom('invoices')
    .select(eb => eb.fn.sum<Money | null>('openAmount').as('total'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return total ?? ZERO;
}

/** Sums the open items of each control account from their own tables, not from the journal. */
async function sumOpenItems(context: CompanyContext): Promise<Record<string, Money>> {
  return {
    [ACCOUNTS.receivables]: await sumOpenInvoices(context),
    [ACCOUNTS.payables]: (await getExpenseSummary(context)).unpaidTotal,
    [ACCOUNTS.customerCredit]: await sumCustomerCredit(context),
  };
}

export async function findOpenItemsDifference(
  context: CompanyContext,
): Promise<BookDifference | null> {
  const balances = toBalanceMap(await getAccountBalances(context, {}));
  for (const [account, recordedAmount] of Object.entries(await sumOpenItems(context))) {
    const journalAmount = applyNormalSign(account, balances.get(account) ?? ZERO);
    if (journalAmount !== recordedAmount) {
      return { type: 'open_items', account, journalAmount, recordedAmount };
    }
  }
  return null;
}
