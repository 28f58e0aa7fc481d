import type { Todos } from '@treuva/domain/contract/dashboard';
import { hasPermission, type Permission } from '@treuva/domain/roles';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/themes';

export interface TodoItem {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Replaces `title` in the company switch. */
  chipLabel?: string;
  actionLabel: string;
  onPress: () => void;
}

/** The rows of the to-do card, most urgent first. Undefined until the counts have loaded. */
export function useTodoItems(todos: Todos | undefined): TodoItem[] | undefined {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const role = useRole();
  if (!todos) return undefined;

  const getActionLabel = (permission: Permission, action: 'send' | 'book' | 'answer' | 'review') =>
    t(`home.todos.actions.${hasPermission(role, permission) ? action : 'view'}`);
  const { dueVatReturn } = todos;
  const canRemind = todos.hasDueReminders && hasPermission(role, 'invoices.send');

  const items: (TodoItem | false)[] = [
    todos.failedDeliveryCount > 0 && {
      icon: MailWarning,
      tone: 'danger',
      title: t('home.todos.failedDeliveries', { count: todos.failedDeliveryCount }),
      actionLabel: getActionLabel('invoices.send', 'review'),
      onPress: () => navigate('InvoiceList', { filter: 'delivery_failed' }),
    },
    todos.overdueCount > 0 && {
      icon: ClockAlert,
      tone: 'danger',
      title: t('home.todos.overdueInvoices', { count: todos.overdueCount }),
      chipLabel: t('home.companies.overdue', { amount: todos.overdueTotal }),
      actionLabel: t(canRemind ? 'home.todos.actions.remind' : 'home.todos.actions.view'),
      onPress: () =>
        canRemind ? navigate('RemindAll') : navigate('InvoiceList', { filter: 'overdue' }),
    },
    todos.openQuestionCount > 0 && {
      icon: MessageCircleQuestion,
      tone: 'attention',
      title: t('home.todos.openQuestions', { count: todos.openQuestionCount }),
      actionLabel: getActionLabel('notes.write', 'answer'),
      onPress: () => navigate('Notes'),
    },
    dueVatReturn !== null && {
      icon: Percent,
      tone: 'attention',
      title: t('home.todos.vatReturn'),
      subtitle: t('home.dueOn', { date: dueVatReturn.dueDate }),
      actionLabel: getActionLabel('periods.lock', 'review'),
      onPress: () => navigate('Vat', { from: dueVatReturn.from, to: dueVatReturn.to }),
    },
    todos.readyToSendCount > 0 && {
      icon: Send,
      tone: 'brand',
      title: t('home.todos.readyDrafts', { count: todos.readyToSendCount }),
      actionLabel: getActionLabel('invoices.send', 'send'),
      onPress: () => navigate('InvoiceList', { filter: 'ready_to_send' }),
    },
    todos.receiptsToBookCount > 0 && {
      icon: ReceiptText,
      tone: 'brand',
      title: t('home.todos.receiptsToBook', { count: todos.receiptsToBookCount }),
      actionLabel: getActionLabel('books.write', 'book'),
      onPress: () => navigate('Expenses', { status: 'proposed' }),
    },
    todos.bankReviewCount > 0 && {
      icon: Landmark,
      tone: 'brand',
      title: t('home.todos.bankLines', { count: todos.bankReviewCount }),
      actionLabel: getActionLabel('bank.write', 'review'),
      onPress: () => navigate('Bank'),
    },
  ];
  return items.filter(item => item !== false);
}
