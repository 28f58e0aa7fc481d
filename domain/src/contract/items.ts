import { array, boolean, object } from 'yup';
import { percentageSchema, unitPriceSchema, vatRateSchema } from '../schemas/decimals';
import { createChoiceSchema, idInputSchema, uuidSchema } from '../schemas/primitives';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../schemas/text';
import { STANDARD_VAT_RATE, type VatRate } from '../vatRates';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

/** Applies to images and to attachments separately. */
export const MAX_ITEM_FILES = 10;
export const MAX_ITEM_VARIANTS = 100;

export const ITEM_TYPES = ['service', 'product'] as const;
type ItemType = (typeof ITEM_TYPES)[number];

export interface ItemVariant {
  id: string;
  itemId: string;
  name: string;
  sku: string | null;
  priceOverrideChf: string | null;
}

export interface Item {
  id: string;
  companyId: string;
  type: ItemType;
  name: string;
  description: string;
  unit: string;
  unitPriceChf: string;
  discountPct: string;
  vatRate: VatRate;
  imageFileIds: string[];
  attachmentFileIds: string[];
  variants: ItemVariant[];
  archived: boolean;
}

export const ITEM_DEFAULTS = {
  type: 'service',
  description: '',
  unit: '',
  discountPct: '0',
  vatRate: STANDARD_VAT_RATE,
  archived: false,
} satisfies Partial<Item>;

export const variantSchema = object({
  /** Names an existing variant of the item, which then keeps its id. */
  id: uuidSchema,
  name: createRequiredTextSchema(200),
  sku: createNullableTextSchema(60),
  priceOverrideChf: unitPriceSchema.nullable(),
});

const fileIdsSchema = array(uuidSchema.required('required')).max(MAX_ITEM_FILES, 'too_many');

export const itemSchema = object({
  type: createChoiceSchema(ITEM_TYPES),
  name: createRequiredTextSchema(200),
  description: createTextSchema(2000, { multiline: true }),
  unit: createTextSchema(30),
  unitPriceChf: unitPriceSchema.required('required'),
  discountPct: percentageSchema,
  vatRate: vatRateSchema,
  imageFileIds: fileIdsSchema,
  attachmentFileIds: fileIdsSchema,
  variants: array(variantSchema).max(MAX_ITEM_VARIANTS, 'too_many'),
});

export const itemEndpoints = {
  listItems: {
    method: 'GET',
    path: '/items',
    access: 'records.read',
    summary: 'List items by name. `q` searches names, descriptions, variants and SKUs.',
    input: object({
      ...pageFields,
      q: createTextSchema(100),
      type: createChoiceSchema(ITEM_TYPES),
      archived: boolean(),
    }),
    output: declareJson<Page<Item>>(),
  },
  getItem: {
    method: 'GET',
    path: '/items/:id',
    access: 'records.read',
    summary: 'Read an item.',
    input: idInputSchema,
    output: declareJson<Item>(),
  },
  createItem: {
    method: 'POST',
    path: '/items',
    access: 'items.write',
    summary: 'Create a product or service.',
    input: itemSchema,
    output: declareJson<Item>(),
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    access: 'items.write',
    summary: 'Change an item. Only an Owner or Admin can change `archived`.',
    input: itemSchema.partial().concat(idInputSchema).shape({ archived: boolean() }),
    output: declareJson<Item>(),
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    access: 'items.delete',
    summary: 'Delete an item that is on no issued invoice.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
} satisfies Endpoints;
