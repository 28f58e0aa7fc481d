import type { InferType } from 'yup';
import { completeAddress } from '../address';
import type { contactSchema, ContactType, ContactValues } from '../contract/contacts';
import { createValidationError } from '../errors/apiError';
import { DEFAULT_LANGUAGE } from '../languages';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

type ContactInput = InferType<typeof contactSchema>;

export function formatPersonName(person: Pick<ContactInput, 'firstName' | 'lastName'>): string {
  return [person.firstName, person.lastName].filter(Boolean).join(' ');
}

/** A filter for customers or for suppliers also matches contacts that are both. */
export function listMatchingTypes(filter: ContactType): ContactType[] {
  return filter === 'both' ? ['both'] : [filter, 'both'];
}

/** Applies the defaults. Without `name`, the first and last name are joined. */
export function completeContact(input: ContactInput): ContactValues {
  const name = input.name || formatPersonName(input);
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
    iban: input.iban ?? null,
    address: completeAddress(input.address),
    language: input.language ?? DEFAULT_LANGUAGE,
    paymentTermDays: input.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS,
  };
}

/** Absent fields and address parts keep their value. A person's `name` follows its parts. */
export function applyContactChanges(contact: ContactValues, changes: ContactInput): ContactValues {
  const merged = { ...contact, ...changes, address: { ...contact.address, ...changes.address } };
  const personName = formatPersonName(merged);
  const isRenamedPerson =
    merged.kind === 'person' &&
    (contact.kind !== 'person' || personName !== formatPersonName(contact));
  const defaultName = isRenamedPerson && personName ? personName : contact.name;
  return completeContact({ ...merged, name: changes.name ?? defaultName });
}
