import type { Input } from '@treuva/domain/contract/endpoints';
import { ITEM_DEFAULTS, itemSchema } from '@treuva/domain/contract/items';
import { useSchemaForm } from '../form';

export type ItemValues = Required<Input<'createItem'>>;

const NEW_ITEM_VALUES: ItemValues = {
  ...ITEM_DEFAULTS,
  name: '',
  unitPriceChf: '',
  imageFileIds: [],
  attachmentFileIds: [],
  variants: [],
};

export function useItemForm(initialValues?: Partial<ItemValues>) {
  const defaultValues: ItemValues = { ...NEW_ITEM_VALUES, ...initialValues };
  return useSchemaForm(itemSchema, defaultValues);
}

export type ItemFormControl = ReturnType<typeof useItemForm>['control'];
