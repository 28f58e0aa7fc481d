import { addDays, type DateRange } from '@treuva/domain/dates';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useReopenPeriodMutation } from '../../services/books';
import { LinkRow, showSuccessToast } from '../common';
import { ReasonSheet } from '../form';

/** Starts the correction of a filed return by reopening the books from the period's first day. */
export function CorrectionRow({ period: { from } }: { period: DateRange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [reopenPeriod] = useReopenPeriodMutation();

  async function submitReopening(reason: string) {
    await reopenPeriod({ lockDate: addDays(from, -1), reason }).unwrap();
    sheet.close();
    showSuccessToast(t('books.reopen.reopened'));
  }

  return (
    <>
      <LinkRow
        label={t('vat.reopen.action')}
        description={t('vat.reopen.description')}
        icon={LockOpen}
        requiresServer
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ReasonSheet
          title={t('vat.reopen.action')}
          message={t('vat.reopen.message', { from })}
          submitLabel={t('books.reopen.submit')}
          onSubmit={submitReopening}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
