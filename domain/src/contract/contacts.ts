import { object } from 'yup';
import type { Address } from '../address';
import type { Timestamp } from '../dates';
import type { Language } from '../languages';
import {
  createChoiceSchema,
  createIntegerSchema,
  idInputSchema,
  languageSchema,
} from '../schemas/primitives';
import { addressSchema, uidSchema } from '../schemas/swiss';
import { createNullableTextSchema, createTextSchema, emailSchema } from '../schemas/text';
import { declareJson, type Endpoints } from './endpoint';

export const CONTACT_KINDS = ['company', 'person'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const CONTACT_TYPES = ['customer', 'supplier', 'both'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

export interface ContactValues {
  kind: ContactKind;
  type: ContactType;
  name: string;
  firstName: string | null;
  lastName: string | null;
  uid: string | null;
  email: string | null;
  phone: string | null;
  address: Address;
  language: Language;
  paymentTermDays: number;
}

export interface Contact extends ContactValues {
  id: string;
  companyId: string;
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
  address: addressSchema,
  language: languageSchema,
  paymentTermDays: createIntegerSchema(0, 365),
});

export const contactEndpoints = {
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
} satisfies Endpoints;
