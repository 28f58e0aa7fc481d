import type { InvoiceLineValues } from '../contract/invoices';
import type { Item, ItemVariant } from '../contract/items';
import { ApiError } from '../errors/apiError';
import { formatAmount } from '../money';
import { STANDARD_VAT_RATE } from '../vatRates';
import type { InvoiceLineInput } from './schemas';

export const FREE_TEXT_LINE: InvoiceLineValues = {
  itemId: null,
  variantId: null,
  name: null,
  variantName: null,
  description: '',
  unit: '',
  quantity: '1',
  unitPrice: '0.00',
  discountPct: '0',
  vatRate: STANDARD_VAT_RATE,
};

/** Copies an item's current values. Later changes to the item do not reach the line. */
export function createLineFromItem(item: Item, variant?: ItemVariant): InvoiceLineValues {
  return {
    itemId: item.id,
    variantId: variant?.id ?? null,
    name: item.name,
    variantName: variant?.name ?? null,
    description: item.description,
    unit: item.unit,
    quantity: '1',
    unitPrice: variant?.priceOverrideChf ?? item.unitPriceChf,
    discountPct: item.discountPct,
    vatRate: item.vatRate,
  };
}

/**
 * Fills in what `input` leaves out from its item. If the item or variant is not in `items`, a line
 * that already holds its copied name and price only loses the link; any other line is rejected.
 */
export function completeLine(input: InvoiceLineInput, items: readonly Item[]): InvoiceLineValues {
  const item = items.find(({ id }) => id === input.itemId);
  const variant = item?.variants.find(({ id }) => id === input.variantId);
  const hasCopiedValues = Boolean(input.name && input.unitPrice);
  if (!hasCopiedValues) {
    if (input.itemId && !item) throw new ApiError('item_not_found', { id: input.itemId });
    if (input.variantId && !variant) throw new ApiError('item_not_found', { id: input.variantId });
  }
  const defaults = item ? createLineFromItem(item, variant) : FREE_TEXT_LINE;
  return { ...defaults, ...input, itemId: defaults.itemId, variantId: defaults.variantId };
}

/** The item and variant names, or the description of a free-text line. */
export function getLineTitle({ name, variantName, description }: InvoiceLineValues): string {
  return [name ?? description, variantName].filter(Boolean).join(', ');
}

/** Formats as `1’200 kg`. */
export function formatQuantity({ quantity, unit }: InvoiceLineValues): string {
  return `${formatAmount(quantity)} ${unit}`.trim();
}

/** Formats as `2 h × 150.00`. */
export function formatQuantityAndPrice(line: InvoiceLineValues): string {
  return `${formatQuantity(line)} × ${formatAmount(line.unitPrice)}`;
}
