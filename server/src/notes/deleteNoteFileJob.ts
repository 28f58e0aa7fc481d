import { runInTransaction } from '../context';
import { deleteFileIfUnused } from '../files/deleteFiles';
import type { FileReference } from '../files/storedFiles';
import type { Job } from '../jobs/job';

/** Notes are only deleted by a cascade, so a trigger on `notes` queues this job. */
export const deleteNoteFileJob: Job<FileReference> = {
  name: 'delete_note_file',
  lane: 'default',
  maxAttempts: 10,
  run: (context, { companyId, id }) =>
    runInTransaction({ ...context, companyId }, transaction => deleteFileIfUnused(transaction, id)),
};
