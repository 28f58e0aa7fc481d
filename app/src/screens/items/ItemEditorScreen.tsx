import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen } from '../../components/common';
import { createSubmitAction } from '../../components/form';
import { ItemFields } from '../../components/items/ItemFields';
import { ItemFilesField } from '../../components/items/ItemFilesField';
import { useItemForm } from '../../components/items/useItemForm';
import { VariantsField } from '../../components/items/VariantsField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCreateItemMutation, useUpdateItemMutation } from '../../services/items';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const item = route.params?.item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const form = useItemForm(item);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const uploads = useRef<Promise<void>[]>([]);

  const submitForm = createSubmitAction(form, async values => {
    const { id } = await (
      item ? updateItem({ id: item.id, ...values }) : createItem(values)
    ).unwrap();
    allowLeaving();
    if (item) navigation.goBack();
    else navigation.replace('ItemDetail', { itemId: id });
  });

  function trackUpload(upload: Promise<void>) {
    uploads.current.push(upload);
  }

  async function saveItem() {
    await Promise.all(uploads.current);
    await submitForm();
  }

  return (
    <EditorScreen title={item ? t('items.one') : t('common.create.item')} onSave={saveItem}>
      <Card>
        <ItemFields control={form.control} />
      </Card>
      <VariantsField control={form.control} />
      <ItemFilesField control={form.control} name="imageFileIds" onUploadStart={trackUpload} />
      <ItemFilesField control={form.control} name="attachmentFileIds" onUploadStart={trackUpload} />
    </EditorScreen>
  );
}
