import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.More')}>{null}</Screen>;
}
