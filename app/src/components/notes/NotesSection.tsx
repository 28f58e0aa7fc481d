import type { Note, NoteTarget } from '@treuva/domain/contract/notes';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useListNotesInfiniteQuery } from '../../services/notes';
import { Button, Card, OfflineHint, QueryFallback, Section, Text } from '../common';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';
import { ReplySheet } from './ReplySheet';

/** The notes and questions on one record, for the end of its detail screen. */
export function NotesSection({ target }: { target: NoteTarget }) {
  const { t } = useTranslation();
  const canWrite = usePermission('notes.write');
  const noteSheet = useDisclosure();
  const [questionToReply, setQuestionToReply] = useState<Note | null>(null);
  const query = useListNotesInfiniteQuery({ targetType: target.type, targetId: target.id });
  const notes = query.currentData?.pages.flatMap(page => page.items);

  const addButton = (
    <Button
      label={t('notes.add')}
      icon={Plus}
      variant="link"
      isCompact
      requiresServer
      onPress={noteSheet.open}
    />
  );
  return (
    <Section title={t('notes.title')} action={canWrite && addButton}>
      {canWrite && <OfflineHint message={t('notes.offline')} />}
      {!notes && <QueryFallback query={query} skeletonCardCount={1} />}
      {notes?.length === 0 && (
        <Card>
          <Text color="secondary">{t('notes.noneOnRecord')}</Text>
        </Card>
      )}
      {notes?.map(note => (
        <NoteCard key={note.id} note={note} onReply={setQuestionToReply} />
      ))}
      {query.hasNextPage && (
        <Button label={t('common.loadMore')} variant="link" onPress={query.fetchNextPage} />
      )}
      {noteSheet.isOpen && <NoteSheet target={target} onClose={noteSheet.close} />}
      {questionToReply && (
        <ReplySheet question={questionToReply} onClose={() => setQuestionToReply(null)} />
      )}
    </Section>
  );
}
