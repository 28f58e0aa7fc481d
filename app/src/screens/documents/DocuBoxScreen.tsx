import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function DocuBoxScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.DocuBox')}>{null}</Screen>;
}
