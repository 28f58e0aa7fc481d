import { canDeleteProposal, type Expense } from '@treuva/domain/expenses/expense';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { useDeleteExpenseMutation } from '../../../services/expenses';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/slices/session';
import { IconButton, showSuccessToast, useConfirm } from '../../common';

export function DeleteProposalButton({ proposal }: { proposal: Expense }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const role = useRole();
  const profile = useAppSelector(selectProfile);
  const [deleteExpense] = useDeleteExpenseMutation();
  if (!profile || !canDeleteProposal(proposal, role, profile.user.id)) return null;

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('expenses.delete.title'),
      message: t('expenses.delete.message'),
      confirmLabel: t('expenses.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteExpense({ id: proposal.id });
    if (error) return;
    showSuccessToast(t('expenses.delete.done'));
    navigation.goBack();
  }

  return (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('expenses.delete.action')}
      requiresServer
      onPress={confirmAndDelete}
    />
  );
}
