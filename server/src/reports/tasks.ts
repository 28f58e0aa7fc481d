import { writeTablePdf } from './writePdf';
import { writeTableXlsx } from './writeXlsx';

export const reportTasks = { writeTablePdf, writeTableXlsx };
