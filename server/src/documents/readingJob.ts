import { matchSupplier } from '@treuva/domain/documents/supplierMatch';
import { ApiError } from '@treuva/domain/errors/apiError';
import { suggestReceipt } from '@treuva/domain/receipts/suggestReceipt';
import { getCompany } from '../company/queries';
import { runInTransaction, type CompanyContext } from '../context';
import { readFileBytes } from '../files/storedFiles';
import { enqueueJob, type Job } from '../jobs/job';
import { readDocument } from '../ocr/readDocument';
import { findAndLockDocument, selectDocuments, selectHeaders, updateDocumentRow } from './queries';
import { updateIndex } from './search/searchIndex';

/** Followed by the company's id. Each company has one reading in progress at most. */
const QUEUE_NAME_PREFIX = 'reading:';

const MAX_TEXT_LENGTH = 500_000;

/** A PDF's text layer can hold NUL and unpaired surrogates, which PostgreSQL rejects. */
function toStorableText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\0\p{Cs}]/gu, '');
}

function listActiveContacts({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('contacts')
    .select(['id', 'name', 'uid', 'iban'])
    .where('companyId', '=', companyId)
    .where('archived', '=', false)
    .execute();
}

async function extractContent(context: CompanyContext, file: { fileId: string; mimeType: string }) {
  const bytes = await readFileBytes(context, file.fileId);
  const reading = await readDocument(context.services.ocr, { bytes, mimeType: file.mimeType });
  const text = toStorableText(reading.text);
  const alternativeText = toStorableText(reading.alternativeText);
  const suggestion = suggestReceipt(
    { ...reading, text, alternativeText },
    { today: context.today, company: await getCompany(context) },
  );
  const suggestedContactId = matchSupplier(suggestion, await listActiveContacts(context));
  return { ocrText: text, alternativeText, suggestion, suggestedContactId };
}

/** No lock is held during recognition, so the document can be renamed or deleted meanwhile. */
async function readPendingDocument(context: CompanyContext, documentId: string): Promise<void> {
  const document = await selectHeaders(selectDocuments(context))
    .where('documents.id', '=', documentId)
    .executeTakeFirst();
  if (document?.ocrStatus !== 'pending') return;

  const content = await extractContent(context, document);
  await runInTransaction(context, async transaction => {
    const previous = await findAndLockDocument(transaction, documentId);
    if (!previous) return;
    await updateDocumentRow(transaction, documentId)
      .set({ ...content, ocrStatus: 'done', ocrError: null })
      .execute();
    await updateIndex(transaction, previous, { ...previous, ...content });
  });
}

async function storeFailure(context: CompanyContext, documentId: string, error: ApiError) {
  await updateDocumentRow(context, documentId)
    .set({ ocrStatus: 'failed', ocrError: error.toBody() })
    .where('ocrStatus', '=', 'pending')
    .execute();
}

/** A failure that the file causes is final. `reading_failed`, such as a crash, is retried. */
export const readDocumentJob: Job<{ companyId: string; documentId: string }> = {
  name: 'read_document',
  lane: 'ocr',
  maxAttempts: 3,
  async run(jobContext, { companyId, documentId }) {
    const context = { ...jobContext, companyId };
    try {
      await readPendingDocument(context, documentId);
    } catch (error) {
      const failure = error instanceof ApiError ? error : new ApiError('reading_failed');
      const isCausedByFile = failure.code !== 'reading_failed';
      if (isCausedByFile || context.isLastAttempt) await storeFailure(context, documentId, failure);
      if (!isCausedByFile) throw failure.cause ?? error;
    }
  },
  recordFailure: (context, { companyId, documentId }) =>
    storeFailure({ ...context, companyId }, documentId, new ApiError('reading_failed')),
};

export function enqueueReading({ db, companyId }: CompanyContext, documentId: string) {
  const queueName = QUEUE_NAME_PREFIX + companyId;
  return enqueueJob(db, readDocumentJob, { companyId, documentId }, { queueName });
}
