import { getLegalFormName, translateLegalForm } from '@treuva/domain/swiss/legalForms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Card } from '../common';
import { AddressFields, SelectField, TextField, UidField } from '../form';
import type { IdentityFormControl } from './companyForm';

/** eCH-0097 codes, the most common form first. */
const LEGAL_FORM_CODES = ['0101', '0107', '0106', '0103', '0104', '0109', '0108', '0110', '0111'];

/** The value is the German name, as the register returns it. Only the label is translated. */
function LegalFormField({ control }: { control: IdentityFormControl }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentName = useWatch({ control, name: 'legalForm' });
  const names = new Set([...LEGAL_FORM_CODES.map(getLegalFormName), currentName].filter(Boolean));
  return (
    <SelectField
      control={control}
      name="legalForm"
      label={t('onboarding.company.legalForm')}
      options={[...names].map(value => ({ value, label: translateLegalForm(value, language) }))}
    />
  );
}

export function CompanyIdentityFields({ control }: { control: IdentityFormControl }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="legalName"
          label={t('onboarding.company.legalName')}
          kind="name"
        />
        <LegalFormField control={control} />
      </Card>
      <Card>
        <AddressFields control={control} />
      </Card>
      <Card>
        <UidField control={control} name="uid" label={t('onboarding.company.uid')} />
        <TextField control={control} name="seat" label={t('onboarding.company.seat')} kind="name" />
      </Card>
    </>
  );
}
