import type { CarriedOverInvoiceInput } from '@treuva/domain/invoices/schemas';
import { VAT_RATES, type VatRate } from '@treuva/domain/vatRates';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Fill, Row } from '../common';
import { SelectField, TextField, VAT_RATE_OPTIONS } from '../form';

export type CarriedOverValues = Record<
  Exclude<keyof CarriedOverInvoiceInput, 'contactId' | 'grossByRate'>,
  string
> & {
  contactId?: string;
  grossByRate: { vatRate: VatRate; gross: string }[];
};

interface GrossAmountFieldsProps {
  control: Control<CarriedOverValues, unknown, CarriedOverInvoiceInput>;
  isVatRegistered: boolean;
}

export function GrossAmountFields({ control, isVatRegistered }: GrossAmountFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'grossByRate' });
  const rows = useWatch({ control, name: 'grossByRate' });
  const unusedRate = VAT_RATES.find(rate => rows.every(row => row.vatRate !== rate));

  if (!isVatRegistered) {
    return (
      <TextField
        control={control}
        name="grossByRate.0.gross"
        label={t('common.total')}
        kind="decimal"
        suffix="CHF"
      />
    );
  }
  return (
    <>
      {fields.map((field, index) => (
        <Row key={field.id} $align="flex-start">
          <Fill $weight={3}>
            <TextField
              control={control}
              name={`grossByRate.${index}.gross`}
              label={t('invoices.carryOver.gross')}
              kind="decimal"
              suffix="CHF"
            />
          </Fill>
          <Fill $weight={2}>
            <SelectField
              control={control}
              name={`grossByRate.${index}.vatRate`}
              label={t('common.vatRate')}
              options={VAT_RATE_OPTIONS}
            />
          </Fill>
        </Row>
      ))}
      <Row $justify="space-between" $wrap>
        {unusedRate && fields.length < VAT_RATES.length && (
          <Button
            label={t('invoices.carryOver.addRate')}
            icon={Plus}
            variant="link"
            isCompact
            onPress={() => append({ vatRate: unusedRate, gross: '' })}
          />
        )}
        {fields.length > 1 && (
          <Button
            label={t('invoices.carryOver.removeRate')}
            variant="destructiveLink"
            isCompact
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </Row>
    </>
  );
}
