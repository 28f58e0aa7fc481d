import type { InferType } from 'yup';
import { completeAddress } from '../address';
import type { contactSchema, ContactValues } from '../contract/contacts';
import { createValidationError } from '../errors/apiError';
import { DEFAULT_LANGUAGE } from '../languages';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

/** Applies the defaults. Without `name`, the first and last name are joined. */
export function completeContact(input: InferType<typeof contactSchema>): ContactValues {
  const personName = [input.firstName, input.lastName].filter(Boolean).join(' ');
  const name = input.name || personName;
  if (!name) throw createValidationError({ name: 'required' });
  return {
    kind: input.kind ?? (input.name ? 'company' : 'person'),
    type: input.type ?? 'customer',
    name,
    firstName: input.firstName ?? null,
    lastName: input.lastName ?? null,
    uid: input.uid ?? null,
    email: input.email ?? null,
    phone: input.phone ?? null,
    address: completeAddress(input.address),
    language: input.language ?? DEFAULT_LANGUAGE,
    paymentTermDays: input.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS,
  };
}
