import type { Item, ItemVariant } from '@treuva/domain/contract/items';

export type ItemRow = Omit<Item, 'variants' | 'imageFileIds' | 'attachmentFileIds'> & {
  /** Both are folded with foldText(). */
  sortName: string;
  searchText: string;
};

export interface ItemTables {
  items: ItemRow;
  itemVariants: ItemVariant & { companyId: string; position: number };
  itemFiles: {
    companyId: string;
    itemId: string;
    usage: 'image' | 'attachment';
    position: number;
    fileId: string;
  };
}
