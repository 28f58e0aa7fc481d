import { getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { MAX_RESIDENT_BYTES } from './limits';
import { enforceMemoryLimit } from './memoryLimit';
import { readPage } from './readPage';

/** Under contention the API gets three times the CPU share, and a page still meets its timeout. */
const NICENESS = 5;

export const ocrTasks = { readPage };

// An unprivileged process cannot go below the niceness that it inherited.
setPriority(Math.max(getPriority(), NICENESS));
sharp.concurrency(1);
sharp.cache(false);
enforceMemoryLimit(MAX_RESIDENT_BYTES);

workerpool.worker(ocrTasks);
