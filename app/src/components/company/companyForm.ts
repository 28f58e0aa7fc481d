import { COMPANY_DEFAULTS } from '@treuva/domain/companyDefaults';
import { companySchema, type Company } from '@treuva/domain/contract/company';
import { uidSchema } from '@treuva/domain/schemas/swiss';
import { string } from 'yup';
import { toAddressValues, useSchemaForm } from '../form';

// The legal form decides which account a privately paid expense is credited to.
const identitySchema = companySchema
  .pick(['legalName', 'seat', 'uid', 'address'])
  .shape({ legalForm: string().required('required') });

const taxSchema = companySchema
  .pick(['vatRegistered', 'vatRegisteredFrom', 'vatMethod', 'vatBasis', 'fiscalYearStart'])
  .shape({
    vatNumber: uidSchema.when('vatRegistered', {
      is: true,
      then: schema => schema.required('required'),
      // The field is hidden, so leftover text in it must not block saving.
      otherwise: schema => schema.transform(() => null),
    }),
  });

export function toIdentityValues(company: Partial<Company> = {}) {
  const { legalName = '', legalForm, seat, uid, address } = { ...COMPANY_DEFAULTS, ...company };
  return { legalName, legalForm, seat, uid, address: toAddressValues(address) };
}

export function toTaxValues(company: Partial<Company> = {}) {
  const values = { ...COMPANY_DEFAULTS, ...company };
  return {
    vatRegistered: values.vatRegistered,
    vatNumber: values.vatNumber ?? values.uid,
    vatRegisteredFrom: values.vatRegisteredFrom,
    vatMethod: values.vatMethod,
    vatBasis: values.vatBasis,
    fiscalYearStart: values.fiscalYearStart,
  };
}

export function useIdentityForm(company?: Company) {
  return useSchemaForm(identitySchema, toIdentityValues(company));
}

export function useTaxForm(company?: Company) {
  return useSchemaForm(taxSchema, toTaxValues(company));
}

export type IdentityFormControl = ReturnType<typeof useIdentityForm>['control'];
export type TaxFormControl = ReturnType<typeof useTaxForm>['control'];
