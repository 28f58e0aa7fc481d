import type { Item } from '@treuva/domain/contract/items';
import type { CompanyContext } from '../context';
import type { ItemRow } from './tables';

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

  return rows.map(row => {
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
  const rows = await context.db
    .selectFrom('items')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('id', 'in', ids)
    .execute();
  return loadItemDetails(context, rows);
}
