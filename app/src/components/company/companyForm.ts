import { COMPANY_DEFAULTS } from '@treuva/domain/companyDefaults';
import { companySchema, type Company } from '@treuva/domain/contract/company';
import { uidSchema } from '@treuva/domain/schemas/swiss';
import { toAddressValues, useSchemaForm } from '../form';

export const IDENTITY_FIELDS = ['legalName', 'legalForm', 'seat', 'uid', 'address'] as const;

const companyFormSchema = companySchema.shape({
  vatNumber: uidSchema.when('vatRegistered', {
    is: true,
    then: schema => schema.required('required'),
    // The field is hidden, so leftover text in it must not block saving.
    otherwise: schema => schema.transform(() => null),
  }),
});

export function toCompanyValues(company: Partial<Company> = {}) {
  const values = { ...COMPANY_DEFAULTS, ...company };
  return {
    legalName: values.legalName ?? '',
    legalForm: values.legalForm,
    seat: values.seat,
    uid: values.uid,
    address: toAddressValues(values.address),
    vatRegistered: values.vatRegistered,
    vatNumber: values.vatNumber ?? values.uid,
    vatRegisteredFrom: values.vatRegisteredFrom,
    vatMethod: values.vatMethod,
    vatBasis: values.vatBasis,
    fiscalYearStart: values.fiscalYearStart,
  };
}

/** The company's identity and tax fields, which onboarding and settings share. */
export function useCompanyForm(company?: Company) {
  return useSchemaForm(companyFormSchema, toCompanyValues(company));
}

export type CompanyFormControl = ReturnType<typeof useCompanyForm>['control'];
