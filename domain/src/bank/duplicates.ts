import { countDaysBetween } from '../dates';
import { groupBy } from '../groupBy';
import { getDetailedKey, type KnownEntry } from './identity';
import type { BankEntry, EntryDetail, MessageType, Statement } from './statement';

/** Covers the gap between a booking date and a value date over a long weekend. */
export const DUPLICATE_WINDOW_DAYS = 5;

interface Payment {
  entry: BankEntry;
  detail: EntryDetail;
}

function getTotalKey({ bookingDate, direction, currency, amount }: BankEntry): string {
  return [bookingDate, direction, currency, amount].join('|');
}

/** Without a reference, only payments of the same day are compared. */
function getPaymentKey({ entry, detail }: Payment): string {
  const { direction, amount, reference } = detail;
  return [direction, entry.currency, amount, reference ?? entry.bookingDate].join('|');
}

function hasNoReference(entry: BankEntry): boolean {
  return entry.details.every(detail => detail.reference === null);
}

function getBankReference({ entry, detail }: Payment): string | null {
  return detail.bankReference ?? entry.bankReference;
}

/**
 * Returns a predicate for payments that one of `knownEntries` may already report under another
 * identity. Leave out the known entries that the file repeats: it lists those as separate money.
 */
export function createDuplicateDetector(
  knownEntries: readonly KnownEntry[],
  messageType: MessageType,
): (payment: Payment) => boolean {
  const isFromOtherMessageType = (known: KnownEntry) => !known.messageTypes.includes(messageType);
  const entriesByTotal = groupBy(knownEntries.filter(isFromOtherMessageType), getTotalKey);
  const paymentsByKey = groupBy(
    knownEntries.flatMap(entry => entry.details.map(detail => ({ entry, detail }))),
    getPaymentKey,
  );

  function hasSimilarTotal({ entry }: Payment): boolean {
    const candidates = entriesByTotal.get(getTotalKey(entry)) ?? [];
    return candidates.some(known => hasNoReference(known) || hasNoReference(entry));
  }

  function hasSimilarPayment(payment: Payment): boolean {
    const bankReference = getBankReference(payment);
    return (paymentsByKey.get(getPaymentKey(payment)) ?? []).some(known => {
      // Two bank references tell payments apart only within one message type.
      const knownReference = getBankReference(known);
      const hasOtherReference = bankReference && knownReference && bankReference !== knownReference;
      if (hasOtherReference && !isFromOtherMessageType(known.entry)) return false;
      const dayCount = countDaysBetween(known.entry.bookingDate, payment.entry.bookingDate);
      return Math.abs(dayCount) <= DUPLICATE_WINDOW_DAYS;
    });
  }

  return payment => hasSimilarPayment(payment) || hasSimilarTotal(payment);
}

/** Returns the entries that an earlier statement of the same file has under one bank reference. */
export function findOverlappingEntries(statements: readonly Statement[]): Set<BankEntry> {
  const earlierKeys = new Set<string>();
  const overlappingEntries = new Set<BankEntry>();
  for (const { entries } of statements) {
    for (const entry of entries) {
      if (entry.bankReference && earlierKeys.has(getDetailedKey(entry)))
        overlappingEntries.add(entry);
    }
    for (const entry of entries) earlierKeys.add(getDetailedKey(entry));
  }
  return overlappingEntries;
}
