import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { ActionMenu } from './ActionMenu';
import { useConfirm } from './ConfirmSheet';
import { showSuccessToast } from './toasts';

type MutationTrigger<Input> = (input: Input) => Promise<{ error?: unknown }>;

interface ArchiveMenuProps {
  /** Selects the permission and the texts. */
  resource: 'contacts' | 'items';
  record: { id: string; name: string; archived: boolean };
  onUpdate: MutationTrigger<{ id: string; archived: boolean }>;
  onDelete: MutationTrigger<{ id: string }>;
}

/** Archive, restore and delete for a detail screen, which closes once its record is deleted. */
export function ArchiveMenu({ resource, record, onUpdate, onDelete }: ArchiveMenuProps) {
  const { id, name, archived } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const canDelete = usePermission(`${resource}.delete`);
  const archiveAction = archived ? 'restore' : 'archive';

  async function toggleArchived() {
    const { error } = await onUpdate({ id, archived: !archived });
    if (!error) showSuccessToast(t(`${resource}.${archiveAction}.done`));
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t(`${resource}.delete.title`),
      message: t(`${resource}.delete.message`, { name }),
      confirmLabel: t(`${resource}.delete.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await onDelete({ id });
    if (error) return;
    navigation.goBack();
    showSuccessToast(t(`${resource}.delete.done`));
  }

  const actions = [
    {
      label: t(`${resource}.${archiveAction}.action`),
      description: t(`${resource}.${archiveAction}.description`),
      icon: archived ? ArchiveRestore : Archive,
      requiresServer: true,
      onPress: toggleArchived,
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      requiresServer: true,
      onPress: confirmAndDelete,
    },
  ];
  return canDelete && <ActionMenu actions={actions} />;
}
