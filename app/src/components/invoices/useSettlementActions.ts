import type { Invoice } from '@treuva/domain/contract/invoices';
import { findNextReminderDate } from '@treuva/domain/reminders/reminders';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eraser from 'lucide-react-native/icons/eraser';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useUndoWriteOffMutation } from '../../services/payments';
import { useWaiveFeesMutation } from '../../services/reminders';
import { showErrorToast, useConfirm, type MenuAction } from '../common';

export type InvoiceSheetName = 'payment' | 'writeOff' | 'cancel';

/** The actions that collect, reduce or reopen what the customer owes. */
export function useSettlementActions(
  invoice: Invoice,
  openSheet: (name: InvoiceSheetName) => void,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const [waiveFees] = useWaiveFeesMutation();
  const [undoWriteOff] = useUndoWriteOffMutation();
  const { id } = invoice;

  function previewReminder() {
    const nextDate = findNextReminderDate(invoice, today);
    if (nextDate) showErrorToast(t('invoices.errors.reminder_too_soon', { nextDate }));
    else navigation.navigate('ReminderPreview', { invoiceId: id });
  }

  async function confirmWaiver() {
    const isConfirmed = await confirm({
      title: t('reminders.waive.action'),
      message: t('reminders.waive.message', { amount: invoice.openAmount }),
      confirmLabel: t('reminders.waive.action'),
    });
    if (isConfirmed) await waiveFees({ id });
  }

  async function confirmWriteOffReversal() {
    const isConfirmed = await confirm({
      title: t('payments.undoWriteOff.action'),
      message: t('payments.undoWriteOff.message', { amount: invoice.writtenOffAmount }),
      confirmLabel: t('payments.undoWriteOff.action'),
    });
    if (isConfirmed) await undoWriteOff({ id });
  }

  return {
    recordPayment: {
      label: t('payments.record.action'),
      icon: Banknote,
      onPress: () => openSheet('payment'),
    },
    remind: { label: t('reminders.send'), icon: BellRing, onPress: previewReminder },
    waiveFees: { label: t('reminders.waive.action'), icon: HandCoins, onPress: confirmWaiver },
    writeOff: {
      label: t('payments.writeOff.action'),
      icon: Eraser,
      onPress: () => openSheet('writeOff'),
    },
    undoWriteOff: {
      label: t('payments.undoWriteOff.action'),
      icon: Undo2,
      onPress: confirmWriteOffReversal,
    },
    cancel: {
      label: t('invoices.cancel.action'),
      description: invoice.status === 'draft' ? t('invoices.cancel.draftHint') : undefined,
      icon: Ban,
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  } satisfies Record<string, MenuAction>;
}
