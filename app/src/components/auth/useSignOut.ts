import { useTranslation } from 'react-i18next';
import { syncDrafts } from '../../store/draftQueue/syncDrafts';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useConfirm } from '../common';

/** Returns a function that syncs, and asks only if signing out would delete unsynced drafts. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async () => {
    const unsyncedDrafts = await dispatch(syncDrafts());
    if (unsyncedDrafts.length === 0) return true;
    return confirm({
      title: t('invoiceEditor.signOut.title'),
      message: t('invoiceEditor.signOut.message', { count: unsyncedDrafts.length }),
      confirmLabel: t('invoiceEditor.signOut.confirm'),
      isDestructive: true,
    });
  };
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirmSignOut = useConfirmSignOut();
  return async () => {
    if (await confirmSignOut()) await dispatch(signOut());
  };
}
