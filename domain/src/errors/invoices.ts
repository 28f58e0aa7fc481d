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
} satisfies ErrorDefinitions;
