import type { Invoice } from '@treuva/domain/contract/invoices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import {
  useDeleteInvoiceMutation,
  useDuplicateInvoiceMutation,
  useSetReadyToSendMutation,
} from '../../services/invoices';
import { showSuccessToast, useConfirm, type MenuAction } from '../common';
import { useSendInvoice } from '../invoiceEditor/useSendInvoice';

/** The actions that work on a draft or create one. */
export function useDraftActions(invoice: Invoice) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const sendInvoice = useSendInvoice();
  const [setReadyToSend] = useSetReadyToSendMutation();
  const [duplicateInvoice] = useDuplicateInvoiceMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const { id, version } = invoice;

  async function editDuplicate() {
    const { data: duplicate } = await duplicateInvoice({ id });
    if (!duplicate) return;
    navigation.replace('InvoiceDetail', { invoiceId: duplicate.id });
    navigation.navigate('InvoiceEditor', { invoiceId: duplicate.id });
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('invoices.delete.title'),
      message: t('invoices.delete.message', { name: invoice.contactName }),
      confirmLabel: t('invoices.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed || (await deleteInvoice({ id })).error) return;
    navigation.goBack();
    showSuccessToast(t('invoices.delete.done'));
  }

  return {
    send: { label: t('invoices.send'), icon: Send, onPress: () => sendInvoice(invoice) },
    edit: {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('InvoiceEditor', { invoiceId: id }),
    },
    markReady: {
      label: t('invoices.markReady'),
      icon: CircleCheck,
      onPress: () => setReadyToSend({ id, version, readyToSend: true }),
    },
    unmarkReady: {
      label: t('invoices.unmarkReady'),
      icon: Undo2,
      onPress: () => setReadyToSend({ id, version, readyToSend: false }),
    },
    duplicate: { label: t('invoices.duplicate'), icon: Copy, onPress: editDuplicate },
    delete: {
      label: t('invoices.delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmAndDelete,
    },
  } satisfies Record<string, MenuAction>;
}
