import { string } from 'yup';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function convertEmptyToNull(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/** Wraps `transform` for yup, which also passes values that are not strings. */
export function transformString(transform: (text: string) => string) {
  return (value: unknown): unknown => (typeof value === 'string' ? transform(value) : value);
}

// yup's own lowercase() and uppercase() throw a TypeError for an array or an object.
export const convertToLowerCase = transformString(text => text.toLowerCase());
export const convertToUpperCase = transformString(text => text.toUpperCase());

interface TextOptions {
  /** Keeps line breaks. Otherwise each run of white space becomes one space. */
  multiline?: boolean;
}

/** Trimmed, NFC-normalized text that may be empty or absent. */
export function createTextSchema(maxLength: number, { multiline = false }: TextOptions = {}) {
  const normalizeWhitespace = (text: string) =>
    multiline ? text.replace(/\r\n?/g, '\n') : text.replace(/\s+/g, ' ');
  return string()
    .transform(transformString(text => normalizeWhitespace(text).trim().normalize('NFC')))
    .max(maxLength, 'too_long')
    .test('storable', 'invalid_characters', text => !text || !UNSTORABLE_CHARACTER.test(text));
}

/** Text that must be present. It still rejects an empty string after `partial()`. */
export function createRequiredTextSchema(maxLength: number, options?: TextOptions) {
  return createTextSchema(maxLength, options).required('required');
}

/** Optional text for which an empty string means null. */
export function createNullableTextSchema(maxLength: number, options?: TextOptions) {
  return createTextSchema(maxLength, options).transform(convertEmptyToNull).nullable();
}

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z0-9à-öø-ÿ-]+\.)+[a-z0-9-]{2,}$/;

export const emailSchema = createNullableTextSchema(254)
  .transform(convertToLowerCase)
  .matches(EMAIL_PATTERN, 'invalid_email');
