import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MenuAction } from '../common';

/** Returns a function that disables a menu action while offline, and says why. */
export function useServerAction(): (action: MenuAction) => MenuAction {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return action =>
    isOnline ? action : { ...action, disabled: true, description: t('common.offline.action') };
}
