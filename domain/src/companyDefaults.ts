import type { Company } from './contract/company';
import { ZERO } from './money';

export const COMPANY_DEFAULTS: Omit<Company, 'id' | 'legalName' | 'address' | 'createdAt'> = {
  legalForm: '',
  seat: '',
  uid: null,
  vatRegistered: false,
  vatRegisteredFrom: null,
  vatNumber: null,
  vatMethod: 'effective',
  vatBasis: 'invoiced',
  iban: null,
  qrIban: null,
  logoFileId: null,
  replyToEmail: null,
  fiscalYearStart: 1,
  invoicePrefix: 'RE-',
  nextInvoiceNo: 1,
  reminderFeeChf: ZERO,
  lockDate: null,
};
