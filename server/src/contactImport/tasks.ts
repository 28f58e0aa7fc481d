import { proposeMapping } from '@treuva/domain/contactImport/headings';
import { parseRows } from '@treuva/domain/contactImport/parseRows';
import { planImport, previewRows } from '@treuva/domain/contactImport/planImport';
import { describeColumns } from '@treuva/domain/contactImport/table';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import { findCountry } from './countries';
import { readContactFile } from './readContactFile';

interface ParseRequest extends Pick<Input<'importContacts'>, 'mapping' | 'language'> {
  bytes: Uint8Array;
}

async function parseContactFile({ bytes, language, ...request }: ParseRequest) {
  const { format, table } = await readContactFile(Buffer.from(bytes));
  if (table.rows.length === 0) throw new ApiError('import_has_no_rows');
  const mapping = request.mapping ?? proposeMapping(table.headings);
  if (mapping.length !== table.headings.length) throw createValidationError({ mapping: 'invalid' });
  const parsedRows = parseRows({ table, mapping, language, findCountry });
  return { format, columns: describeColumns(table), mapping, parsedRows };
}

export const contactImportTasks = {
  parseContactFile,
  previewContactRows: previewRows,
  planContactImport: planImport,
};
