import type { JournalEntry } from '@treuva/domain/contract/books';
import { formatTimestamp } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { CorrectionActions } from '../../components/books/CorrectionActions';
import { EntryContent } from '../../components/books/EntryCard';
import { EntrySourceSection } from '../../components/books/EntrySourceSection';
import { PostingsSection } from '../../components/books/PostingsSection';
import { SimilarEntryButton } from '../../components/books/SimilarEntryButton';
import { VouchersSection } from '../../components/books/VouchersSection';
import { Card, Column, Divider, QueryView, Screen, Text } from '../../components/common';
import { NotesSection } from '../../components/notes/NotesSection';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/routes';
import { useGetJournalEntryQuery } from '../../services/books';

function EntryDetails({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const canCorrect = usePermission('postings.correct');
  const [firstRow] = entry.rows;
  return (
    <Column>
      <Card>
        <EntryContent rows={entry.rows} />
        <Divider />
        <Text variant="caption" color="secondary">
          {t('books.entry.postedBy', {
            name: entry.createdByName,
            time: formatTimestamp(firstRow.createdAt),
          })}
        </Text>
      </Card>
      <SimilarEntryButton entry={entry} />
      {canCorrect && <CorrectionActions entry={entry} />}
      <PostingsSection
        title={t('books.entry.corrections')}
        filter={{ correctsEntryId: entry.id }}
      />
      <EntrySourceSection row={firstRow} />
      <VouchersSection entry={entry} />
      <NotesSection target={{ type: 'posting', id: entry.id }} />
    </Column>
  );
}

export function JournalEntryScreen({ route }: ScreenProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const query = useGetJournalEntryQuery({ id: route.params.entryId });
  return (
    <Screen title={t('books.entry.title')}>
      <QueryView query={query}>{entry => <EntryDetails entry={entry} />}</QueryView>
    </Screen>
  );
}
