import type { Input } from '@treuva/domain/contract/endpoints';
import type { RegisterRecord } from '@treuva/domain/contract/register';
import { parseUid } from '@treuva/domain/swiss/uid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateCompanyMutation } from '../../services/company';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { toIdentityValues, toTaxValues, useIdentityForm, useTaxForm } from '../company/companyForm';
import { createSubmitAction } from '../form';

type Progress =
  { step: 'search' | 'details' } | { step: 'taxes'; identity: Input<'createCompany'> };

/** The forms of the onboarding steps, and the actions that lead from one step to the next. */
export function useOnboarding() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createCompany] = useCreateCompanyMutation();
  const [progress, setProgress] = useState<Progress>({ step: 'search' });
  const [query, setQuery] = useState('');
  const identityForm = useIdentityForm();
  const taxForm = useTaxForm();

  function applyRecord(record: RegisterRecord) {
    identityForm.reset(toIdentityValues(record), { keepDefaultValues: true });
    taxForm.reset(toTaxValues({ ...record, vatRegistered: record.vatNumber !== null }));
    setProgress({ step: 'details' });
  }

  function startManualEntry() {
    const fieldName = parseUid(query) ? 'uid' : 'legalName';
    if (!identityForm.getValues(fieldName)) identityForm.setValue(fieldName, query);
    setProgress({ step: 'details' });
  }

  const confirmDetails = createSubmitAction(identityForm, identity => {
    if (!taxForm.getValues('vatNumber')) taxForm.setValue('vatNumber', identity.uid ?? null);
    setProgress({ step: 'taxes', identity });
  });

  const finishOnboarding = createSubmitAction(taxForm, async taxValues => {
    if (progress.step !== 'taxes') return;
    const company = await createCompany({
      ...progress.identity,
      ...taxValues,
      invoicePrefix: t('onboarding.invoicePrefix'),
    }).unwrap();
    await dispatch(refreshProfile(company.id));
  });

  return {
    step: progress.step,
    query,
    identityForm,
    taxForm,
    setQuery,
    applyRecord,
    startManualEntry,
    confirmDetails,
    finishOnboarding,
    showPreviousStep: () => setProgress({ step: progress.step === 'taxes' ? 'details' : 'search' }),
  };
}
