import type { Input } from '@treuva/domain/contract/endpoints';
import { ITEM_DEFAULTS, type ItemVariant } from '@treuva/domain/contract/items';
import { ApiError } from '@treuva/domain/errors/apiError';
import { matchesQuery } from '@treuva/domain/searchText';
import {
  compareNames,
  deleteRecord,
  getRecord,
  upsertRecord,
  toPage,
  type Handlers,
} from './records';

function completeVariants(
  itemId: string,
  inputs: Input<'createItem'>['variants'] = [],
): ItemVariant[] {
  return inputs.map(input => ({
    id: crypto.randomUUID(),
    itemId,
    sku: null,
    priceOverrideChf: null,
    ...input,
  }));
}

export const itemHandlers: Handlers = {
  listItems({ items }, { q = '', type, archived = false, ...page }) {
    const matches = [...items.values()]
      .filter(item => item.archived === archived && matchesQuery(item.name, q))
      .filter(item => !type || item.type === type);
    return toPage(matches.sort(compareNames), page);
  },
  getItem: ({ items }, { id }) => getRecord(items, id),
  createItem({ items, company }, input) {
    const id = crypto.randomUUID();
    return upsertRecord(items, {
      ...ITEM_DEFAULTS,
      imageFileIds: [],
      attachmentFileIds: [],
      ...input,
      id,
      companyId: company.id,
      variants: completeVariants(id, input.variants),
    });
  },
  updateItem({ items }, changes) {
    const item = { ...getRecord(items, changes.id), ...changes };
    return upsertRecord(items, { ...item, variants: completeVariants(item.id, item.variants) });
  },
  deleteItem({ items, invoices }, { id }) {
    const issuedLines = [...invoices.values()].flatMap(invoice =>
      invoice.number ? invoice.lines : [],
    );
    if (issuedLines.some(line => line.itemId === id)) throw new ApiError('item_in_use');
    return deleteRecord(items, id);
  },
};
