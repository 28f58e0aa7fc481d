import type { Item } from '@treuva/domain/contract/items';
import { formatChf } from '@treuva/domain/money';

export function formatItemPrice({ unitPriceChf, unit }: Item): string {
  return unit ? `${formatChf(unitPriceChf)} / ${unit}` : formatChf(unitPriceChf);
}
