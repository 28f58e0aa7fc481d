import { companySchema } from '@treuva/domain/contract/company';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common';
import { TextField, useSchemaForm } from '../../components/form';
import { SettingsEditor } from '../../components/settings/SettingsEditor';
import type { ScreenProps } from '../../navigation/routes';

const invoicingSchema = companySchema.pick([
  'invoicePrefix',
  'nextInvoiceNo',
  'reminderFeeChf',
  'replyToEmail',
]);

export function InvoicingSettingsScreen({ route }: ScreenProps<'InvoicingSettings'>) {
  const { invoicePrefix, nextInvoiceNo, reminderFeeChf, replyToEmail } = route.params.company;
  const { t } = useTranslation();
  const form = useSchemaForm(invoicingSchema, {
    invoicePrefix,
    nextInvoiceNo: String(nextInvoiceNo),
    reminderFeeChf,
    replyToEmail,
  });
  return (
    <SettingsEditor title={t('settings.sections.InvoicingSettings')} form={form}>
      <Card>
        <TextField
          control={form.control}
          name="invoicePrefix"
          label={t('settings.prefix')}
          hint={t('settings.prefixHint')}
          kind="identifier"
        />
        <TextField
          control={form.control}
          name="nextInvoiceNo"
          label={t('settings.nextNumber')}
          hint={t('settings.nextNumberHint')}
          kind="integer"
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="reminderFeeChf"
          label={t('settings.reminderFee')}
          hint={t('settings.reminderFeeHint')}
          kind="decimal"
          suffix="CHF"
        />
        <TextField
          control={form.control}
          name="replyToEmail"
          label={t('settings.replyTo')}
          hint={t('settings.replyToHint')}
          kind="email"
        />
      </Card>
    </SettingsEditor>
  );
}
