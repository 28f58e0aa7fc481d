import { useTranslation } from 'react-i18next';
import { syncDrafts } from '../../store/draftQueue/syncDrafts';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useConfirm } from '../common';

/** Returns the sign-out action. It syncs first, and asks before it deletes unsynced drafts. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function confirmDraftLoss(count: number) {
    return confirm({
      title: t('invoiceEditor.signOut.title'),
      message: t('invoiceEditor.signOut.message', { count }),
      confirmLabel: t('invoiceEditor.signOut.confirm'),
      isDestructive: true,
    });
  }

  return async () => {
    const { length: unsyncedCount } = await dispatch(syncDrafts());
    if (unsyncedCount === 0 || (await confirmDraftLoss(unsyncedCount))) await dispatch(signOut());
  };
}
