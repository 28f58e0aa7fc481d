import { authErrors } from './auth';
import { bankErrors } from './bank';
import { bookErrors } from './books';
import { commonErrors } from './common';
import { companyErrors } from './company';
import { contactErrors } from './contacts';
import { deliveryErrors } from './deliveries';
import { documentErrors } from './documents';
import { expenseErrors } from './expenses';
import { invoiceErrors } from './invoices';
import { itemErrors } from './items';
import { teamErrors } from './team';
import { vatErrors } from './vat';

export const ERROR_CATALOG = {
  ...commonErrors,
  ...authErrors,
  ...companyErrors,
  ...teamErrors,
  ...contactErrors,
  ...itemErrors,
  ...invoiceErrors,
  ...deliveryErrors,
  ...documentErrors,
  ...bookErrors,
  ...expenseErrors,
  ...bankErrors,
  ...vatErrors,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;
