import type { VatRate } from '../vatRates';
import type { Endpoints } from './endpoint';

export const ITEM_TYPES = ['service', 'product'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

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

export const itemEndpoints = {} satisfies Endpoints;
