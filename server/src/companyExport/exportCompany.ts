import { finished } from 'node:stream/promises';
import { ApiError } from '@treuva/domain/errors/apiError';
import { recordActivity } from '../activity/recordActivity';
import { getCompany } from '../company/queries';
import {
  runInSnapshot,
  runInTransaction,
  type CompanyContext,
  type MemberContext,
} from '../context';
import { tryAdvisoryLock } from '../db/advisoryLocks';
import type { FileResponse } from '../http/route';
import { generateFileEntries } from './fileEntries';
import { generateRecordEntries } from './recordEntries';
import { streamArchive } from './streamArchive';

/** Each export holds a connection until its download ends, so this is well below the pool's size. */
export const MAX_CONCURRENT_EXPORTS = 2;
const RETRY_AFTER_SECONDS = 60;

/** The locks are released with the transaction, however the export ends. */
async function acquireExportSlot({ db, companyId }: CompanyContext): Promise<void> {
  if (!(await tryAdvisoryLock(db, 'company_export', companyId)))
    throw new ApiError('export_running');
  for (let slot = 0; slot < MAX_CONCURRENT_EXPORTS; slot++) {
    if (await tryAdvisoryLock(db, 'company_export', `slot ${slot}`)) return;
  }
  throw new ApiError('too_many_requests', { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

async function* generateEntries(snapshot: MemberContext, context: MemberContext) {
  yield* generateRecordEntries(snapshot);
  yield* generateFileEntries(snapshot, context);
}

/** Resolves as soon as the download can start. The snapshot stays open while the body streams. */
export function exportCompany(context: MemberContext): Promise<FileResponse> {
  return new Promise((resolve, reject) => {
    runInSnapshot(context, async snapshot => {
      await acquireExportSlot(snapshot);
      await runInTransaction(context, write => recordActivity(write, { type: 'company_exported' }));
      const fileName = `${(await getCompany(snapshot)).legalName} ${context.today}.zip`;
      const body = streamArchive(generateEntries(snapshot, context), context.today);
      resolve({ fileName, mimeType: 'application/zip', body });
      await finished(body);
    }).catch(reject);
  });
}
