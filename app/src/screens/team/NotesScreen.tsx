import type { Note } from '@treuva/domain/contract/notes';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  OfflineHint,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { NoteCard } from '../../components/notes/NoteCard';
import { NoteSheet } from '../../components/notes/NoteSheet';
import { ReplySheet } from '../../components/notes/ReplySheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useListNotesInfiniteQuery } from '../../services/notes';
import { useAppSelector } from '../../store/hooks';
import { selectScope } from '../../store/slices/session';

const TABS = ['open', 'answered', 'company'] as const;

export function NotesScreen() {
  const { t } = useTranslation();
  const scope = useAppSelector(selectScope);
  const canWrite = usePermission('notes.write');
  const noteSheet = useDisclosure();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const [questionToReply, setQuestionToReply] = useState<Note | null>(null);
  const query = useListNotesInfiniteQuery(
    tab === 'company' ? { targetType: tab } : { status: tab },
  );

  const tabs = (
    <SegmentedControl
      label={t('notes.title')}
      options={TABS.map(value => ({ value, label: t(`notes.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  const footer = (
    <>
      <OfflineHint message={t('notes.offline')} />
      <Button label={t('notes.add')} icon={Plus} requiresServer onPress={noteSheet.open} />
    </>
  );
  return (
    <Screen title={t('notes.title')} layout="list" toolbar={tabs} footer={canWrite && footer}>
      <PagedList
        query={query}
        renderItem={note => <NoteCard note={note} showsTarget onReply={setQuestionToReply} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t(`notes.empty.${tab}.title`)}
            message={t(`notes.empty.${tab}.message`)}
          />
        }
      />
      {noteSheet.isOpen && scope && (
        <NoteSheet
          target={{ type: 'company', id: scope.companyId }}
          onSaved={note => setTab(note.isQuestion ? 'open' : 'company')}
          onClose={noteSheet.close}
        />
      )}
      {questionToReply && (
        <ReplySheet question={questionToReply} onClose={() => setQuestionToReply(null)} />
      )}
    </Screen>
  );
}
