import type { DateRange } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useLockPeriodMutation } from '../../services/books';
import { Button, Notice } from '../common';

/** For a filed period that is open again and whose figures are unchanged. */
export function ReopenedNotice({ period }: { period: DateRange }) {
  const { t } = useTranslation();
  const [lockPeriod] = useLockPeriodMutation();
  return (
    <>
      <Notice message={t('vat.reopen.notice')} />
      <Button
        label={t('vat.reopen.lockAgain')}
        variant="secondary"
        requiresServer
        onPress={() => lockPeriod({ lockDate: period.to })}
      />
    </>
  );
}
