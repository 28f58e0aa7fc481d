import type { RecentSupplier } from '@treuva/domain/contract/expenses';
import BookUser from 'lucide-react-native/icons/book-user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Column, FilterBar, FilterChip } from '../../common';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import { PickerField, TextField } from '../../form';
import type { FieldGroupProps } from './useReadingWarnings';

/** The supplier is a typed name, an earlier supplier or a contact. */
export function SupplierField({
  form,
  warnings,
  completions,
}: FieldGroupProps & { completions: RecentSupplier[] }) {
  const { control, setValue } = form;
  const { t } = useTranslation();
  const contactPicker = useDisclosure();
  const [supplier, contactId] = useWatch({ control, name: ['supplier', 'contactId'] });

  function selectSupplier(name: string, id: string | null) {
    setValue('supplier', name, { shouldDirty: true, shouldValidate: true });
    setValue('contactId', id, { shouldDirty: true });
  }

  return (
    <Column $gap={4}>
      {contactId ? (
        <PickerField
          label={t('expenses.supplier')}
          displayValue={supplier}
          icon={BookUser}
          onPress={contactPicker.open}
          onClear={() => selectSupplier(supplier, null)}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="supplier"
            kind="name"
            label={t('expenses.supplier')}
            warning={warnings.supplier}
          />
          <FilterBar>
            <FilterChip
              label={t('expenses.editor.pickContact')}
              icon={BookUser}
              onPress={contactPicker.open}
            />
            {completions.map(completion => (
              <FilterChip
                key={completion.supplier}
                label={completion.supplier}
                onPress={() => selectSupplier(completion.supplier, completion.contactId)}
              />
            ))}
          </FilterBar>
        </>
      )}
      {contactPicker.isOpen && (
        <ContactPickerSheet
          type="supplier"
          allowsCreate
          onSelect={({ name, id }) => selectSupplier(name, id)}
          onClose={contactPicker.close}
        />
      )}
    </Column>
  );
}
