import { array, object } from 'yup';
import type { FieldErrorCode } from '../errors/fieldErrors';
import { createChoiceSchema, languageSchema } from '../schemas/primitives';
import { declareJson, type Endpoints } from './endpoint';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 500;

/** What a column can hold. `secondName` is a person's first name or the rest of a company's name. */
export const IMPORT_FIELDS = [
  'name',
  'company',
  'firstName',
  'lastName',
  'email',
  'phone',
  'street',
  'buildingNumber',
  'addressSupplement',
  'zip',
  'city',
  'country',
  'uid',
  'iban',
  'kind',
  'type',
  'language',
  'paymentTermDays',
  'secondName',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** One entry per column, in the file's order. Null leaves the column out. */
export type ColumnMapping = (ImportField | null)[];

export const DUPLICATE_POLICIES = ['skip', 'merge'] as const;
export type DuplicatePolicy = (typeof DUPLICATE_POLICIES)[number];

export type ImportFormat = 'csv' | 'xlsx' | 'vcard';

export interface ImportColumn {
  /** Empty if the file has none. For a vCard it is an ImportField. */
  heading: string;
  /** The column's first value. Empty if the whole column is. */
  example: string;
}

export interface InvalidValue {
  field: ImportField;
  code: FieldErrorCode;
  value: string;
}

type ImportProblemReason =
  'duplicate_email' | 'duplicate_uid' | 'missing_name' | 'invalid_value' | 'malformed_row';

export interface ImportRow {
  /** The 1-based row as a spreadsheet shows it, or the number of the card in a vCard file. */
  row: number;
  name: string;
  email: string | null;
  addressLines: string[];
  /** Why the row creates no contact. Null if it creates one. */
  reason: ImportProblemReason | null;
  duplicate: boolean;
  /** The contact that the row duplicates. Its `row` is null unless it comes from the same file. */
  duplicateOf: { name: string; row: number | null } | null;
  /** A similar name among the contacts or earlier rows. It is only a hint. */
  similarName: string | null;
  /** The values that fail the row if `reason` is `invalid_value`, otherwise the ones left out. */
  invalidValues: InvalidValue[];
}

export interface ImportPreview {
  format: ImportFormat;
  columns: ImportColumn[];
  mapping: ColumnMapping;
  rows: ImportRow[];
}

/** `imported`, `skipped` and `failed` add up to the number of rows. */
export interface ImportSummary {
  imported: number;
  /** The part of `imported` that was merged into another contact. */
  merged: number;
  skipped: number;
  failed: number;
  /** The skipped and failed rows. */
  problems: ImportRow[];
  /** The imported rows of which a value was left out. */
  warnings: ImportRow[];
}

const previewSchema = object({
  mapping: array(createChoiceSchema(IMPORT_FIELDS).nullable().defined())
    .json()
    .max(MAX_IMPORT_COLUMNS, 'too_many'),
});

export const contactImportEndpoints = {
  previewContactImport: {
    method: 'POST',
    path: '/contacts/import/preview',
    access: 'contacts.write',
    summary: 'Read a CSV, vCard or XLSX file and report what importing it would do.',
    input: previewSchema,
    upload: { maxMegabytes: MAX_IMPORT_MEGABYTES },
    output: declareJson<ImportPreview>(),
  },
  importContacts: {
    method: 'POST',
    path: '/contacts/import',
    access: 'contacts.write',
    summary: 'Import a CSV, vCard or XLSX file. `language` applies to rows that state none.',
    input: previewSchema.shape({
      onDuplicate: createChoiceSchema(DUPLICATE_POLICIES),
      language: languageSchema,
    }),
    upload: { maxMegabytes: MAX_IMPORT_MEGABYTES },
    output: declareJson<ImportSummary>(),
  },
} satisfies Endpoints;
