import type { DocumentSummary } from '@treuva/domain/contract/documents';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { countRows } from '../db/queries';
import { selectDocuments } from './queries';

const MAX_LISTED_TAGS = 500;

export function countDocumentsAwaitingBooking(context: CompanyContext): Promise<number> {
  return countRows(selectDocuments(context).where('awaitsBooking', '=', true));
}

async function listTags({ db, companyId }: CompanyContext): Promise<string[]> {
  const { rows } = await sql<{ tag: string }>`
    select tag from documents, unnest(tags) as tag
    where company_id = ${companyId} and tags <> '{}'
    group by tag order by count(*) desc, tag limit ${MAX_LISTED_TAGS}
  `.execute(db);
  return rows.map(({ tag }) => tag);
}

export async function getDocumentSummary(context: CompanyContext): Promise<DocumentSummary> {
  const [issuedCount, pendingCount, awaitingBookingCount, tags] = await Promise.all([
    countRows(selectDocuments(context).where('origin', '=', 'issued')),
    countRows(selectDocuments(context).where('ocrStatus', '=', 'pending')),
    countDocumentsAwaitingBooking(context),
    listTags(context),
  ]);
  return { issuedCount, pendingCount, awaitingBookingCount, tags };
}
