import type { Invoice } from '@treuva/domain/contract/invoices';
import type { CalendarDate } from '@treuva/domain/dates';
import { getAllowedActions } from '@treuva/domain/invoices/actions';
import { isInvoiceOpen } from '@treuva/domain/invoices/changes';
import {
  findNextReminderDate,
  hasOnlyFeesOpen,
  MAX_REMINDER_LEVEL,
} from '@treuva/domain/reminders/reminders';
import { useRole } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectScope } from '../../store/slices/session';
import type { MenuAction } from '../common';
import { useDraftActions } from './useDraftActions';
import { useSettlementActions, type InvoiceSheetName } from './useSettlementActions';

const ACTION_NAMES = [
  'send',
  'markReady',
  'edit',
  'unmarkReady',
  'recordPayment',
  'remind',
  'waiveFees',
  'duplicate',
  'writeOff',
  'undoWriteOff',
  'cancel',
  'delete',
] as const;
type ActionName = (typeof ACTION_NAMES)[number];

/** The likeliest step comes first. */
function listNextSteps(invoice: Invoice, today: CalendarDate): ActionName[] {
  if (invoice.status === 'draft') return ['send', 'markReady', 'edit'];
  if (!isInvoiceOpen(invoice)) return ['duplicate'];
  if (hasOnlyFeesOpen(invoice)) return ['waiveFees', 'recordPayment'];
  if (invoice.reminderLevel === MAX_REMINDER_LEVEL) return ['recordPayment', 'writeOff'];
  return findNextReminderDate(invoice, today)
    ? ['recordPayment', 'remind']
    : ['remind', 'recordPayment'];
}

/** Splits the actions that the status and role allow into next steps and menu entries. */
export function useInvoiceActions(invoice: Invoice, openSheet: (name: InvoiceSheetName) => void) {
  const today = useToday();
  const role = useRole();
  const userId = useAppSelector(selectScope)?.userId;
  const actions = { ...useDraftActions(invoice), ...useSettlementActions(invoice, openSheet) };

  function getAction(name: ActionName): MenuAction {
    return { ...actions[name], requiresServer: name !== 'edit' };
  }

  const allowed = getAllowedActions(invoice, { role, userId });
  const stepNames = listNextSteps(invoice, today).filter(name => allowed[name]);
  const menuNames = ACTION_NAMES.filter(name => allowed[name] && !stepNames.includes(name));
  return { allowed, nextSteps: stepNames.map(getAction), menuActions: menuNames.map(getAction) };
}
