import type { ErrorDefinitions } from './definitions';

export const invoiceErrors = {
  contact_has_no_email: [409, 'The contact has no e-mail address. Use delivery "share".'],
  no_lines: [409, 'The invoice has no lines.'],
  negative_total: [409, 'The invoice total is negative.'],
  total_too_large: [409, 'The invoice total is above 999999999.99.'],
  issue_date_in_future: [409, 'issueDate is in the future.'],
  vat_rate_not_valid: [409, 'The VAT rate {{rate}} is not valid on {{date}}.'],
  vat_number_missing: [409, 'The company is VAT-registered but has no vatNumber.'],
  iban_missing: [409, 'The company has neither iban nor qrIban.'],
  company_address_incomplete: [409, 'The company address needs zip and city.'],
  invoice_locked: [409, 'The status of the invoice does not allow this action.'],
  version_conflict: [409, 'The draft has changed since the given version.'],
  invoice_not_issued: [409, 'The invoice is a draft. Send it first.'],
  invoice_number_taken: [409, 'The invoice number {{number}} is already in use.'],
  reference_taken: [409, 'The payment reference {{reference}} is already in use.'],
  numbering_would_repeat: [
    409,
    'invoicePrefix and nextInvoiceNo would repeat the number or payment reference of invoice {{number}}.',
  ],
  overpayment: [
    409,
    'amount exceeds the open amount by {{excess}}. Set acceptOverpayment to keep the excess as credit.',
  ],
  payment_already_reversed: [409, 'The payment has already been reversed.'],
  credit_insufficient: [409, 'The credit of the contact is only {{balance}}.'],
  credit_exceeds_open_amount: [409, 'amount exceeds the open amount of {{openAmount}}.'],
  credit_spent: [
    409,
    'The payment became a credit of {{amount}}, which has since been applied or refunded.',
  ],
  fees_not_waivable: [409, 'Fees can be waived only when the open amount consists of fees.'],
  not_written_off: [409, 'The invoice has no write-off.'],
  not_overdue: [409, 'The invoice is not overdue.'],
  reminder_too_soon: [409, 'The next reminder is possible on {{nextDate}}.'],
  reminder_limit: [409, 'The invoice has reached the last reminder level.'],
} satisfies ErrorDefinitions;
