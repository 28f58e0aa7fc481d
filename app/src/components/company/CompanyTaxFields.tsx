import { VAT_BASES, VAT_METHODS } from '@treuva/domain/contract/company';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMonthName } from '../../i18n/i18n';
import { Card } from '../common';
import { DateField, SegmentedField, SelectField, UidField } from '../form';
import type { TaxFormControl } from './companyForm';

function VatRegistrationFields({ control }: { control: TaxFormControl }) {
  const { t } = useTranslation();
  const [method, basis] = useWatch({ control, name: ['vatMethod', 'vatBasis'] });
  const noReturnWarning = t('onboarding.company.noReturnWarning');
  return (
    <>
      <UidField control={control} name="vatNumber" label={t('onboarding.company.vatNumber')} />
      <DateField
        control={control}
        name="vatRegisteredFrom"
        label={t('onboarding.company.vatRegisteredFrom')}
        placeholder={t('onboarding.company.fromTheStart')}
        hint={t('onboarding.company.vatRegisteredFromHint')}
        isClearable
      />
      <SegmentedField
        control={control}
        name="vatMethod"
        label={t('onboarding.company.vatMethod')}
        hint={t('onboarding.company.vatMethodHint')}
        warning={method === 'effective' ? undefined : noReturnWarning}
        options={VAT_METHODS.map(value => ({
          value,
          label: t(`onboarding.company.vatMethods.${value}`),
        }))}
      />
      <SegmentedField
        control={control}
        name="vatBasis"
        label={t('onboarding.company.vatBasis')}
        hint={t('onboarding.company.vatBasisHint')}
        warning={basis === 'invoiced' ? undefined : noReturnWarning}
        options={VAT_BASES.map(value => ({
          value,
          label: t(`onboarding.company.vatBases.${value}`),
        }))}
      />
    </>
  );
}

export function CompanyTaxFields({ control }: { control: TaxFormControl }) {
  const { t } = useTranslation();
  const isVatRegistered = useWatch({ control, name: 'vatRegistered' });
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: getMonthName(index + 1),
  }));
  return (
    <>
      <Card>
        <SegmentedField
          control={control}
          name="vatRegistered"
          label={t('onboarding.company.vatRegistered')}
          hint={isVatRegistered ? undefined : t('onboarding.company.notRegisteredHint')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
        />
        {isVatRegistered && <VatRegistrationFields control={control} />}
      </Card>
      <Card>
        <SelectField
          control={control}
          name="fiscalYearStart"
          label={t('onboarding.company.fiscalYearStart')}
          options={monthOptions}
        />
      </Card>
    </>
  );
}
