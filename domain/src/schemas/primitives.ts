import { number, object, string } from 'yup';
import { isCalendarDate, type CalendarDate } from '../dates';
import { LANGUAGES } from '../languages';
import { convertEmptyToNull, convertToLowerCase } from './text';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const uuidSchema = string().transform(convertToLowerCase).matches(UUID_PATTERN, 'invalid');

/** The input of an endpoint that takes nothing. */
export const emptyInputSchema = object({});

/** The input of an endpoint that takes only `:id`. */
export const idInputSchema = object({ id: uuidSchema.required('required') });

export const dateSchema = string<CalendarDate>()
  .transform(convertEmptyToNull)
  .nonNullable('required')
  .test('date', 'invalid_date', value => typeof value !== 'string' || isCalendarDate(value));

/** A date that must not precede the sibling field `startField`. */
export function createEndDateSchema(startField: string) {
  return dateSchema.test('order', 'date_before_start', (end, context) => {
    const start = (context.parent as Record<string, unknown>)[startField];
    return !end || typeof start !== 'string' || end >= start;
  });
}

export const dateRangeFields = { from: dateSchema, to: createEndDateSchema('from') };

export function createChoiceSchema<Choice extends string>(choices: readonly Choice[]) {
  return string<Choice>().oneOf(choices, 'invalid_choice');
}

export function createIntegerSchema(min: number, max: number) {
  return number()
    .typeError('invalid_number')
    .integer('invalid_number')
    .min(min, 'too_small')
    .max(max, 'too_large');
}

export const languageSchema = createChoiceSchema(LANGUAGES);

export const accountNumberSchema = string().matches(/^[1-9]\d{3}$/, 'invalid_account');

/** A value of a `bigint` sequence column. */
export const sequenceSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
