import { useTranslation } from 'react-i18next';
import { Button, QueryFallback, Section } from '../common';
import { EntryCard } from './EntryCard';
import { useJournalEntries } from './useJournalEntries';

interface PostingsSectionProps {
  filter: { invoiceId: string } | { sourceId: string } | { correctsEntryId: string };
  title?: string;
}

/** The journal entries of one record, newest first. It is hidden while there are none. */
export function PostingsSection({ filter, title }: PostingsSectionProps) {
  const { t } = useTranslation();
  const query = useJournalEntries(filter);
  const entries = query.currentData?.pages.flatMap(page => page.items);
  if (entries?.length === 0) return null;
  return (
    <Section title={title ?? t('books.postings')}>
      {entries?.map(entry => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {!entries && <QueryFallback query={query} skeletonCardCount={1} />}
      {query.hasNextPage && (
        <Button label={t('common.loadMore')} variant="link" onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
