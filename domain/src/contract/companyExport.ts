import { emptyInputSchema } from '../schemas/primitives';
import { FILE_OUTPUT, type Endpoints } from './endpoint';

const EXPORT_TIMEOUT_MS = 3_600_000;

export const companyExportEndpoints = {
  exportCompany: {
    method: 'GET',
    path: '/exports/company',
    access: 'company.export',
    summary: 'Download all records and files of the company as one ZIP archive.',
    input: emptyInputSchema,
    output: FILE_OUTPUT,
    timeoutMs: EXPORT_TIMEOUT_MS,
  },
} satisfies Endpoints;
