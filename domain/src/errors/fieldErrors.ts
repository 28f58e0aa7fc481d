/** Each message follows the field's path, as in "lines[0].quantity is required". */
export const FIELD_ERROR_MESSAGES = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'is too long',
  too_short: 'is too short',
  too_many: 'has too many entries',
  too_large: 'is too large',
  too_small: 'is too small',
  too_many_decimals: 'has too many decimals',
  must_be_positive: 'must be greater than zero',
  must_not_be_negative: 'must not be negative',
  already_used: 'is already in use',
  invalid_characters: 'contains characters that are not allowed',
  invalid_number: 'is not a number',
  invalid_percentage: 'must be between 0 and 100',
  invalid_choice: 'is not one of the allowed values',
  invalid_date: 'is not an existing date in the form YYYY-MM-DD',
  date_in_future: 'must not be in the future',
  date_before_start: 'must not be before the start date',
  invalid_email: 'is not an e-mail address',
  invalid_country: 'is not a two-letter country code',
  invalid_uid: 'is not a UID in the form CHE-123.456.789',
  invalid_iban: 'is not a valid Swiss or Liechtenstein IBAN',
  unexpected_qr_iban: 'is a QR-IBAN, which belongs in qrIban',
  expected_qr_iban: 'is an ordinary IBAN, which belongs in iban',
  invalid_reference: 'is not a valid QR or creditor reference',
  invalid_account: 'is not a four-digit account number',
  same_account: 'must differ from the other account',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERROR_MESSAGES;

/** Keyed by path, such as `address.zip` or `lines[0].quantity`. */
export type FieldErrors = Record<string, FieldErrorCode>;

/** Schemas use codes as their messages. A built-in yup message maps to `invalid`. */
export function toFieldErrorCode(message: string): FieldErrorCode {
  return message in FIELD_ERROR_MESSAGES ? (message as FieldErrorCode) : 'invalid';
}
