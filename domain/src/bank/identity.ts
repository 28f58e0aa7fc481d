import { groupBy } from '../groupBy';
import type { BankEntry, MessageType } from './statement';

/** An entry from an earlier import. */
export interface KnownEntry extends BankEntry {
  id: string;
  /** The message types that have reported it, starting with the one that `account` is from. */
  messageTypes: MessageType[];
}

type DetailField = 'reference' | 'bankReference' | 'counterparty';

function listDetailValues(entry: BankEntry, field: DetailField): string[] {
  return entry.details.flatMap(detail => detail[field] ?? []).sort();
}

function getEntryKey(entry: BankEntry): string {
  const { bankReference, bookingDate, direction, currency, amount } = entry;
  return [bankReference, bookingDate, direction, currency, amount].join('|');
}

export function getDetailedKey(entry: BankEntry): string {
  const details = entry.details.map(({ amount, reference, bankReference, counterparty }) =>
    [amount, reference, bankReference, counterparty].join('|'),
  );
  return [getEntryKey(entry), ...details.sort()].join('\n');
}

/** Returns null if either entry leaves `field` empty, which says nothing about their identity. */
function compareDetails(first: BankEntry, second: BankEntry, field: DetailField): boolean | null {
  const firstValues = new Set(listDetailValues(first, field));
  const secondValues = listDetailValues(second, field);
  if (firstValues.size === 0 || secondValues.length === 0) return null;
  return secondValues.some(value => firstValues.has(value));
}

function hasCompatibleDetails(entry: BankEntry, known: BankEntry): boolean {
  if (compareDetails(entry, known, 'bankReference') === false) return false;
  // Banks spell one name differently from file to file, so it counts only without any reference.
  return (
    compareDetails(entry, known, 'reference') ??
    (entry.bankReference !== null || compareDetails(entry, known, 'counterparty') !== false)
  );
}

/** A camt.054 can name the account differently from its camt.053, such as by the QR-IBAN. */
function isSameAccount(entry: BankEntry, known: KnownEntry, messageType: MessageType): boolean {
  if (entry.account === known.account) return true;
  return entry.bankReference !== null && known.messageTypes[0] !== messageType;
}

/**
 * Pairs each of a file's `entries` with the known entry that reports the same money. A known entry
 * is paired once, so identical entries within a file stay separate.
 */
export function pairKnownEntries(
  entries: readonly BankEntry[],
  knownEntries: readonly KnownEntry[],
  messageType: MessageType,
): Map<BankEntry, KnownEntry> {
  const pairs = new Map<BankEntry, KnownEntry>();
  const unpairedEntries = new Set(knownEntries);
  // Exact repeats pair first, so that an entry without details cannot take their counterpart.
  for (const getKey of [getDetailedKey, getEntryKey]) {
    const candidatesByKey = groupBy([...unpairedEntries], getKey);
    for (const entry of entries.filter(candidate => !pairs.has(candidate))) {
      const counterpart = candidatesByKey
        .get(getKey(entry))
        ?.find(
          known =>
            unpairedEntries.has(known) &&
            isSameAccount(entry, known, messageType) &&
            hasCompatibleDetails(entry, known),
        );
      if (!counterpart) continue;
      pairs.set(entry, counterpart);
      unpairedEntries.delete(counterpart);
    }
  }
  return pairs;
}

/** True if `entry` has more payments than `known`, or else more references, or else more names. */
export function hasMoreDetails(entry: BankEntry, known: BankEntry): boolean {
  const countAdded = (field: DetailField) =>
    listDetailValues(entry, field).length - listDetailValues(known, field).length;
  const addedPaymentCount = entry.details.length - known.details.length;
  return (addedPaymentCount || countAdded('reference') || countAdded('counterparty')) > 0;
}
