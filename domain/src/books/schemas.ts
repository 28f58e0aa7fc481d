import { array, object, ref } from 'yup';
import { moneySchema, positiveMoneySchema, vatRateSchema } from '../schemas/decimals';
import { accountNumberSchema, dateSchema } from '../schemas/primitives';
import {
  convertEmptyToNull,
  createNullableTextSchema,
  createRequiredTextSchema,
} from '../schemas/text';
import { ACCOUNTS } from './accounts';

export const MAX_ENTRY_ROWS = 100;
const MAX_OPENING_BALANCES = 500;
const MAX_ACCOUNT_NAME_LENGTH = 80;

export const requiredAccountSchema = accountNumberSchema
  .transform(convertEmptyToNull)
  .required('required');

/** An account that must differ from the sibling field `otherField`. */
function createOtherAccountSchema(otherField: string) {
  return requiredAccountSchema.test(
    'different',
    'same_account',
    (account, context) => !account || account !== context.resolve(ref(otherField)),
  );
}

const translationSchema = createNullableTextSchema(MAX_ACCOUNT_NAME_LENGTH);

export const accountSchema = object({
  number: requiredAccountSchema,
  /** Used for every language that `translations` leaves out. */
  name: createRequiredTextSchema(MAX_ACCOUNT_NAME_LENGTH),
  translations: object({
    de: translationSchema,
    fr: translationSchema,
    it: translationSchema,
    en: translationSchema,
  })
    .optional()
    .default(undefined),
});

const manualRowSchema = object({
  debitAccount: requiredAccountSchema,
  creditAccount: createOtherAccountSchema('debitAccount'),
  amount: positiveMoneySchema.required('required'),
  vatRate: vatRateSchema.transform((rate: unknown) => (rate === 'none' ? null : rate)).nullable(),
});

export const manualEntrySchema = object({
  /** Today by default. */
  date: dateSchema,
  note: createNullableTextSchema(500),
  rows: array(manualRowSchema)
    .required('required')
    .min(1, 'required')
    .max(MAX_ENTRY_ROWS, 'too_many'),
});

export const reasonSchema = object({ reason: createRequiredTextSchema(500) });

export const manualCorrectionSchema = manualEntrySchema.concat(reasonSchema);

export const accountMoveSchema = reasonSchema.shape({
  fromAccount: requiredAccountSchema,
  toAccount: createOtherAccountSchema('fromAccount'),
});

const openingBalanceSchema = object({
  account: requiredAccountSchema.notOneOf([ACCOUNTS.opening], 'invalid_choice'),
  balance: moneySchema.required('required'),
});

export const openingBalancesSchema = object({
  date: dateSchema.required('required'),
  balances: array(openingBalanceSchema).required('required').max(MAX_OPENING_BALANCES, 'too_many'),
});

export const lockSchema = object({ lockDate: dateSchema.required('required') });

/** Without `lockDate`, every period is reopened. */
export const reopenSchema = reasonSchema.shape({ lockDate: dateSchema.nullable() });
