import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MenuAction } from '../common';

/** Spread into a menu action that needs the server: offline it is disabled and says why. */
export function useOnlineActionProps(): Pick<MenuAction, 'disabled' | 'description'> {
  const { t } = useTranslation();
  return useIsOnline() ? {} : { disabled: true, description: t('common.offline.action') };
}
