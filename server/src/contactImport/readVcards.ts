import { normalizeCell, type Table } from '@treuva/domain/contactImport/table';
import type { ImportField } from '@treuva/domain/contract/contactImport';
import { parseCards, type VcardProperty } from './vcardProperties';

/** Of several values, takes the preferred one, then the one for work, then the first. */
function selectComponents(properties: VcardProperty[], name: string): string[] {
  const candidates = properties.filter(
    property => property.name === name && !/\b(FAX|PAGER)\b/i.test(property.parameters),
  );
  const selected =
    candidates.find(({ parameters }) => /\bPREF\b(?!=[2-9])/i.test(parameters)) ??
    candidates.find(({ parameters }) => /\bWORK\b/i.test(parameters)) ??
    candidates[0];
  return selected?.components ?? [];
}

function readFields(properties: VcardProperty[]) {
  const getValue = (name: string) => selectComponents(properties, name).join(';');
  const [lastName, firstName] = selectComponents(properties, 'n');
  const [company] = selectComponents(properties, 'org');
  const [postBox, extension, street, city, , zip, country] = selectComponents(properties, 'adr');
  return {
    // FN also holds titles and middle names.
    name: firstName && lastName ? '' : getValue('fn'),
    company,
    firstName,
    lastName,
    email: getValue('email'),
    phone: getValue('tel').replace(/^tel:([^;]*).*/i, '$1'),
    street: street || extension,
    addressSupplement: [street && extension, postBox].join('\n'),
    zip,
    city,
    country,
    kind: getValue('kind') || getValue('x-abshowas'),
    language: getValue('lang'),
  } satisfies Partial<Record<ImportField, string>>;
}

/** Returns one row per card, with import fields as headings. `text` must have LF line ends. */
export function readVcards(text: string): Table {
  return {
    headings: Object.keys(readFields([])),
    rows: parseCards(text).map(({ properties, isComplete }, index) => ({
      rowNumber: index + 1,
      cells: Object.values(readFields(properties)).map((value = '') => normalizeCell(value)),
      isMalformed: !isComplete,
    })),
  };
}
