import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { usePrompt } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  /** Says what will happen. */
  message: string;
  /** Names the action, such as "Delete draft". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text color="secondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}

/** Returns a function that opens a confirmation sheet and resolves to the user's answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showPrompt = usePrompt();
  return confirmation =>
    showPrompt<boolean>(onAnswer => <ConfirmSheet {...confirmation} onAnswer={onAnswer} />);
}
