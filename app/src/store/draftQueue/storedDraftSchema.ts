import {
  percentageSchema,
  quantitySchema,
  unitPriceSchema,
  vatRateSchema,
} from '@treuva/domain/schemas/decimals';
import { dateSchema, uuidSchema } from '@treuva/domain/schemas/primitives';
import { array, boolean, number, object, string } from 'yup';

/** Raise it when LocalDraft changes shape, and convert older entries when they are read. */
export const DRAFT_FORMAT_VERSION = 1;

const nullableTextSchema = string().nullable().defined();
const nullableDateSchema = dateSchema.nullable().defined();

const lineSchema = object({
  key: string().required(),
  itemId: nullableTextSchema,
  variantId: nullableTextSchema,
  name: nullableTextSchema,
  variantName: nullableTextSchema,
  description: string().defined(),
  unit: string().defined(),
  quantity: quantitySchema.required(),
  unitPrice: unitPriceSchema.required(),
  discountPct: percentageSchema.required(),
  vatRate: vatRateSchema.required(),
});

const valuesSchema = object({
  contact: object({ id: uuidSchema.required(), name: string().defined() }).nullable().defined(),
  issueDate: nullableDateSchema,
  serviceDateFrom: nullableDateSchema,
  serviceDateTo: nullableDateSchema,
  message: nullableTextSchema,
  readyToSend: boolean().required(),
  lines: array(lineSchema).required(),
});

/** Checks the shape only. A draft that the server would reject must still be restored. */
export const storedDraftSchema = object({
  formatVersion: number().oneOf([DRAFT_FORMAT_VERSION]).required(),
  draft: object({
    localId: uuidSchema.required(),
    invoiceId: uuidSchema.required(),
    userId: uuidSchema.required(),
    companyId: uuidSchema.required(),
    version: number().nullable().defined(),
    values: valuesSchema.required(),
    editedValues: valuesSchema.nullable().defined(),
    needsSync: boolean().required(),
    pendingRequest: object({ idempotencyKey: string().required(), fields: object().required() })
      .nullable()
      .defined(),
    failure: object({ code: string().required(), message: string().defined() })
      .nullable()
      .defined(),
    isConflictCopy: boolean().required(),
  }).required(),
}).required();
