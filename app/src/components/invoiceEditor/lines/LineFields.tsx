import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';
import { getLineTitle } from '@treuva/domain/invoices/lines';
import { useTranslation } from 'react-i18next';
import { Fill, Row } from '../../common';
import { SegmentedField, TextField, VAT_RATE_OPTIONS } from '../../form';
import type { LineFormControl } from './useLineForm';

interface LineFieldsProps {
  control: LineFormControl;
  line: InvoiceLineValues;
  showsVat: boolean;
}

type TextFieldName = Exclude<keyof InvoiceLineValues, 'itemId' | 'variantId' | 'vatRate'>;

export function LineFields({ control, line, showsVat }: LineFieldsProps) {
  const { t } = useTranslation();
  const bindField = (name: TextFieldName) => ({
    control,
    name,
    label: t(`invoiceEditor.lines.fields.${name}`),
  });
  return (
    <>
      {line.name !== null && <TextField {...bindField('name')} />}
      {line.variantName !== null && <TextField {...bindField('variantName')} />}
      <TextField {...bindField('description')} kind="multiline" autoFocus={!getLineTitle(line)} />
      <Row $align="flex-start">
        <Fill>
          <TextField {...bindField('quantity')} kind="decimal" />
        </Fill>
        <Fill>
          <TextField {...bindField('unit')} placeholder={t('items.fields.unitExample')} />
        </Fill>
      </Row>
      <Row $align="flex-start">
        <Fill>
          <TextField {...bindField('unitPrice')} kind="signedDecimal" suffix="CHF" />
        </Fill>
        <Fill>
          <TextField {...bindField('discountPct')} kind="decimal" suffix="%" />
        </Fill>
      </Row>
      {showsVat && (
        <SegmentedField
          control={control}
          name="vatRate"
          label={t('common.vatRate')}
          options={VAT_RATE_OPTIONS}
        />
      )}
    </>
  );
}
