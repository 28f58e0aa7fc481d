import type { CompanyContext } from '../../context';
import type { SequenceSearch } from './conditions';
import type { TermExpander } from './dictionary';
import { probeIndex } from './probeIndex';
import { scanWindow } from './scanWindow';

/** Scanning continues only at a hit rate that fills the page within this many windows. */
const MAX_WINDOW_COUNT = 4;

/**
 * Returns the sequences of the matching documents, newest first. The index returns every match in
 * no order, so for common words it is faster to scan the newest documents until the page is full.
 */
export async function findSequences(
  context: CompanyContext,
  search: SequenceSearch,
  expandTerm: TermExpander,
): Promise<number[]> {
  const hits: number[] = [];
  let remainder = search;
  for (;;) {
    const { sequences, lastSequence } = await scanWindow(context, remainder);
    hits.push(...sequences);
    if (hits.length === search.limit || lastSequence === null) return hits;

    remainder = { ...search, beforeSequence: lastSequence, limit: search.limit - hits.length };
    if (sequences.length < search.limit / MAX_WINDOW_COUNT) {
      return [...hits, ...(await probeIndex(context, remainder, expandTerm))];
    }
  }
}
