import type { Feature } from '../features';
import { deleteExpiredRowsJob } from './expiredRows';
import { removeOrphanedBytesJob } from './orphanedBytes';
import { deleteUnusedFilesJob } from './unusedFiles';

export const maintenanceFeature: Feature = {
  routes: [],
  jobs: [deleteExpiredRowsJob, deleteUnusedFilesJob, removeOrphanedBytesJob],
};
