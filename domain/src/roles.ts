export const ROLES = ['owner', 'admin', 'member', 'viewer', 'operator'] as const;
export type Role = (typeof ROLES)[number];

const MANAGERS = ['owner', 'admin'] as const;
const EDITORS = [...MANAGERS, 'member'] as const;
const BOOKKEEPERS = [...MANAGERS, 'operator'] as const;
const CONTRIBUTORS = [...EDITORS, 'operator'] as const;

/** The role table. The app hides, and the server rejects, whatever it does not grant. */
export const ROLES_BY_PERMISSION = {
  'records.read': ROLES,
  'contacts.write': EDITORS,
  'contacts.delete': MANAGERS,
  'items.write': EDITORS,
  'items.delete': MANAGERS,
  /** Includes deleting one's own drafts. */
  'drafts.write': EDITORS,
  'drafts.deleteAny': MANAGERS,
  /** Send, issue and share, resend, remind, cancel. */
  'invoices.send': MANAGERS,
  'invoices.carryOver': BOOKKEEPERS,
  /** Record a payment, waive fees, refund or apply credit. */
  'payments.record': MANAGERS,
  'documents.write': EDITORS,
  'documents.delete': MANAGERS,
  /** Enter an expense. It stays a proposal unless the role also has `books.write`. */
  'expenses.write': CONTRIBUTORS,
  /** Correct a posting, reverse a payment, write off. */
  'postings.correct': BOOKKEEPERS,
  /** Book expenses, manual entries and opening balances; edit accounts. */
  'books.write': BOOKKEEPERS,
  'bank.write': BOOKKEEPERS,
  /** Includes marking a VAT return as filed. */
  'periods.lock': BOOKKEEPERS,
  'periods.reopen': MANAGERS,
  'notes.write': CONTRIBUTORS,
  'settings.write': MANAGERS,
  'company.export': BOOKKEEPERS,
  'company.leave': ROLES,
  'team.read': CONTRIBUTORS,
  'team.manage': MANAGERS,
  'team.manageOwners': ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
