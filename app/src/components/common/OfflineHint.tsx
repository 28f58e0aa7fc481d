import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Text } from './Text';

/** Says why an adjacent button with `requiresServer` is disabled. Renders nothing online. */
export function OfflineHint({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      {message ?? t('common.offline.action')}
    </Text>
  );
}
