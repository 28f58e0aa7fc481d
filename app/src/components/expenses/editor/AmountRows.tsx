import { VAT_RATES } from '@treuva/domain/vatRates';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Fill, Row } from '../../common';
import { SelectField, TextField, VAT_RATE_OPTIONS } from '../../form';
import type { FieldGroupProps } from './useReadingWarnings';

/** One gross amount per VAT rate. */
export function AmountRows({
  form,
  warnings,
  showsRates,
}: FieldGroupProps & { showsRates: boolean }) {
  const { control } = form;
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'amounts' });
  const amounts = useWatch({ control, name: 'amounts' });
  const unusedRate = VAT_RATES.find(rate => amounts.every(({ vatRate }) => vatRate !== rate));
  const rateOptions = [...VAT_RATE_OPTIONS, { value: null, label: t('expenses.noVat') }];
  const isSplit = fields.length > 1;
  const canAddRate = showsRates && fields.length < VAT_RATES.length;

  return (
    <>
      {fields.map(({ id }, index) => (
        <Row key={id} $align="flex-start">
          <Fill $weight={4}>
            <TextField
              control={control}
              name={`amounts.${index}.gross`}
              kind="decimal"
              suffix="CHF"
              label={
                isSplit
                  ? t('expenses.editor.partAmount', { number: index + 1 })
                  : t('common.amount')
              }
              warning={warnings.total}
            />
          </Fill>
          {showsRates && (
            <Fill $weight={3}>
              <SelectField
                control={control}
                name={`amounts.${index}.vatRate`}
                label={t('expenses.editor.includedVat')}
                options={rateOptions}
                warning={warnings.vat}
              />
            </Fill>
          )}
        </Row>
      ))}
      {(canAddRate || isSplit) && (
        <Row $justify="space-between" $gap={0} $wrap style={{ marginVertical: -8 }}>
          {canAddRate && (
            <Button
              label={t('expenses.editor.addRate')}
              icon={Plus}
              variant="link"
              isCompact
              onPress={() => append({ gross: '', vatRate: unusedRate ?? null })}
            />
          )}
          {isSplit && (
            <Button
              label={t('expenses.editor.removePart', { number: fields.length })}
              variant="destructiveLink"
              isCompact
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </Row>
      )}
    </>
  );
}
