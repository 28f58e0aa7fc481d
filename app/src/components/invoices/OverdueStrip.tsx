import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Notice } from '../common';
import { useCanRemindToday } from '../reminders/useCanRemindToday';

export function OverdueStrip({ overdueCount }: { overdueCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRemind = useCanRemindToday();
  if (overdueCount === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t('invoices.overdueCount', { count: overdueCount })}
      action={
        canRemind && (
          <Button
            label={t('reminders.remind')}
            variant="destructive"
            isCompact
            onPress={() => navigation.navigate('RemindAll')}
          />
        )
      }
    />
  );
}
