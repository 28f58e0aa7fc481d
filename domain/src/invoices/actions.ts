import type { InvoiceHeader } from '../contract/invoices';
import { isPositive } from '../money';
import { hasOnlyFeesOpen, MAX_REMINDER_LEVEL } from '../reminders/reminders';
import { hasPermission, type Permission, type Role } from '../roles';
import { isCancellable } from './cancelling';
import { isInvoiceOpen } from './changes';

/** Returns, per action, whether the invoice's status and the member's role both allow it. */
export function getAllowedActions(invoice: InvoiceHeader, member: { role: Role; userId?: string }) {
  const isPermitted = (permission: Permission) => hasPermission(member.role, permission);
  const isDraft = invoice.status === 'draft';
  const isOpen = isInvoiceOpen(invoice);
  const isAuthor = invoice.createdBy === member.userId;
  const isRemindable = invoice.status === 'overdue' && invoice.reminderLevel < MAX_REMINDER_LEVEL;
  return {
    send: isDraft && isPermitted('invoices.send'),
    markReady:
      isDraft &&
      !invoice.readyToSend &&
      isPermitted('drafts.write') &&
      !isPermitted('invoices.send'),
    edit: isDraft && isPermitted('drafts.write'),
    unmarkReady: isDraft && invoice.readyToSend && isPermitted('drafts.write'),
    recordPayment: isOpen && isPermitted('payments.record'),
    applyCredit: isOpen && isPermitted('payments.record'),
    reversePayment: isPositive(invoice.paidAmount) && isPermitted('postings.correct'),
    remind: isRemindable && isPermitted('invoices.send'),
    waiveFees: hasOnlyFeesOpen(invoice) && isPermitted('payments.record'),
    writeOff: isOpen && isPermitted('postings.correct'),
    undoWriteOff: isPositive(invoice.writtenOffAmount) && isPermitted('postings.correct'),
    duplicate: !invoice.isCarriedOver && isPermitted('drafts.write'),
    cancel: isCancellable(invoice) && isPermitted('invoices.send'),
    delete: isDraft && isPermitted(isAuthor ? 'drafts.write' : 'drafts.deleteAny'),
  };
}
