import type { JournalEntry } from '@treuva/domain/contract/books';
import { useTranslation } from 'react-i18next';
import { useReverseManualEntryMutation } from '../../services/books';
import { showSuccessToast } from '../common';
import { ReasonSheet } from '../form';
import { useCorrectionDate } from './useCorrectionDate';

export function ReverseEntrySheet({
  entry,
  onClose,
}: {
  entry: JournalEntry;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [reverseManualEntry] = useReverseManualEntryMutation();
  const correctionDate = useCorrectionDate(entry);

  async function saveReversal(reason: string) {
    await reverseManualEntry({ id: entry.id, reason }).unwrap();
    showSuccessToast(t('books.correction.reversed'));
    onClose();
  }

  return (
    <ReasonSheet
      title={t('books.correction.reverse')}
      message={t('books.correction.reverseMessage', { date: correctionDate })}
      submitLabel={t('books.correction.postReversal')}
      onSubmit={saveReversal}
      onClose={onClose}
    />
  );
}
