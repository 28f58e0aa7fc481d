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

/** Outside a VAT group, a registered company's VAT number is its UID. */
export function getVatNumber({ vatRegistered, vatNumber, uid }: Company): string | null {
  return vatNumber ?? (vatRegistered ? uid : null);
}
