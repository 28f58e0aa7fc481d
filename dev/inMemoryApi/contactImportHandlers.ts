import { proposeMapping } from '@treuva/domain/contactImport/headings';
import { parseRows } from '@treuva/domain/contactImport/parseRows';
import { planImport, previewRows } from '@treuva/domain/contactImport/planImport';
import { describeColumns } from '@treuva/domain/contactImport/table';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { LocalFile } from '../../app/src/device/device';
import { findCountry } from '../../server/src/contactImport/countries';
import { readCsv } from '../../server/src/contactImport/readCsv';
import { insertContact } from './contactHandlers';
import { upsertRecord, type Handlers } from './records';

/** There is no file system, so `file.uri` must be a percent-encoded `data:text/csv,` URI. */
function parseFile({ language, ...input }: Input<'importContacts'>, file: LocalFile) {
  const table = readCsv(decodeURIComponent(file.uri.replace('data:text/csv,', '')));
  const mapping = input.mapping ?? proposeMapping(table.headings);
  const parsedRows = parseRows({ table, mapping, language, findCountry });
  return { columns: describeColumns(table), mapping, parsedRows };
}

export const contactImportHandlers: Handlers = {
  previewContactImport(context, input, file) {
    const { parsedRows, ...layout } = parseFile(input, file);
    const existingContacts = [...context.contacts.values()];
    const existingNames = existingContacts.map(({ name }) => name);
    const rows = previewRows({ parsedRows, existingContacts, existingNames });
    return { format: 'csv', ...layout, rows };
  },
  importContacts(context, input, file) {
    const plan = planImport({
      parsedRows: parseFile(input, file).parsedRows,
      existingContacts: [...context.contacts.values()],
      onDuplicate: input.onDuplicate,
    });
    for (const contact of plan.mergedContacts) upsertRecord(context.contacts, contact);
    for (const values of plan.newContacts) insertContact(context, values, file.name);
    return plan.summary;
  },
};
