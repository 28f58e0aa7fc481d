import type { DateRange } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useLockPeriodMutation } from '../../services/books';
import { Button, Notice, showSuccessToast } from '../common';

/** For a filed period that is open again and whose figures are unchanged. */
export function ReopenedNotice({ period }: { period: DateRange }) {
  const { t } = useTranslation();
  const [lockPeriod] = useLockPeriodMutation();

  async function lockAgain() {
    const { error } = await lockPeriod({ lockDate: period.to });
    if (!error) showSuccessToast(t('books.lock.locked'));
  }

  return (
    <>
      <Notice message={t('vat.reopen.notice')} />
      <Button
        label={t('vat.reopen.lockAgain')}
        variant="secondary"
        requiresServer
        onPress={lockAgain}
      />
    </>
  );
}
