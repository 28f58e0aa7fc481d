import type { RegisterRecord } from '@treuva/domain/contract/register';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  ScreenFrame,
  ScreenHeader,
  StepHeading,
} from '../../components/common';
import { CompanyIdentityFields } from '../../components/company/CompanyIdentityFields';
import { CompanyTaxFields } from '../../components/company/CompanyTaxFields';
import {
  IDENTITY_FIELDS,
  toCompanyValues,
  useCompanyForm,
} from '../../components/company/companyForm';
import { createSubmitAction } from '../../components/form';
import { RegisterLookup } from '../../components/register/RegisterLookup';
import { ExpiredInviteNotices } from '../../components/team/ExpiredInviteNotices';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateCompanyMutation } from '../../services/company';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile, signOut } from '../../store/sessionThunks';

const STEPS = ['search', 'details', 'taxes'] as const;

/** Creates the user's first company, or a further one when it is pushed above the tabs. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [createCompany] = useCreateCompanyMutation();
  const [step, setStep] = useState<(typeof STEPS)[number]>('search');
  const form = useCompanyForm();
  const stepIndex = STEPS.indexOf(step);
  const isFirstCompany = !navigation.canGoBack();
  useDiscardGuard(form.formState.isDirty && !isFirstCompany);
  useAndroidBackButton(goBack, stepIndex > 0);

  function goBack() {
    const previousStep = STEPS[stepIndex - 1];
    if (previousStep) setStep(previousStep);
    else navigation.goBack();
  }

  function applyRecord(record: RegisterRecord) {
    const values = toCompanyValues({ ...record, vatRegistered: record.vatNumber !== null });
    form.reset(values, { keepDefaultValues: true });
    setStep('details');
  }

  async function confirmDetails() {
    if (await form.trigger(IDENTITY_FIELDS, { shouldFocus: true })) setStep('taxes');
  }

  const finishOnboarding = createSubmitAction(form, async values => {
    const company = await createCompany(values).unwrap();
    await dispatch(refreshProfile(company.id));
  });

  const footerButtons = {
    search: (
      <Button
        label={t('onboarding.enterByHand')}
        variant="secondary"
        onPress={() => setStep('details')}
      />
    ),
    details: <Button label={t('common.continue')} onPress={confirmDetails} />,
    taxes: <Button label={t('onboarding.finish')} onPress={finishOnboarding} />,
  };
  const header = (
    <ScreenHeader
      title={t('onboarding.title')}
      onBack={stepIndex === 0 && isFirstCompany ? undefined : goBack}
      actions={
        isFirstCompany && (
          <IconButton
            icon={LogOut}
            label={t('onboarding.signOut')}
            onPress={() => dispatch(signOut())}
          />
        )
      }
    />
  );

  return (
    <ScreenFrame key={step} header={header} footer={footerButtons[step]}>
      {isFirstCompany && step === 'search' && <ExpiredInviteNotices />}
      <StepHeading
        title={t(`onboarding.steps.${step}`)}
        stepIndex={stepIndex}
        stepCount={STEPS.length}
      />
      {step === 'search' && (
        <Card>
          <RegisterLookup onSelect={applyRecord} />
        </Card>
      )}
      {step === 'details' && <CompanyIdentityFields control={form.control} />}
      {step === 'taxes' && <CompanyTaxFields control={form.control} />}
    </ScreenFrame>
  );
}
