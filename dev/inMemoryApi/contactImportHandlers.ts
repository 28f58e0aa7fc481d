import { proposeMapping } from '@treuva/domain/contactImport/headings';
import {
  planImport,
  previewRows,
  type ImportSource,
} from '@treuva/domain/contactImport/planImport';
import { describeColumns } from '@treuva/domain/contactImport/table';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { LocalFile } from '../../app/src/device/device';
import { findCountry } from '../../server/src/contactImport/countries';
import { readCsv } from '../../server/src/contactImport/readCsv';
import { insertContact } from './contactHandlers';
import { upsertRecord, type CompanyContext, type Handlers } from './records';

/** There is no file system, so `file.uri` must be a percent-encoded `data:text/csv,` URI. */
function readSource(
  { contacts }: CompanyContext,
  { mapping, language }: Input<'importContacts'>,
  file: LocalFile,
): ImportSource {
  const table = readCsv(decodeURIComponent(file.uri.replace('data:text/csv,', '')));
  return {
    table,
    mapping: mapping ?? proposeMapping(table.headings),
    existingContacts: [...contacts.values()],
    language,
    findCountry,
  };
}

export const contactImportHandlers: Handlers = {
  previewContactImport(context, input, file) {
    const source = readSource(context, input, file);
    return {
      format: 'csv',
      columns: describeColumns(source.table),
      mapping: source.mapping,
      rows: previewRows(source),
    };
  },
  importContacts(context, input, file) {
    const plan = planImport(readSource(context, input, file), input.onDuplicate);
    for (const contact of plan.mergedContacts) upsertRecord(context.contacts, contact);
    for (const values of plan.newContacts) insertContact(context, values, file.name);
    return plan.summary;
  },
};
