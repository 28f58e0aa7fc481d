import type { Company } from '@treuva/domain/contract/company';
import { ApiError } from '@treuva/domain/errors/apiError';
import { createQrReference } from '@treuva/domain/swiss/reference';
import { sql } from 'kysely';
import type { LedgerContext } from '../books/ledger';
import type { CompanyContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { isDatabaseError } from '../db/errors';

/** Turns a violation of the unique number or reference into its ApiError, and rethrows. */
export function rethrowAsNumberConflict(
  error: unknown,
  { number, reference }: { number: string; reference?: string | null },
): never {
  const constraint = isDatabaseError(error, 'uniqueViolation') ? error.constraint : undefined;
  if (constraint === 'invoices_number_key') {
    throw new ApiError('invoice_number_taken', { number }, { number: 'already_used' });
  }
  if (constraint === 'invoices_reference_key' && reference) {
    throw new ApiError('reference_taken', { reference }, { reference: 'already_used' });
  }
  throw error;
}

const updateNextInvoiceNo = compileOnce(
  (db, { id, nextInvoiceNo }: Placeholders<Pick<Company, 'id' | 'nextInvoiceNo'>>) =>
    db.updateTable('companies').set({ nextInvoiceNo }).where('id', '=', id),
);

export async function setNextInvoiceNo({ db, companyId }: LedgerContext, nextInvoiceNo: number) {
  await updateNextInvoiceNo(db, { id: companyId, nextInvoiceNo });
}

/** Throws if the series from `nextInvoiceNo` on contains a number or reference already in use. */
export async function assertNumberingAvailable(
  { db, companyId }: CompanyContext,
  { invoicePrefix, nextInvoiceNo }: Pick<Company, 'invoicePrefix' | 'nextInvoiceNo'>,
): Promise<void> {
  // A creditor reference keeps only letters and digits, so "re-00001" would repeat "RE00001".
  const compactPrefix = invoicePrefix.toUpperCase().replace(/[^0-9A-Z]/g, '');
  const seriesPattern = `^${compactPrefix}(\\d{5}|[1-9]\\d{5,8})$`;
  const repeatsNumber = sql<boolean>`
    substring(regexp_replace(upper(number), '[^0-9A-Z]', '', 'g'), ${seriesPattern}::text)::integer >= ${nextInvoiceNo}`;
  // A QR reference holds the counter without the prefix.
  const repeatsQrReference = sql<boolean>`not is_carried_over and reference not like 'RF%'
    and reference >= ${createQrReference(String(nextInvoiceNo))}`;

  const repeated = await db
    .selectFrom('invoices')
    .select('number')
    .where('companyId', '=', companyId)
    .where(eb => eb.or([repeatsNumber, repeatsQrReference]))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (repeated?.number) throw new ApiError('numbering_would_repeat', { number: repeated.number });
}
