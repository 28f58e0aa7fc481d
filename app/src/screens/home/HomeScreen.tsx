import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Home')}>{null}</Screen>;
}
