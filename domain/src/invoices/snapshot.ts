import type { Address } from '../address';
import type { Company } from '../contract/company';
import type { Contact } from '../contract/contacts';
import type { Language } from '../languages';

/** The company and contact details that issuing freezes. Later changes do not reach them. */
export interface InvoiceSnapshot {
  language: Language;
  supplier: {
    name: string;
    address: Address;
    uid: string | null;
    /** Null when the invoice carries no VAT. */
    vatNumber: string | null;
    email: string | null;
    /** The QR-IBAN if the company has one, otherwise the IBAN. */
    iban: string | null;
    logoFileId: string | null;
  };
  customer: { name: string; address: Address };
}

export function createSnapshot(
  company: Company,
  contact: Contact,
  isVatRegistered: boolean,
): InvoiceSnapshot {
  return {
    language: contact.language,
    supplier: {
      name: company.legalName,
      address: company.address,
      uid: company.uid,
      vatNumber: isVatRegistered ? company.vatNumber : null,
      email: company.replyToEmail,
      iban: company.qrIban ?? company.iban,
      logoFileId: company.logoFileId,
    },
    customer: { name: contact.name, address: contact.address },
  };
}
