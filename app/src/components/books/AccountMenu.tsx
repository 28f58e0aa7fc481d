import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteAccountMutation } from '../../services/books';
import { ActionMenu, showSuccessToast, useConfirm } from '../common';
import { AccountSheet } from './AccountSheet';
import { useChart } from './useAccountName';

export function AccountMenu({ number }: { number: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const renameSheet = useDisclosure();
  const [deleteAccount] = useDeleteAccountMutation();
  const account = useChart().find(candidate => candidate.number === number);

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('books.accounts.delete'),
      message: t('books.accounts.deleteMessage', { number }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteAccount({ number });
    if (error) return;
    showSuccessToast(t('books.accounts.deleted'));
    navigation.goBack();
  }

  if (!account) return null;
  return (
    <>
      <ActionMenu
        actions={[
          {
            label: t('books.accounts.rename'),
            icon: Pencil,
            onPress: renameSheet.open,
            requiresServer: true,
          },
          account.isCustom && {
            label: t('books.accounts.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmAndDelete,
            requiresServer: true,
          },
        ]}
      />
      {renameSheet.isOpen && <AccountSheet account={account} onClose={renameSheet.close} />}
    </>
  );
}
