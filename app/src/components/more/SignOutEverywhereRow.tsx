import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { useSignOutEverywhereMutation } from '../../services/auth';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useConfirmSignOut } from '../auth/useSignOut';
import { IconTile, ListRow, useConfirm } from '../common';

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const confirmDraftLoss = useConfirmSignOut();
  const [signOutEverywhere] = useSignOutEverywhereMutation();

  async function confirmAndSignOut() {
    const isConfirmed = await confirm({
      title: t('more.signOutEverywhere.title'),
      message: t('more.signOutEverywhere.message'),
      confirmLabel: t('more.signOutEverywhere.action'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await confirmDraftLoss())) return;
    const { error } = await signOutEverywhere();
    if (!error) await dispatch(signOut());
  }

  return (
    <ListRow
      title={t('more.signOutEverywhere.action')}
      subtitle={t('more.signOutEverywhere.hint')}
      titleColor="danger"
      leading={<IconTile icon={MonitorSmartphone} tone="danger" />}
      trailing={null}
      requiresServer
      onPress={confirmAndSignOut}
    />
  );
}
