import type { Note } from '@treuva/domain/contract/notes';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePermission } from '../../hooks/usePermission';
import { Card, Chip, Row } from '../common';
import { NoteMessageView } from './NoteMessageView';
import { NoteTargetLink } from './NoteTargetLink';
import { QuestionActions } from './QuestionActions';

interface NoteCardProps {
  note: Note;
  showsTarget?: boolean;
  onReply: (question: Note) => void;
}

const ReplyFrame = styled.View`
  padding-left: 12px;
  border-left-width: 2px;
  border-left-color: ${({ theme }) => theme.colors.hairline};
`;

export function NoteCard({ note, showsTarget = false, onReply }: NoteCardProps) {
  const { t } = useTranslation();
  const canWrite = usePermission('notes.write');
  return (
    <Card>
      {note.isQuestion && (
        <Row>
          {note.answeredAt ? (
            <Chip label={t('notes.answered')} tone="good" icon={Check} />
          ) : (
            <Chip label={t('notes.openQuestion')} tone="attention" icon={Clock} />
          )}
        </Row>
      )}
      <NoteMessageView message={note} />
      {showsTarget && <NoteTargetLink note={note} />}
      {note.replies.map(reply => (
        <ReplyFrame key={reply.id}>
          <NoteMessageView message={reply} />
        </ReplyFrame>
      ))}
      {note.isQuestion && canWrite && <QuestionActions question={note} onReply={onReply} />}
    </Card>
  );
}
