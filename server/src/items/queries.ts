import type { Input, Output } from '@treuva/domain/contract/endpoints';
import type { Item } from '@treuva/domain/contract/items';
import { foldText } from '@treuva/domain/foldText';
import { uuidSchema } from '@treuva/domain/schemas/primitives';
import { createTextSchema } from '@treuva/domain/schemas/text';
import { sql } from 'kysely';
import type { CompanyContext, WriteContext } from '../context';
import { fetchPage } from '../db/pagination';
import { getFirstRow } from '../db/queries';
import type { ItemRow } from './tables';

export const MAX_SORT_NAME_LENGTH = 100;

const BY_NAME = {
  direction: 'asc',
  keys: [
    {
      column: 'sortName',
      property: 'sortName',
      schema: createTextSchema(2 * MAX_SORT_NAME_LENGTH),
    },
    { column: 'id', property: 'id', schema: uuidSchema },
  ],
} as const;

function selectItems({ db, companyId }: CompanyContext) {
  return db.selectFrom('items').selectAll().where('companyId', '=', companyId);
}

async function loadItemDetails(
  { db, companyId }: CompanyContext,
  rows: ItemRow[],
): Promise<Item[]> {
  if (rows.length === 0) return [];
  const itemIds = rows.map(row => row.id);
  const variants = await db
    .selectFrom('itemVariants')
    .select(['id', 'itemId', 'name', 'sku', 'priceOverrideChf'])
    .where('companyId', '=', companyId)
    .where('itemId', 'in', itemIds)
    .orderBy('position')
    .execute();
  const files = await db
    .selectFrom('itemFiles')
    .select(['itemId', 'usage', 'fileId'])
    .where('companyId', '=', companyId)
    .where('itemId', 'in', itemIds)
    .orderBy('position')
    .execute();

  return rows.map(({ sortName, searchText, ...row }) => {
    const getFileIds = (usage: 'image' | 'attachment') =>
      files.filter(file => file.itemId === row.id && file.usage === usage).map(file => file.fileId);
    return {
      ...row,
      variants: variants.filter(variant => variant.itemId === row.id),
      imageFileIds: getFileIds('image'),
      attachmentFileIds: getFileIds('attachment'),
    };
  });
}

/** Ids that are unknown or belong to another company are left out of the result. */
export async function findItemsByIds(context: CompanyContext, ids: string[]): Promise<Item[]> {
  if (ids.length === 0) return [];
  return loadItemDetails(context, await selectItems(context).where('id', 'in', ids).execute());
}

export async function getItem(context: CompanyContext, { id }: { id: string }): Promise<Item> {
  return getFirstRow(await findItemsByIds(context, [id]));
}

export async function lockItem(context: WriteContext, id: string): Promise<Item> {
  const rows = await selectItems(context).where('id', '=', id).forNoKeyUpdate().execute();
  return getFirstRow(await loadItemDetails(context, rows));
}

export async function listItems(
  context: CompanyContext,
  input: Input<'listItems'>,
): Promise<Output<'listItems'>> {
  let query = selectItems(context).where('archived', '=', input.archived ?? false);
  if (input.type) query = query.where('type', '=', input.type);
  const terms = foldText(input.q ?? '').split(' ');
  for (const term of terms.filter(Boolean)) {
    query = query.where(sql<boolean>`strpos(search_text, ${term}) > 0`);
  }
  const page = await fetchPage(query, BY_NAME, input);
  return { ...page, items: await loadItemDetails(context, page.items) };
}
