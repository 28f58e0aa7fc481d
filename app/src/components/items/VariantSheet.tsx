import { variantSchema } from '@treuva/domain/contract/items';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField, useSchemaForm } from '../form';
import type { ItemValues } from './useItemForm';

export type Variant = ItemValues['variants'][number];

interface VariantSheetProps {
  variant?: Variant;
  onSave: (variant: Variant) => void;
  onClose: () => void;
}

const NEW_VARIANT: Variant = { name: '', sku: null, priceOverrideChf: null };

export function VariantSheet({ variant = NEW_VARIANT, onSave, onClose }: VariantSheetProps) {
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
      <TextField
        control={form.control}
        name="name"
        label={t('items.fields.name')}
        placeholder={t('items.variants.nameExample')}
      />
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
