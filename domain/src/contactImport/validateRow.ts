import { completeContact } from '../contacts/contactValues';
import { IMPORT_FIELDS, type InvalidValue } from '../contract/contactImport';
import { contactSchema, type ContactValues } from '../contract/contacts';
import { ApiError } from '../errors/apiError';
import type { FieldErrors } from '../errors/fieldErrors';
import { validateInput } from '../schemas/validate';
import type { RowInput } from './rowInput';

interface ValidatedRow {
  /** Null if `invalidValues` fail the row. Otherwise they are left out of the contact. */
  contact: ContactValues | null;
  invalidValues: InvalidValue[];
}

const FOREIGN_IDENTIFIER_PATTERN = /^(?!CH|LI)[A-Z]{2,3}[- ]?\d\d/i;

function listInvalidValues({ address, ...input }: RowInput, errors: FieldErrors): InvalidValue[] {
  const values: Partial<Record<string, string | null>> = { ...input, ...address };
  return IMPORT_FIELDS.flatMap(field => {
    const code = errors[field] ?? errors[`address.${field}`];
    return code ? [{ field, code, value: values[field] ?? '' }] : [];
  });
}

function parseContact(input: object): ContactValues {
  return completeContact(validateInput(contactSchema, input));
}

/**
 * Applies the rules of the contact form. An unusable address and a foreign VAT number or IBAN are
 * left out. Any other invalid value fails the row.
 */
export function validateRow(input: RowInput): ValidatedRow {
  try {
    return { contact: parseContact(input), invalidValues: [] };
  } catch (error) {
    if (!(error instanceof ApiError) || !error.fields) throw error;
    const invalidValues = listInvalidValues(input, error.fields);
    const isOmissible = ({ field, value }: InvalidValue) =>
      field in input.address ||
      ((field === 'uid' || field === 'iban') && FOREIGN_IDENTIFIER_PATTERN.test(value));
    const fatalValues = invalidValues.filter(value => !isOmissible(value));
    if (fatalValues.length > 0) return { contact: null, invalidValues: fatalValues };

    const omittedKeys: string[] = invalidValues.map(({ field }) =>
      field in input.address ? 'address' : field,
    );
    const validEntries = Object.entries(input).filter(([key]) => !omittedKeys.includes(key));
    return { contact: parseContact(Object.fromEntries(validEntries)), invalidValues };
  }
}
