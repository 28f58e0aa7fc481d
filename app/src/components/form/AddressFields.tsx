import { completeAddress, type Address } from '@treuva/domain/address';
import { useMemo } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listCountryOptions } from '../../i18n/countries';
import { useLanguage } from '../../i18n/i18n';
import { Fill, Row } from '../common';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** The default value for a form's `address`. */
export function toAddressValues(address?: Address): Required<Address> {
  return { buildingNumber: '', ...completeAddress(address) };
}

export function AddressFields<Values extends { address: Address }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const bindPart = (part: keyof Address) => ({
    control,
    name: `address.${part}` as FieldPath<Values>,
    label: t(`common.address.${part}`),
  });

  return (
    <>
      <Row $align="flex-start">
        <Fill $weight={3}>
          <TextField {...bindPart('street')} kind="name" />
        </Fill>
        <Fill>
          <TextField {...bindPart('buildingNumber')} />
        </Fill>
      </Row>
      <Row $align="flex-start">
        <Fill>
          <TextField {...bindPart('zip')} kind="identifier" />
        </Fill>
        <Fill $weight={2}>
          <TextField {...bindPart('city')} kind="name" />
        </Fill>
      </Row>
      <SelectField {...bindPart('country')} options={countryOptions} />
    </>
  );
}
