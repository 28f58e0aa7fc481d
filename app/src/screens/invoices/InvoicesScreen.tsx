import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function InvoicesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Invoices')}>{null}</Screen>;
}
