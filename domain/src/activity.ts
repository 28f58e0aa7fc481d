import type { CalendarDate } from './dates';
import type { Money } from './money';
import type { Role } from './roles';

/** Only roles with `team.read` see these. */
export const TEAM_ACTIVITY_TYPES = [
  'member_invited',
  'invite_resent',
  'invite_revoked',
  'member_joined',
  'role_changed',
  'member_removed',
  'member_left',
] as const;

export type ActivityType =
  | (typeof TEAM_ACTIVITY_TYPES)[number]
  | 'company_created'
  | 'settings_changed'
  | 'bank_details_changed'
  | 'company_exported'
  | 'contacts_imported'
  | 'invoice_created'
  | 'invoice_sent'
  | 'invoice_issued'
  | 'invoice_resent'
  | 'invoice_cancelled'
  | 'invoice_carried_over'
  | 'invoice_written_off'
  | 'write_off_undone'
  | 'payment_recorded'
  | 'payment_reversed'
  | 'reminder_sent'
  | 'fees_waived'
  | 'credit_applied'
  | 'credit_refunded'
  | 'document_deleted'
  | 'voucher_detached'
  | 'expense_booked'
  | 'expense_paid'
  | 'expense_reversed'
  | 'entry_posted'
  | 'posting_corrected'
  | 'period_locked'
  | 'period_reopened'
  | 'statement_imported'
  | 'vat_return_filed';

export function isTeamActivity(type: ActivityType): boolean {
  return TEAM_ACTIVITY_TYPES.some(teamType => teamType === type);
}

export interface ActivityDetails {
  /** What the action was about: an invoice number, e-mail address, IBAN, supplier or file name. */
  subject?: string;
  amount?: Money;
  date?: CalendarDate;
  role?: Role;
  previousRole?: Role;
  level?: number;
  count?: number;
  reason?: string;
}
