import { isDeepStrictEqual } from 'node:util';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ITEM_DEFAULTS, type Item, type ItemVariant } from '@treuva/domain/contract/items';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import { foldText } from '@treuva/domain/foldText';
import { truncateCodePoints } from '@treuva/domain/textLength';
import { lockCompany } from '../company/queries';
import { assertPermission, type WriteContext } from '../context';
import { insertRows } from '../db/insertRows';
import { getItem, lockItem, MAX_SORT_NAME_LENGTH } from './queries';
import type { ItemRow } from './tables';

type VariantInput = NonNullable<Input<'createItem'>['variants']>[number];

function completeVariants(
  itemId: string,
  inputs: VariantInput[],
  storedVariants: ItemVariant[],
): ItemVariant[] {
  const givenIds = inputs.flatMap(input => input.id ?? []);
  const unknownId = givenIds.find(id => !storedVariants.some(variant => variant.id === id));
  if (unknownId) throw new ApiError('item_not_found', { id: unknownId });
  if (new Set(givenIds).size < givenIds.length)
    throw createValidationError({ variants: 'invalid' });

  return inputs.map(({ id = crypto.randomUUID(), name, sku = null, priceOverrideChf = null }) => ({
    id,
    itemId,
    name,
    sku,
    priceOverrideChf,
  }));
}

function toItemRow({ variants, imageFileIds, attachmentFileIds, ...columns }: Item): ItemRow {
  const variantTexts = variants.flatMap(variant => [variant.name, variant.sku]);
  return {
    ...columns,
    sortName: truncateCodePoints(foldText(columns.name), MAX_SORT_NAME_LENGTH),
    searchText: foldText([columns.name, columns.description, ...variantTexts].join(' ')),
  };
}

function toVariantRows({ companyId, variants }: Item) {
  return variants.map((variant, position) => ({ ...variant, companyId, position }));
}

function toFileLinkRows({ id: itemId, companyId, imageFileIds, attachmentFileIds }: Item) {
  const toRows = (usage: 'image' | 'attachment', fileIds: string[]) =>
    fileIds.map((fileId, position) => ({ companyId, itemId, usage, position, fileId }));
  return [...toRows('image', imageFileIds), ...toRows('attachment', attachmentFileIds)];
}

/** Updates kept variants in place, because invoice lines reference them. */
async function replaceVariants({ db, companyId }: WriteContext, item: Item) {
  const { id: itemId, variants } = item;
  const keptIds = variants.map(variant => variant.id);
  await db
    .deleteFrom('itemVariants')
    .where(eb => eb.and({ companyId, itemId }))
    .where(eb => eb.not(eb('id', '=', eb.fn.any(eb.val(keptIds)))))
    .execute();
  if (variants.length === 0) return;
  await db
    .insertInto('itemVariants')
    .values(toVariantRows(item))
    .onConflict(conflict =>
      conflict.columns(['id', 'companyId']).doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        sku: ref('excluded.sku'),
        priceOverrideChf: ref('excluded.priceOverrideChf'),
        position: ref('excluded.position'),
      })),
    )
    .execute();
}

async function replaceFileLinks({ db, companyId }: WriteContext, item: Item) {
  await db
    .deleteFrom('itemFiles')
    .where(eb => eb.and({ companyId, itemId: item.id }))
    .execute();
  await insertRows(db, 'itemFiles', toFileLinkRows(item));
}

export async function createItem(
  context: WriteContext,
  { variants = [], ...fields }: Input<'createItem'>,
): Promise<Item> {
  const id = crypto.randomUUID();
  const item: Item = {
    id,
    companyId: context.companyId,
    ...ITEM_DEFAULTS,
    imageFileIds: [],
    attachmentFileIds: [],
    ...fields,
    variants: completeVariants(id, variants, []),
  };
  await context.db.insertInto('items').values(toItemRow(item)).execute();
  await insertRows(context.db, 'itemVariants', toVariantRows(item));
  await insertRows(context.db, 'itemFiles', toFileLinkRows(item));
  return item;
}

export async function updateItem(
  context: WriteContext,
  { id, variants, ...fields }: Input<'updateItem'>,
): Promise<Item> {
  const stored = await lockItem(context, id);
  const item: Item = {
    ...stored,
    ...fields,
    variants: variants ? completeVariants(id, variants, stored.variants) : stored.variants,
  };
  if (item.archived !== stored.archived) assertPermission(context.role, 'items.delete');

  await context.db
    .updateTable('items')
    .set(toItemRow(item))
    .where(eb => eb.and({ companyId: context.companyId, id }))
    .execute();
  if (!isDeepStrictEqual(item.variants, stored.variants)) await replaceVariants(context, item);
  if (!isDeepStrictEqual(toFileLinkRows(item), toFileLinkRows(stored))) {
    await replaceFileLinks(context, item);
  }
  return item;
}

/** Draft lines keep their copied values and lose only the link to the item. */
export async function deleteItem(context: WriteContext, { id }: { id: string }): Promise<void> {
  const { db, companyId } = context;
  // Sending takes the same lock, so no draft with this item can be issued after the check.
  await lockCompany(context);
  await getItem(context, { id });
  const issuedLine = await db
    .selectFrom('invoiceLines')
    .innerJoin('invoices', join =>
      join.onRef('invoices.id', '=', 'invoiceId').on('invoices.companyId', '=', companyId),
    )
    .select('invoiceId')
    .where('itemId', '=', id)
    .where('invoices.number', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (issuedLine) throw new ApiError('item_in_use');
  await db
    .deleteFrom('items')
    .where(eb => eb.and({ companyId, id }))
    .execute();
}
