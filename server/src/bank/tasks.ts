import { readCamtFile } from './camt/readCamtFile';

export const bankTasks = { readCamtFile };
