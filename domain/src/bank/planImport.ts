import { createDuplicateDetector, findOverlappingEntries } from './duplicates';
import { hasMoreDetails, pairKnownEntries, type KnownEntry } from './identity';
import type { MessageType, Statement } from './statement';

export interface EntryPlan {
  /** `detailed` is a known entry to which the file adds details. */
  outcome: 'new' | 'detailed' | 'repeated';
  /** The entry as it is stored after the import. */
  entry: KnownEntry;
  /** The positions of the details that may repeat a payment of another entry. */
  duplicatePositions: Set<number>;
}

interface ImportSource {
  messageType: MessageType;
  statements: readonly Statement[];
  knownEntries: readonly KnownEntry[];
  createId: () => string;
}

export function planImport({
  messageType,
  statements,
  knownEntries,
  createId,
}: ImportSource): EntryPlan[] {
  const entries = statements.flatMap(statement => statement.entries);
  const overlappingEntries = findOverlappingEntries(statements);
  const pairs = pairKnownEntries(entries, knownEntries, messageType);
  const pairedEntries = new Set(pairs.values());
  const otherEntries = knownEntries.filter(known => !pairedEntries.has(known));
  const isPossibleDuplicate = createDuplicateDetector(otherEntries, messageType);

  return entries.map(entry => {
    const duplicatePositions = new Set(
      entry.details.flatMap((detail, position) =>
        overlappingEntries.has(entry) || isPossibleDuplicate({ entry, detail }) ? position : [],
      ),
    );
    const known = pairs.get(entry);
    if (!known) {
      const newEntry = { ...entry, id: createId(), messageTypes: [messageType] };
      return { outcome: 'new', entry: newEntry, duplicatePositions };
    }
    const isDetailed = hasMoreDetails(entry, known);
    const mergedEntry = {
      ...known,
      messageTypes: [...new Set([...known.messageTypes, messageType])],
      details: isDetailed ? entry.details : known.details,
      isReversal: known.isReversal || entry.isReversal,
    };
    return {
      outcome: isDetailed ? 'detailed' : 'repeated',
      entry: mergedEntry,
      duplicatePositions,
    };
  });
}
