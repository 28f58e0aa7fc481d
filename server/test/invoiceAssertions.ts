import { calculateBalances } from '@treuva/domain/books/postings';
import { expect } from 'vitest';

export function listJournalRows(server, { companyId }) {
  return server.db
    .selectFrom('journalRows')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('sequence')
    .execute();
}

/** Debit minus credit per account, without the accounts that net to zero. */
export async function sumJournalRows(server, client) {
  return calculateBalances(await listJournalRows(server, client));
}

export function expectRejection(request, code, properties = {}) {
  return expect(request).rejects.toMatchObject({ code, ...properties });
}
