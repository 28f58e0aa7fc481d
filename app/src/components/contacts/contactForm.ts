import { DEFAULT_PAYMENT_TERM_DAYS, formatPersonName } from '@treuva/domain/contacts/contactValues';
import { contactSchema, type ContactValues } from '@treuva/domain/contract/contacts';
import { formatIban } from '@treuva/domain/swiss/iban';
import { useLanguage } from '../../i18n/i18n';
import { toAddressValues, useSchemaForm } from '../form';

const contactFormSchema = contactSchema
  // The company name field is hidden for a person, whose name the server joins from its parts.
  .transform((values: ContactValues) =>
    values.kind === 'person' ? { ...values, name: '' } : values,
  )
  .test('name', (values, { createError }) => {
    const [path, name] =
      values.kind === 'person' ? ['lastName', formatPersonName(values)] : ['name', values.name];
    return Boolean(name) || createError({ path, message: 'required' });
  });

export function useContactForm(contact: Partial<ContactValues> = {}) {
  const userLanguage = useLanguage();
  const isPerson = contact.kind === 'person';
  // Saving joins the two name fields, so they must not hold less than the full name.
  const showsFullName =
    isPerson &&
    !(contact.firstName && contact.lastName) &&
    contact.name !== formatPersonName(contact);
  return useSchemaForm(contactFormSchema, {
    kind: contact.kind ?? 'company',
    type: contact.type ?? 'customer',
    name: isPerson ? '' : (contact.name ?? ''),
    firstName: showsFullName ? '' : (contact.firstName ?? ''),
    lastName: (showsFullName ? contact.name : contact.lastName) ?? '',
    uid: contact.uid ?? '',
    email: contact.email ?? '',
    phone: contact.phone ?? '',
    iban: formatIban(contact.iban ?? ''),
    address: toAddressValues(contact.address),
    language: contact.language ?? userLanguage,
    paymentTermDays: String(contact.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS),
  });
}

export type ContactForm = ReturnType<typeof useContactForm>;
