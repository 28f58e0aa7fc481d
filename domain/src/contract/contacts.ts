import { boolean, object } from 'yup';
import type { Address } from '../address';
import type { Timestamp } from '../dates';
import type { Language } from '../languages';
import {
  createChoiceSchema,
  createIntegerSchema,
  idInputSchema,
  languageSchema,
} from '../schemas/primitives';
import { addressSchema, anyIbanSchema, uidSchema } from '../schemas/swiss';
import { createNullableTextSchema, createTextSchema, emailSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export const CONTACT_KINDS = ['company', 'person'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const CONTACT_TYPES = ['customer', 'supplier', 'both'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

export interface ContactValues {
  kind: ContactKind;
  type: ContactType;
  name: string;
  /** For a company, `firstName` and `lastName` name its contact person. */
  firstName: string | null;
  lastName: string | null;
  uid: string | null;
  email: string | null;
  phone: string | null;
  /** The account on a supplier's bills. It can be a QR-IBAN. */
  iban: string | null;
  address: Address;
  language: Language;
  paymentTermDays: number;
}

export interface Contact extends ContactValues {
  id: string;
  companyId: string;
  /** The name of the file that the contact was imported from. */
  importSource: string | null;
  archived: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export const contactSchema = object({
  kind: createChoiceSchema(CONTACT_KINDS),
  type: createChoiceSchema(CONTACT_TYPES),
  name: createTextSchema(200),
  firstName: createNullableTextSchema(90),
  lastName: createNullableTextSchema(90),
  uid: uidSchema,
  email: emailSchema,
  phone: createNullableTextSchema(50),
  iban: anyIbanSchema,
  address: addressSchema,
  language: languageSchema,
  paymentTermDays: createIntegerSchema(0, 365),
});

export const contactEndpoints = {
  listContacts: {
    method: 'GET',
    path: '/contacts',
    access: 'records.read',
    summary: 'List contacts by name, or by relevance to a fuzzy search.',
    input: object({
      ...pageFields,
      q: createTextSchema(200),
      type: createChoiceSchema(CONTACT_TYPES),
      archived: boolean(),
    }),
    output: declareJson<Page<Contact>>(),
  },
  createContact: {
    method: 'POST',
    path: '/contacts',
    access: 'contacts.write',
    summary: 'Create a contact.',
    input: contactSchema,
    output: declareJson<Contact>(),
  },
  getContact: {
    method: 'GET',
    path: '/contacts/:id',
    access: 'records.read',
    summary: 'Read a contact.',
    input: idInputSchema,
    output: declareJson<Contact>(),
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:id',
    access: 'contacts.write',
    summary: 'Change a contact. Changing `archived` needs the right to delete contacts.',
    input: idInputSchema.concat(contactSchema).shape({ archived: boolean() }),
    output: declareJson<Contact>(),
  },
  deleteContact: {
    method: 'DELETE',
    path: '/contacts/:id',
    access: 'contacts.delete',
    summary: 'Delete a contact that no invoice, draft or expense uses.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
} satisfies Endpoints;
