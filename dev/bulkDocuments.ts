import { listIndexWords } from '@treuva/domain/search/searchableText';
import { sql } from 'kysely';
import { insertRows } from '../server/src/db/insertRows';
import type { MemberClient, ServerAccess } from './accounts';

/** Writes one indexed document per text to the database. Their files have no bytes. */
export async function insertDocuments(
  { db }: ServerAccess,
  { companyId, user }: MemberClient,
  texts: string[],
): Promise<void> {
  const documents = texts.map(ocrText => ({
    id: crypto.randomUUID(),
    companyId,
    origin: 'upload' as const,
    fileId: crypto.randomUUID(),
    fileName: 'scan.pdf',
    tags: [],
    ocrStatus: 'done' as const,
    ocrText,
    alternativeText: null,
    uploadedBy: user.id,
    uploadedAt: user.createdAt,
  }));
  const files = documents.map(({ fileId, fileName, uploadedAt }) => ({
    id: fileId,
    companyId,
    fileName,
    mimeType: 'application/pdf',
    sizeBytes: 0,
    sha256: fileId,
    createdAt: uploadedAt,
  }));
  await insertRows(db, 'files', files);
  await insertRows(db, 'documents', documents);

  const entries = documents.map(document => ({
    id: document.id,
    words: listIndexWords(document).join(' '),
  }));
  await sql`
    with entries as (
      insert into search_entries (sequence, company_id, words)
      select sequence, company_id, words
      from json_to_recordset(${JSON.stringify(entries)}) as entry (id uuid, words text)
      join documents using (id)
      returning company_id, words
    )
    insert into search_words (company_id, word)
    select distinct company_id, string_to_table(words, ' ') from entries
    on conflict do nothing
  `.execute(db);
}
