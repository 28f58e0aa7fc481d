import type { ErrorDefinitions } from './definitions';

export const vatErrors = {
  vat_period_invalid: [400, 'from and to must span a calendar quarter, half-year or year.'],
  vat_not_registered: [409, 'The company is not VAT-registered in this period.'],
  vat_method_unsupported: [409, 'A VAT return is prepared only for vatMethod "effective".'],
  vat_basis_unsupported: [409, 'A VAT return is prepared only for vatBasis "invoiced".'],
  vat_reason_missing: [409, 'Turnover at 0% must be assigned to a reason first.'],
  vat_period_running: [409, 'The period has not ended yet.'],
  vat_period_overlaps: [409, 'The period overlaps another one that is already filed.'],
  vat_already_filed: [409, 'The return is already filed and has not changed since.'],
  vat_return_changed: [409, 'payableTax differs from the current figures. Nothing was filed.'],
} satisfies ErrorDefinitions;
