import { companySchema } from '@treuva/domain/contract/company';
import { formatIban } from '@treuva/domain/swiss/iban';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../components/common';
import { TextField, useSchemaForm } from '../../components/form';
import { SettingsEditor } from '../../components/settings/SettingsEditor';
import type { ScreenProps } from '../../navigation/routes';

const bankSchema = companySchema.pick(['iban', 'qrIban']);

export function BankSettingsScreen({ route }: ScreenProps<'BankSettings'>) {
  const { iban, qrIban } = route.params.company;
  const { t } = useTranslation();
  const form = useSchemaForm(bankSchema, {
    iban: formatIban(iban ?? ''),
    qrIban: formatIban(qrIban ?? ''),
  });
  return (
    <SettingsEditor title={t('settings.sections.BankSettings')} form={form}>
      <Card>
        <TextField
          control={form.control}
          name="iban"
          label="IBAN"
          hint={t('settings.ibanHint')}
          kind="identifier"
        />
        <TextField
          control={form.control}
          name="qrIban"
          label="QR-IBAN"
          hint={t('settings.qrIbanHint')}
          kind="identifier"
        />
      </Card>
      <Notice message={t('settings.bankNotice')} />
    </SettingsEditor>
  );
}
