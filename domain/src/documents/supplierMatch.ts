import type { Contact } from '../contract/contacts';
import type { ReceiptValues } from '../receipts/suggestion';
import { splitWords } from '../search/tokenize';

type Candidate = Pick<Contact, 'id' | 'name' | 'uid' | 'iban'>;
type Supplier = Pick<ReceiptValues, 'supplier' | 'supplierUid' | 'iban'>;

export const LEGAL_FORM_WORDS = new Set([
  'ag',
  'gmbh',
  'sa',
  'sarl',
  'sagl',
  'ltd',
  'genossenschaft',
]);

/** Joined without spaces, because OCR drops them. */
function normalizeName(name: string): string {
  return splitWords(name)
    .filter(word => !LEGAL_FORM_WORDS.has(word))
    .join('');
}

/** Returns the id of the supplier's contact, by UID, then IBAN, then name. A tie is no match. */
export function matchSupplier(values: Supplier, contacts: Candidate[]): string | null {
  function findOnlyMatch(value: string | null, getValue: (contact: Candidate) => string | null) {
    const [match, ...otherMatches] = contacts.filter(
      contact => value && getValue(contact) === value,
    );
    return match && otherMatches.length === 0 ? match.id : null;
  }
  return (
    findOnlyMatch(values.supplierUid, contact => contact.uid) ??
    findOnlyMatch(values.iban, contact => contact.iban) ??
    findOnlyMatch(normalizeName(values.supplier ?? ''), contact => normalizeName(contact.name))
  );
}
