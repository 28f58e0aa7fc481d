import { assertPeriodOpen } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Document, Voucher, VoucherEntry } from '@treuva/domain/documents/document';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { sql } from 'kysely';
import { recordActivity } from '../activity/recordActivity';
import { lockCompany } from '../company/queries';
import type { CompanyContext, WriteContext } from '../context';
import { getDocument, lockDocument, updateDocumentRow } from './queries';

/** Also holds if the reading finishes later. Throws `not_found` for an unknown document. */
async function clearAwaitsBooking(context: CompanyContext, documentId: string): Promise<void> {
  await updateDocumentRow(context, documentId)
    .set({ isBookingResolved: true })
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** A receipt awaits booking unless it is a voucher or belongs to a proposed expense. */
export async function refreshAwaitsBooking(
  context: CompanyContext,
  documentId: string | null,
): Promise<void> {
  if (!documentId) return;
  const isBookingResolved = sql<boolean>`
    exists (select from vouchers where document_id = ${documentId})
    or exists (select from expenses where proposed_document_id = ${documentId})
  `;
  await updateDocumentRow(context, documentId).set({ isBookingResolved }).execute();
}

export async function dismissDocumentBooking(
  context: WriteContext,
  { id }: Input<'dismissDocumentBooking'>,
): Promise<Document> {
  await clearAwaitsBooking(context, id);
  return getDocument(context, { id });
}

/** `date` is the entry's date. Attaching the same document to the same entry again does nothing. */
export async function attachVoucher(
  context: WriteContext,
  { documentId, entryId, date }: VoucherEntry & { documentId: string },
): Promise<void> {
  await clearAwaitsBooking(context, documentId);
  await context.db
    .insertInto('vouchers')
    .values({ companyId: context.companyId, documentId, entryId, date })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Allowed in a locked period too, because supplying a missing voucher changes no figure. */
export async function attachVoucherToEntry(
  context: WriteContext,
  { id, entryId }: Input<'attachVoucher'>,
): Promise<Document> {
  const { date } = await context.db
    .selectFrom('journalRows')
    .select('date')
    .where('companyId', '=', context.companyId)
    .where('entryId', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await attachVoucher(context, { documentId: id, entryId, date });
  return getDocument(context, { id });
}

export async function detachVoucher(
  context: WriteContext,
  { id, entryId }: Input<'detachVoucher'>,
): Promise<Document> {
  const { lockDate } = await lockCompany(context);
  const { fileName } = await lockDocument(context, id);
  const { date } = await context.db
    .deleteFrom('vouchers')
    .where('companyId', '=', context.companyId)
    .where('documentId', '=', id)
    .where('entryId', '=', entryId)
    .returning('date')
    .executeTakeFirstOrThrow(createNotFoundError);
  assertPeriodOpen(lockDate, date);

  await refreshAwaitsBooking(context, id);
  await recordActivity(context, { type: 'voucher_detached', subject: fileName, date });
  return getDocument(context, { id });
}

export function listVouchers(context: CompanyContext, entryIds: string[]): Promise<Voucher[]> {
  return context.db
    .selectFrom('vouchers')
    .innerJoin('documents', 'documents.id', 'vouchers.documentId')
    .select(['entryId', 'date', 'documentId', 'fileId', 'fileName'])
    .where('vouchers.companyId', '=', context.companyId)
    .where(sql<boolean>`entry_id = any(${entryIds})`)
    .orderBy('documents.sequence')
    .execute();
}
