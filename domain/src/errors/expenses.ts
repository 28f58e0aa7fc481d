import type { ErrorDefinitions } from './definitions';

export const expenseErrors = {
  duplicate_expense: [
    409,
    'Expense {{expenseId}} from {{supplier}} on {{date}} has the same total. Set acceptDuplicate to save anyway.',
  ],
  document_already_booked: [
    409,
    'The document is already used by a record of {{date}}. Set acceptDuplicate to save anyway.',
  ],
  expense_not_proposed: [409, 'The expense is already booked. It can only be reversed.'],
  expense_not_booked: [409, 'The expense is a proposal or has already been reversed.'],
  expense_not_unpaid: [409, 'Only a booked, unpaid expense can be paid.'],
  expense_not_paid: [409, 'The expense has no payment to undo.'],
} satisfies ErrorDefinitions;
