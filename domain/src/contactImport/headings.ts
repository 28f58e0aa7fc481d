import type { ColumnMapping, ImportField } from '../contract/contactImport';
import { splitWords, toLookupKey } from './dictionary';
import { findField, findQualifier, findType } from './vocabulary';

export interface ParsedHeading {
  field: ImportField | null;
  /** The columns of one address share a rank. Of several values, the lowest rank is imported. */
  rank: number;
}

export const ADDRESS_FIELDS: ColumnMapping = [
  'street',
  'buildingNumber',
  'addressSupplement',
  'zip',
  'city',
  'country',
];
const REPEATABLE_FIELDS: ColumnMapping = [...ADDRESS_FIELDS, 'email', 'phone'];
const RANK_BY_QUALIFIER = { main: 0, business: 1, home: 2, other: 3 };

/** Google numbers its addresses, as in "Address 2 - City". */
const NUMBERED_ADDRESS_PATTERN = /^address (\d+) (.+)$/;

/** These headings mean the whole name unless the file has a column for only its other half. */
const PARTIAL_NAME_HEADINGS = [
  { keys: ['name', 'nom'], field: 'lastName', otherHalf: 'firstName' },
  { keys: ['name', 'nome'], field: 'firstName', otherHalf: 'lastName' },
] as const;

function findFieldAmong(fields: ColumnMapping, phrase: string): ImportField | null {
  const field = findField(phrase) ?? null;
  return fields.includes(field) ? field : null;
}

export function parseHeading(heading: string): ParsedHeading {
  const exactField = findField(heading);
  if (exactField) return { field: exactField, rank: 0 };

  // Outlook writes "Weiteres/e Land/Region".
  const words = splitWords(heading.replace(/\/e /i, ' '));
  const [, addressNumber, addressPart] = NUMBERED_ADDRESS_PATTERN.exec(words.join(' ')) ?? [];
  if (addressPart) {
    return { field: findFieldAmong(ADDRESS_FIELDS, addressPart), rank: Number(addressNumber) };
  }
  const qualifier = words.map(findQualifier).find(Boolean) ?? 'main';
  const stem = words.filter(word => !findQualifier(word) && !/\d/.test(word)).join(' ');
  return { field: findFieldAmong(REPEATABLE_FIELDS, stem), rank: RANK_BY_QUALIFIER[qualifier] };
}

/** Maps each heading, and settles the ambiguous ones by the other columns. */
export function proposeMapping(headings: string[]): ColumnMapping {
  const columns = headings.map(heading => ({
    key: toLookupKey(heading),
    ...parseHeading(heading),
  }));
  const hasField = (field: ImportField) => columns.some(column => column.field === field);
  const hasNameColumn =
    hasField('company') || columns.some(({ key }) => /^(name|nome?)1?$/.test(key));
  const zipRanks = columns.filter(({ field }) => field === 'zip').map(({ rank }) => rank);

  return columns.map(({ key, field, rank }, index) => {
    // Outlook's German file has a bare "Ort" that belongs to none of its addresses.
    if (field === 'city' && zipRanks.length > 0 && !zipRanks.includes(rank)) return null;
    // Beside a name column, "Kunde" or "Supplier" holds a number or a flag.
    if (hasNameColumn && findType(key)) return null;
    // "Nr." is a customer number unless it follows the street.
    if (field === 'buildingNumber' && /^(n|nr|no|nummer|numero)$/.test(key)) {
      return columns[index - 1]?.field === 'street' ? field : null;
    }
    const partialName = PARTIAL_NAME_HEADINGS.find(
      rule =>
        rule.keys.some(ruleKey => ruleKey === key) &&
        hasField(rule.otherHalf) &&
        !hasField(rule.field),
    );
    return partialName?.field ?? field;
  });
}
