import type { JournalListRow } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { useMemo } from 'react';
import { useListJournalInfiniteQuery } from '../../services/books';
import type { ListQueryResult } from '../common';

export interface EntryRows {
  id: string;
  /** In posting order. */
  rows: [JournalListRow, ...JournalListRow[]];
}

/** Merges all pages into one, because a page can end in the middle of an entry. */
function groupRowsByEntry({ pages }: { pages: Page<JournalListRow>[] }) {
  const entries: EntryRows[] = [];
  for (const row of pages.flatMap(page => page.items)) {
    const lastEntry = entries.at(-1);
    if (lastEntry?.id === row.entryId) lastEntry.rows.unshift(row);
    else entries.push({ id: row.entryId, rows: [row] });
  }
  return { pages: [{ items: entries, nextCursor: null }] };
}

export function useJournalEntries(filter: Input<'listJournal'>): ListQueryResult<EntryRows> {
  const query = useListJournalInfiniteQuery(filter);
  const data = useMemo(() => query.data && groupRowsByEntry(query.data), [query.data]);
  return { ...query, data, currentData: query.currentData && data };
}
