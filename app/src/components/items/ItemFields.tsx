import { ITEM_TYPES } from '@treuva/domain/contract/items';
import { useTranslation } from 'react-i18next';
import { Fill, Row } from '../common';
import { useIsVatRegistered } from '../company/useIsVatRegistered';
import { SegmentedField, SelectField, TextField, VAT_RATE_OPTIONS } from '../form';
import type { ItemFormControl } from './useItemForm';

export function ItemFields({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  return (
    <>
      <SegmentedField
        control={control}
        name="type"
        label={t('items.fields.type')}
        options={ITEM_TYPES.map(value => ({ value, label: t(`items.types.${value}`) }))}
      />
      <TextField control={control} name="name" label={t('items.fields.name')} />
      <Row $align="flex-start">
        <Fill $weight={4}>
          <TextField
            control={control}
            name="unitPriceChf"
            label={t('items.fields.unitPrice')}
            kind="decimal"
            suffix="CHF"
          />
        </Fill>
        <Fill $weight={3}>
          <TextField
            control={control}
            name="unit"
            label={t('items.fields.unit')}
            placeholder={t('items.fields.unitExample')}
          />
        </Fill>
      </Row>
      <Row $align="flex-start">
        <Fill $weight={4}>
          <TextField
            control={control}
            name="discountPct"
            label={t('items.fields.discount')}
            kind="decimal"
            suffix="%"
          />
        </Fill>
        <Fill $weight={3}>
          {isVatRegistered && (
            <SelectField
              control={control}
              name="vatRate"
              label={t('common.vatRate')}
              options={VAT_RATE_OPTIONS}
            />
          )}
        </Fill>
      </Row>
      <TextField
        control={control}
        name="description"
        label={t('items.fields.description')}
        kind="multiline"
      />
    </>
  );
}
