import type { Contact, ContactValues } from '../contract/contacts';

/** An existing contact or a new row, with the rows that duplicate it. */
export interface ContactGroup {
  contact: ContactValues;
  /** Null for an existing contact. */
  rowNumber: number | null;
  duplicates: ContactValues[];
}

const IDENTIFIER_FIELDS = ['email', 'uid'] as const;

/** Groups contacts that share a normalized e-mail address or UID. */
export function createDuplicateIndex(existingContacts: Contact[]) {
  // One map serves both fields, because no e-mail address equals a UID.
  const groupByIdentifier = new Map<string | null, ContactGroup>();

  function claimIdentifiers(contact: ContactValues, group: ContactGroup): void {
    for (const field of IDENTIFIER_FIELDS) {
      const identifier = contact[field];
      if (identifier && !groupByIdentifier.has(identifier))
        groupByIdentifier.set(identifier, group);
    }
  }

  /** Drops an identifier of another group, so that merging cannot create a duplicate. */
  function addDuplicate(contact: ContactValues, group: ContactGroup): void {
    claimIdentifiers(contact, group);
    const keepIfOwned = (identifier: string | null) =>
      groupByIdentifier.get(identifier) === group ? identifier : null;
    group.duplicates.push({
      ...contact,
      email: keepIfOwned(contact.email),
      uid: keepIfOwned(contact.uid),
    });
  }

  const existingGroups: (ContactGroup & { contact: Contact })[] = existingContacts.map(contact => ({
    contact,
    rowNumber: null,
    duplicates: [],
  }));
  const newGroups: ContactGroup[] = [];
  for (const group of existingGroups) claimIdentifiers(group.contact, group);

  /** Returns the group that the row duplicates and the shared field, or null for a new contact. */
  function addRow(contact: ContactValues, rowNumber: number) {
    for (const field of IDENTIFIER_FIELDS) {
      const group = groupByIdentifier.get(contact[field]);
      if (!group) continue;
      addDuplicate(contact, group);
      return { group, field };
    }
    const group = { contact, rowNumber, duplicates: [] };
    claimIdentifiers(contact, group);
    newGroups.push(group);
    return null;
  }

  return { existingGroups, newGroups, addRow };
}
