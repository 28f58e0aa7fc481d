import sharp from 'sharp';
import workerpool from 'workerpool';
import { lowerProcessPriority } from '../lifecycle/workerProcess';
import { MAX_RESIDENT_BYTES } from './limits';
import { enforceMemoryLimit } from './memoryLimit';
import { readPage } from './readPage';

export const ocrTasks = { readPage };

lowerProcessPriority();
sharp.concurrency(1);
sharp.cache(false);
enforceMemoryLimit(MAX_RESIDENT_BYTES);

workerpool.worker(ocrTasks);
