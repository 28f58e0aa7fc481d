import { object } from 'yup';
import { isQrIban, isSwissIban, normalizeIban } from '../swiss/iban';
import { parseUid } from '../swiss/uid';
import { convertToUpperCase, createNullableTextSchema, transformString } from './text';

/** The lengths are those of a structured QR-bill address. */
export const addressSchema = object({
  street: createNullableTextSchema(70),
  buildingNumber: createNullableTextSchema(16),
  zip: createNullableTextSchema(16),
  city: createNullableTextSchema(35),
  country: createNullableTextSchema(60)
    .transform(convertToUpperCase)
    .matches(/^[A-Z]{2}$/, 'invalid_country'),
})
  .default(undefined)
  .optional();

/** A wrong check digit is accepted here; forms show it as a warning. */
export const uidSchema = createNullableTextSchema(30)
  .transform(transformString(input => parseUid(input) ?? input))
  .test('uid', 'invalid_uid', uid => !uid || parseUid(uid) !== null);

/** Accepts both an ordinary IBAN and a QR-IBAN. */
export const anyIbanSchema = createNullableTextSchema(40)
  .transform(transformString(normalizeIban))
  .test('iban', 'invalid_iban', iban => !iban || isSwissIban(iban));

export const ibanSchema = anyIbanSchema.test(
  'kind',
  'unexpected_qr_iban',
  iban => !iban || !isQrIban(iban),
);

export const qrIbanSchema = anyIbanSchema.test(
  'kind',
  'expected_qr_iban',
  iban => !iban || !isSwissIban(iban) || isQrIban(iban),
);
