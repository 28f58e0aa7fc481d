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

/** Expects the counters in the invoice numbers to be 1 to `invoices.length`, each once. */
export function expectGaplessNumbers(invoices) {
  const counters = invoices.map(({ number }) => Number(/\d+$/.exec(number)[0]));
  const expectedCounters = invoices.map((_, index) => index + 1);
  expect(counters.toSorted((first, second) => first - second)).toEqual(expectedCounters);
}
