import { proposeMapping } from '@treuva/domain/contactImport/headings';
import { planImport, previewRows, type ImportPlan } from '@treuva/domain/contactImport/planImport';
import { describeColumns } from '@treuva/domain/contactImport/table';
import type { ImportPreview } from '@treuva/domain/contract/contactImport';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import { findCountry } from './countries';
import { readContactFile } from './readContactFile';

interface ImportRequest extends Input<'importContacts'> {
  bytes: Uint8Array;
  existingContacts: Contact[];
}

async function readSource({ bytes, existingContacts, language, ...request }: ImportRequest) {
  const { format, table } = await readContactFile(Buffer.from(bytes));
  if (table.rows.length === 0) throw new ApiError('import_has_no_rows');
  const mapping = request.mapping ?? proposeMapping(table.headings);
  if (mapping.length !== table.headings.length) throw createValidationError({ mapping: 'invalid' });
  return { format, table, mapping, existingContacts, language, findCountry };
}

async function previewContactFile(request: ImportRequest): Promise<ImportPreview> {
  const source = await readSource(request);
  const { format, table, mapping } = source;
  return { format, columns: describeColumns(table), mapping, rows: previewRows(source) };
}

async function planContactImport(request: ImportRequest): Promise<ImportPlan> {
  return planImport(await readSource(request), request.onDuplicate);
}

export const contactImportTasks = { previewContactFile, planContactImport };
