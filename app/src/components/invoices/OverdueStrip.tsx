import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Notice } from '../common';

export function OverdueStrip({ overdueCount }: { overdueCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRemind = usePermission('invoices.send');
  if (overdueCount === 0 || !canRemind) return null;
  return (
    <Notice
      tone="danger"
      message={t('invoices.overdueCount', { count: overdueCount })}
      action={
        <Button
          label={t('reminders.remind')}
          variant="destructive"
          isCompact
          onPress={() => navigation.navigate('RemindAll')}
        />
      }
    />
  );
}
