import type { Document } from '@treuva/domain/documents/document';
import { isRetained } from '@treuva/domain/documents/retention';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePermission } from '../../../hooks/usePermission';
import { useShareDownload } from '../../../hooks/useShareDownload';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import {
  useDeleteDocumentMutation,
  useDownloadDocumentMutation,
} from '../../../services/documents';
import {
  ActionMenu,
  IconButton,
  showErrorToast,
  showSuccessToast,
  useConfirm,
  type MenuAction,
} from '../../common';
import { RenameDocumentSheet } from './RenameDocumentSheet';

function useDeleteAction({ id, fileName, retainedUntil }: Document): MenuAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [deleteDocument] = useDeleteDocumentMutation();
  const mustBeKept = isRetained(retainedUntil, useToday());

  async function confirmAndDelete() {
    if (mustBeKept)
      return showErrorToast(t('documents.errors.document_retained', { retainedUntil }));
    const isConfirmed = await confirm({
      title: t('documents.delete.title'),
      message: t('documents.delete.message', { name: fileName }),
      confirmLabel: t('documents.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || (await deleteDocument({ id })).error) return;
    navigation.goBack();
    showSuccessToast(t('documents.delete.done'));
  }

  return {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: confirmAndDelete,
  };
}

export function DocumentMenu({ document }: { document: Document }) {
  const { id, origin, voucherEntries, awaitsBooking } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('documents.write');
  const canDelete = usePermission('documents.delete');
  const canBook =
    usePermission('expenses.write') && origin === 'upload' && voucherEntries.length === 0;
  const renameSheet = useDisclosure();
  const deleteAction = useDeleteAction(document);
  const [downloadDocument] = useDownloadDocumentMutation();
  const shareDocument = useShareDownload(downloadDocument);

  const actions = [
    canBook &&
      !awaitsBooking && {
        label: t('documents.booking.book'),
        icon: Receipt,
        onPress: () => navigation.navigate('ExpenseEditor', { documentId: id }),
      },
    canEdit && { label: t('documents.rename'), icon: Pencil, onPress: renameSheet.open },
    canDelete && deleteAction,
  ];
  return (
    <>
      <IconButton
        icon={Share}
        label={t('common.share')}
        requiresServer
        onPress={() => shareDocument({ id })}
      />
      <ActionMenu actions={actions.map(action => action && { ...action, requiresServer: true })} />
      {renameSheet.isOpen && (
        <RenameDocumentSheet document={document} onClose={renameSheet.close} />
      )}
    </>
  );
}
