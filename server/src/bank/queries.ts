import type { BankLine } from '@treuva/domain/bank/line';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { selectLineRows } from './lineRows';

/** The source's latest entry on account 1020, because a correction replaces the first one. */
const entryId = sql<string | null>`(
  select (array_agg(entry_id order by sequence desc))[1] from journal_rows
  where source_id = bank_lines.source_id and company_id = bank_lines.company_id
    and ${ACCOUNTS.bank} in (debit_account, credit_account)
)`.as('entryId');

function selectLines(context: CompanyContext) {
  return selectLineRows(context)
    .select(['id', 'account', 'bookingDate', 'amount', 'currency', 'direction', 'isReversal'])
    .select(['reference', 'counterparty', 'text', 'hasDeferredDetails'])
    .select(['status', 'reviewReason', 'resolution', 'invoiceId', entryId]);
}

export function getBankLine(context: CompanyContext, { id }: { id: string }): Promise<BankLine> {
  return selectLines(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export function listBankLines(
  context: CompanyContext,
  { status, ...page }: Input<'listBankLines'>,
): Promise<Page<BankLine>> {
  const query = selectLines(context)
    .select('sequence')
    .where(eb => eb.and({ status }));
  const keys = [
    { column: 'bookingDate', property: 'bookingDate', schema: dateSchema },
    { column: 'sequence', property: 'sequence', schema: sequenceSchema },
  ] as const;
  return fetchPage(query, { direction: 'desc', keys }, page);
}
