import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { addressSchema, anyIbanSchema, uidSchema } from '@treuva/domain/schemas/swiss';
import { isQrIban, normalizeIban } from '@treuva/domain/swiss/iban';
import type { ComponentType } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { MissingDetailCode } from '../../../services/invoiceEditor';
import { Text } from '../../common';
import {
  AddressFields,
  FormSheet,
  TextField,
  toAddressValues,
  UidField,
  useSchemaForm,
} from '../../form';

interface MissingDetailSheetProps {
  company: Company;
  onSubmit: (changes: Input<'updateCompany'>) => Promise<void>;
  onClose: () => void;
}

const ibanFormSchema = object({ iban: anyIbanSchema.required('required') });

function IbanSheet({ onSubmit, onClose }: MissingDetailSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(ibanFormSchema, { iban: '' });
  const typedIban = normalizeIban(useWatch({ control: form.control, name: 'iban' }));
  return (
    <FormSheet
      title={t('invoiceEditor.missing.iban.title')}
      form={form}
      submitLabel={t('invoiceEditor.missing.submit')}
      onSubmit={({ iban }) => onSubmit(isQrIban(iban) ? { qrIban: iban } : { iban })}
      onClose={onClose}
    >
      <Text color="secondary">{t('invoiceEditor.missing.iban.message')}</Text>
      <TextField
        control={form.control}
        name="iban"
        label={t('invoiceEditor.missing.iban.label')}
        hint={isQrIban(typedIban) ? t('invoiceEditor.missing.iban.isQrIban') : undefined}
        placeholder="CH00 0000 0000 0000 0000 0"
        kind="identifier"
      />
    </FormSheet>
  );
}

const addressFormSchema = object({
  address: addressSchema.required().test('complete', (address, context) => {
    const missingPart = (['zip', 'city'] as const).find(part => !address[part]);
    return (
      !missingPart || context.createError({ path: `address.${missingPart}`, message: 'required' })
    );
  }),
});

function CompanyAddressSheet({ company, onSubmit, onClose }: MissingDetailSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(addressFormSchema, { address: toAddressValues(company.address) });
  return (
    <FormSheet
      title={t('invoiceEditor.missing.address.title')}
      form={form}
      submitLabel={t('invoiceEditor.missing.submit')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Text color="secondary">{t('invoiceEditor.missing.address.message')}</Text>
      <AddressFields control={form.control} />
    </FormSheet>
  );
}

const vatNumberFormSchema = object({ vatNumber: uidSchema.required('required') });

function VatNumberSheet({ company, onSubmit, onClose }: MissingDetailSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(vatNumberFormSchema, { vatNumber: company.uid ?? '' });
  return (
    <FormSheet
      title={t('invoiceEditor.missing.vatNumber.title')}
      form={form}
      submitLabel={t('invoiceEditor.missing.submit')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Text color="secondary">{t('invoiceEditor.missing.vatNumber.message')}</Text>
      <UidField control={form.control} name="vatNumber" label={t('onboarding.company.vatNumber')} />
    </FormSheet>
  );
}

export const MISSING_DETAIL_SHEETS: Record<
  MissingDetailCode,
  ComponentType<MissingDetailSheetProps>
> = {
  iban_missing: IbanSheet,
  company_address_incomplete: CompanyAddressSheet,
  vat_number_missing: VatNumberSheet,
};
