import workerpool from 'workerpool';

export const ocrTasks = {};

workerpool.worker(ocrTasks);
