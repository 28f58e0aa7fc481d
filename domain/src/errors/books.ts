import type { ErrorDefinitions } from './definitions';

export const bookErrors = {
  unknown_account: [400, 'Account {{account}} is not in the chart of accounts.'],
  period_locked: [409, 'The books are locked up to and including {{lockDate}}.'],
  period_not_locked: [409, 'lockDate must be before the current lock date.'],
  control_account: [409, 'Account {{account}} moves only through invoices, expenses and payments.'],
  account_in_use: [409, 'A standard account, or one with postings, cannot be deleted.'],
  entry_already_reversed: [409, 'The entry is a reversal or has already been reversed.'],
  entry_not_correctable: [409, 'The entry must be corrected through its source.'],
  account_class_mismatch: [
    409,
    'toAccount must be of the same type, revenue or expense, as fromAccount.',
  ],
  verification_running: [409, 'The books of this company are already being verified.'],
  export_running: [409, 'An export of this company is already running.'],
  export_too_large: [
    413,
    'The export has more than {{maxRows}} rows. Shorten the period or use CSV.',
  ],
} satisfies ErrorDefinitions;
