import type { DuplicatePolicy, ImportRow, ImportSummary } from '../contract/contactImport';
import type { Contact, ContactValues } from '../contract/contacts';
import { createDuplicateIndex, type ContactGroup } from './duplicates';
import { mergeContact } from './mergeContact';
import type { ParsedRow } from './parseRows';
import { findSimilarNames } from './similarNames';
import { summarizeImport } from './summary';

interface ImportCandidates {
  parsedRows: ParsedRow[];
  /** At least those that share an e-mail address or UID with a row. The first match wins. */
  existingContacts: Contact[];
}

interface ImportPlan {
  newContacts: ContactValues[];
  mergedContacts: Contact[];
  summary: ImportSummary;
}

function markDuplicates({ parsedRows, existingContacts }: ImportCandidates) {
  const index = createDuplicateIndex(existingContacts);
  const rows = parsedRows.map(({ row, contact }): ImportRow => {
    const match = contact && index.addRow(contact, row.row);
    if (!match) return row;
    const duplicateOf = { name: match.group.contact.name, row: match.group.rowNumber };
    return { ...row, reason: `duplicate_${match.field}`, duplicate: true, duplicateOf };
  });
  return { rows, index };
}

export function previewRows({
  existingNames,
  ...candidates
}: ImportCandidates & { existingNames: string[] }): ImportRow[] {
  const { rows } = markDuplicates(candidates);
  const newRows = rows.filter(({ reason }) => !reason);
  const newNames = newRows.map(({ name }) => name);
  const similarNames = findSimilarNames(existingNames, newNames);
  const similarNameByRow = new Map(newRows.map((row, index) => [row, similarNames[index]]));
  return rows.map(row => ({ ...row, similarName: similarNameByRow.get(row) ?? null }));
}

export function planImport({
  onDuplicate = 'skip',
  ...candidates
}: ImportCandidates & { onDuplicate?: DuplicatePolicy }): ImportPlan {
  const { rows, index } = markDuplicates(candidates);
  const summary = summarizeImport(rows, onDuplicate);
  if (onDuplicate === 'skip') {
    return {
      newContacts: index.newGroups.map(({ contact }) => contact),
      mergedContacts: [],
      summary,
    };
  }
  const mergeGroup = ({ contact, duplicates }: ContactGroup) =>
    duplicates.reduce(mergeContact, contact);
  const mergedContacts = index.existingGroups
    .filter(({ duplicates }) => duplicates.length > 0)
    .map(group => ({ ...group.contact, ...mergeGroup(group) }));
  return { newContacts: index.newGroups.map(mergeGroup), mergedContacts, summary };
}
