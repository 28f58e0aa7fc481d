import { array, boolean, object, type InferType } from 'yup';
import {
  percentageSchema,
  positiveMoneySchema,
  quantitySchema,
  unitPriceSchema,
  vatRateSchema,
} from '../schemas/decimals';
import { createEndDateSchema, dateSchema, uuidSchema } from '../schemas/primitives';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  transformString,
} from '../schemas/text';
import { isCreditorReference, isQrReference, normalizeReference } from '../swiss/reference';
import { VAT_RATES } from '../vatRates';

export const MAX_INVOICE_LINES = 500;

interface LineSource {
  itemId?: string | null;
  name?: string | null;
}

// The conditions are tests because when() clones its schema for every line.
export const invoiceLineSchema = object({
  itemId: uuidSchema.nullable(),
  variantId: uuidSchema.nullable(),
  name: createNullableTextSchema(200),
  variantName: createNullableTextSchema(200),
  description: createTextSchema(2000, { multiline: true }).test(
    'hasText',
    'required',
    (description, { parent }) => {
      const { itemId, name } = parent as LineSource;
      return Boolean(description || itemId || name);
    },
  ),
  unit: createTextSchema(30),
  quantity: quantitySchema,
  unitPrice: unitPriceSchema.test('hasPrice', 'required', (unitPrice, { parent }) =>
    Boolean(unitPrice || (parent as LineSource).itemId),
  ),
  discountPct: percentageSchema,
  vatRate: vatRateSchema,
});
export type InvoiceLineInput = InferType<typeof invoiceLineSchema>;

export const draftSchema = object({
  contactId: uuidSchema.required('required'),
  issueDate: dateSchema.nullable(),
  serviceDateFrom: dateSchema.nullable(),
  serviceDateTo: createEndDateSchema('serviceDateFrom').nullable(),
  message: createNullableTextSchema(2000, { multiline: true }),
  readyToSend: boolean(),
  isConflictCopy: boolean(),
  lines: array(invoiceLineSchema).max(MAX_INVOICE_LINES, 'too_many'),
});

export const carriedOverInvoiceSchema = object({
  contactId: uuidSchema.required('required'),
  number: createRequiredTextSchema(30),
  issueDate: dateSchema.required('required'),
  dueDate: createEndDateSchema('issueDate').required('required'),
  reference: createNullableTextSchema(40)
    .transform(transformString(normalizeReference))
    .test(
      'reference',
      'invalid_reference',
      reference => !reference || isQrReference(reference) || isCreditorReference(reference),
    ),
  grossByRate: array(
    object({
      vatRate: vatRateSchema.required('required'),
      gross: positiveMoneySchema.required('required'),
    }),
  )
    .required('required')
    .min(1, 'required')
    .max(VAT_RATES.length, 'too_many'),
  /** The total by default. */
  openAmount: positiveMoneySchema.nullable(),
});
export type CarriedOverInvoiceInput = InferType<typeof carriedOverInvoiceSchema>;
