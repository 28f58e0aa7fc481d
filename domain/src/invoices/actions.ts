import type { InvoiceHeader } from '../contract/invoices';
import { isPositive } from '../money';
import { hasOnlyFeesOpen, MAX_REMINDER_LEVEL } from '../reminders/reminders';
import { hasPermission, type Permission, type Role } from '../roles';
import { isCancellable } from './cancelling';
import { isInvoiceOpen } from './changes';

/** Returns, per action, whether the invoice's status and the member's role both allow it. */
export function getAllowedActions(invoice: InvoiceHeader, member: { role: Role; userId?: string }) {
  const can = (permission: Permission) => hasPermission(member.role, permission);
  const isDraft = invoice.status === 'draft';
  const isOpen = isInvoiceOpen(invoice);
  const isAuthor = invoice.createdBy === member.userId;
  const isRemindable = invoice.status === 'overdue' && invoice.reminderLevel < MAX_REMINDER_LEVEL;
  return {
    send: isDraft && can('invoices.send'),
    markReady: isDraft && !invoice.readyToSend && can('drafts.write') && !can('invoices.send'),
    edit: isDraft && can('drafts.write'),
    unmarkReady: isDraft && invoice.readyToSend && can('drafts.write'),
    recordPayment: isOpen && can('payments.record'),
    applyCredit: isOpen && can('payments.record'),
    reversePayment: isPositive(invoice.paidAmount) && can('postings.correct'),
    remind: isRemindable && can('invoices.send'),
    waiveFees: hasOnlyFeesOpen(invoice) && can('payments.record'),
    writeOff: isOpen && can('postings.correct'),
    undoWriteOff: isPositive(invoice.writtenOffAmount) && can('postings.correct'),
    duplicate: !invoice.isCarriedOver && can('drafts.write'),
    cancel: isCancellable(invoice) && can('invoices.send'),
    delete: isDraft && can(isAuthor ? 'drafts.write' : 'drafts.deleteAny'),
  };
}
