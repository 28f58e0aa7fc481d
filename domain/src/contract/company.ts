import { boolean, object } from 'yup';
import type { Address } from '../address';
import type { CalendarDate, Timestamp } from '../dates';
import type { Money } from '../money';
import { nonNegativeMoneySchema } from '../schemas/decimals';
import {
  createChoiceSchema,
  createIntegerSchema,
  dateSchema,
  emptyInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { addressSchema, ibanSchema, qrIbanSchema, uidSchema } from '../schemas/swiss';
import { createRequiredTextSchema, createTextSchema, emailSchema } from '../schemas/text';
import type { VatRegistration } from '../vatRates';
import { declareJson, type Endpoints } from './endpoint';

export const VAT_METHODS = ['effective', 'net_tax_rate'] as const;
type VatMethod = (typeof VAT_METHODS)[number];

export const VAT_BASES = ['invoiced', 'received'] as const;
export type VatBasis = (typeof VAT_BASES)[number];

export interface Company extends VatRegistration {
  id: string;
  legalName: string;
  legalForm: string;
  seat: string;
  uid: string | null;
  /** In the form of a UID. Documents add the suffix of their language. */
  vatNumber: string | null;
  vatMethod: VatMethod;
  vatBasis: VatBasis;
  address: Address;
  iban: string | null;
  qrIban: string | null;
  logoFileId: string | null;
  replyToEmail: string | null;
  /** The first month of the fiscal year, 1 to 12. */
  fiscalYearStart: number;
  invoicePrefix: string;
  nextInvoiceNo: number;
  reminderFeeChf: Money;
  /** Nothing posts on or before this date. */
  lockDate: CalendarDate | null;
  createdAt: Timestamp;
}

export const companySchema = object({
  legalName: createRequiredTextSchema(200),
  legalForm: createTextSchema(100),
  seat: createTextSchema(100),
  uid: uidSchema,
  vatRegistered: boolean(),
  vatRegisteredFrom: dateSchema.nullable(),
  vatNumber: uidSchema,
  vatMethod: createChoiceSchema(VAT_METHODS),
  vatBasis: createChoiceSchema(VAT_BASES),
  address: addressSchema,
  iban: ibanSchema,
  qrIban: qrIbanSchema,
  replyToEmail: emailSchema,
  fiscalYearStart: createIntegerSchema(1, 12),
  // With up to nine digits, the number still fits the 21 characters of a creditor reference.
  invoicePrefix: createTextSchema(12).matches(/^[\w./#-]*$/, 'invalid_characters'),
  nextInvoiceNo: createIntegerSchema(1, 900_000_000),
  reminderFeeChf: nonNegativeMoneySchema,
});

export const companyEndpoints = {
  createCompany: {
    method: 'POST',
    path: '/companies',
    access: 'user',
    summary: 'Create a company with the user as its Owner.',
    input: companySchema,
    output: declareJson<Company>(),
  },
  getCompany: {
    method: 'GET',
    path: '/company',
    access: 'records.read',
    summary: 'Read the company and its settings.',
    input: emptyInputSchema,
    output: declareJson<Company>(),
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    access: 'settings.write',
    summary: 'Change company settings.',
    input: companySchema.partial().shape({ logoFileId: uuidSchema.nullable() }),
    output: declareJson<Company>(),
  },
} satisfies Endpoints;
