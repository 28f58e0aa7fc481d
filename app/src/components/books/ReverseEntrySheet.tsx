import type { CalendarDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useReverseManualEntryMutation } from '../../services/books';
import { showSuccessToast } from '../common';
import { ReasonSheet } from '../form';

interface ReverseEntrySheetProps {
  entryId: string;
  correctionDate: CalendarDate;
  onClose: () => void;
}

export function ReverseEntrySheet({ entryId, correctionDate, onClose }: ReverseEntrySheetProps) {
  const { t } = useTranslation();
  const [reverseManualEntry] = useReverseManualEntryMutation();

  async function saveReversal(reason: string) {
    await reverseManualEntry({ id: entryId, reason }).unwrap();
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
