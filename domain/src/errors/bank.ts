import type { ErrorDefinitions } from './definitions';

export const bankErrors = {
  camt_has_doctype: [400, 'The file has a DOCTYPE, which camt does not allow.'],
  camt_malformed: [
    400,
    'The file is not well-formed XML, or is nested deeper than {{maxDepth}} levels.',
  ],
  camt_invalid_value: [
    400,
    'The element {{element}} is missing or has the invalid value "{{value}}".',
  ],
  other_bank_account: [
    409,
    "The file is for account {{account}}, which is not the company's. Set acceptOtherAccount to import it.",
  ],
  bank_line_resolved: [409, 'The bank transaction is already booked or set aside.'],
  bank_line_not_resolved: [409, 'The bank transaction is already in review.'],
  bank_line_foreign_currency: [409, 'A transaction in {{currency}} cannot be booked as CHF.'],
  bank_line_in_future: [409, 'The bank transaction cannot be booked before {{date}}.'],
  bank_line_mismatch: [
    409,
    'The record has another amount or direction, or is matched to another bank transaction.',
  ],
  camt_too_many_payments: [413, 'The file has more than {{maxPayments}} payments.'],
  camt_format_unsupported: [415, 'The file is not a camt.053 or camt.054 XML file.'],
} satisfies ErrorDefinitions;
