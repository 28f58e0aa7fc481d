import { MAX_ITEM_VARIANTS, variantSchema } from '@treuva/domain/contract/items';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, RowGroup, Section } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';
import type { ItemFormControl, ItemValues } from './useItemForm';
import { VariantRow } from './VariantRow';

type Variant = ItemValues['variants'][number];

interface VariantSheetProps {
  variant?: Variant;
  onSave: (variant: Variant) => void;
  onClose: () => void;
}

const NEW_VARIANT: Variant = { name: '', sku: null, priceOverrideChf: null };

function VariantSheet({ variant = NEW_VARIANT, onSave, onClose }: VariantSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(variantSchema, variant);
  return (
    <FormSheet
      title={t('items.variants.one')}
      form={form}
      submitLabel={t('common.done')}
      worksOffline
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('items.fields.name')} />
      <TextField
        control={form.control}
        name="priceOverrideChf"
        label={t('items.variants.price')}
        hint={t('items.variants.priceHint')}
        kind="decimal"
        suffix="CHF"
      />
      <TextField
        control={form.control}
        name="sku"
        label={t('items.variants.sku')}
        kind="identifier"
      />
    </FormSheet>
  );
}

export function VariantsField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation();
  const { value: variants, onChange } = useController({ control, name: 'variants' }).field;
  // An index past the last variant adds one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceVariant(index: number, replacements: Variant[]) {
    onChange([...variants.slice(0, index), ...replacements, ...variants.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <Section title={t('items.variants.title')}>
      <RowGroup>
        {variants.map((variant, index) => (
          <VariantRow
            key={index}
            variant={variant}
            trailing={
              <Row $gap={0}>
                <IconButton
                  icon={Pencil}
                  label={t('common.editNamed', { name: variant.name })}
                  onPress={() => setEditedIndex(index)}
                />
                <IconButton
                  icon={X}
                  label={t('common.removeNamed', { name: variant.name })}
                  color="secondary"
                  onPress={() => replaceVariant(index, [])}
                />
              </Row>
            }
          />
        ))}
        {variants.length < MAX_ITEM_VARIANTS && (
          <Button
            label={t('items.variants.add')}
            icon={Plus}
            variant="link"
            onPress={() => setEditedIndex(variants.length)}
          />
        )}
      </RowGroup>
      {editedIndex !== undefined && (
        <VariantSheet
          variant={variants[editedIndex]}
          onSave={variant => replaceVariant(editedIndex, [variant])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
