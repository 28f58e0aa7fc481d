import type { Note } from '@treuva/domain/contract/notes';
import Check from 'lucide-react-native/icons/check';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useUpdateQuestionMutation } from '../../services/notes';
import { Button, Row } from '../common';

interface QuestionActionsProps {
  question: Note;
  onReply: (question: Note) => void;
}

export function QuestionActions({ question, onReply }: QuestionActionsProps) {
  const { t } = useTranslation();
  const [updateQuestion] = useUpdateQuestionMutation();
  const isOpen = question.answeredAt === null;
  return (
    <Row $justify="space-between" $gap={4} $wrap>
      {isOpen && (
        <Button
          label={t('notes.reply')}
          icon={Reply}
          isCompact
          requiresServer
          onPress={() => onReply(question)}
        />
      )}
      <Button
        label={isOpen ? t('notes.markAnswered') : t('notes.reopen')}
        icon={isOpen ? Check : undefined}
        variant="link"
        isCompact
        requiresServer
        onPress={() => updateQuestion({ id: question.id, isAnswered: isOpen })}
      />
    </Row>
  );
}
