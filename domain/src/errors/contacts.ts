import type { ErrorDefinitions } from './definitions';

export const contactErrors = {
  contact_has_invoices: [409, 'The contact is used on an invoice. It can only be archived.'],
  contact_has_drafts: [409, 'The contact has draft invoices. Move or delete them first.'],
  contact_in_use: [409, 'The contact is used in {{recordType}}. It can only be archived.'],
  import_has_no_rows: [400, 'The file holds no contacts.'],
  import_quotes_unbalanced: [400, 'Row {{row}} has a misplaced or unclosed quotation mark.'],
  import_has_too_many_rows: [413, 'The file has more than {{maxRows}} rows.'],
  import_has_too_many_columns: [413, 'The file has more than {{maxColumns}} columns.'],
  import_workbook_too_large: [413, 'The workbook unpacks to more than {{maxMegabytes}} MB.'],
  import_format_unsupported: [415, 'The file is not a readable CSV, vCard or XLSX file.'],
} satisfies ErrorDefinitions;
