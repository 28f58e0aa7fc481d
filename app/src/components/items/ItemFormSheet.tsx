import type { Item } from '@treuva/domain/contract/items';
import { useTranslation } from 'react-i18next';
import { useCreateItemMutation } from '../../services/items';
import { FormSheet } from '../form';
import { ItemFields } from './ItemFields';
import { useItemForm } from './useItemForm';

interface ItemFormSheetProps {
  initialName?: string;
  /** Called after `onClose`. */
  onSaved: (item: Item) => void;
  onClose: () => void;
}

/** Creates an item without leaving the current screen. */
export function ItemFormSheet({ initialName = '', onSaved, onClose }: ItemFormSheetProps) {
  const { t } = useTranslation();
  const [createItem] = useCreateItemMutation();
  const form = useItemForm({ name: initialName });
  return (
    <FormSheet
      title={t('common.create.item')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        const item = await createItem(values).unwrap();
        onClose();
        onSaved(item);
      }}
    >
      <ItemFields control={form.control} />
    </FormSheet>
  );
}
