import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Text } from '../common';

/** Says why the adjacent button is disabled. */
export function OfflineHint() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      {t('common.offline.action')}
    </Text>
  );
}
