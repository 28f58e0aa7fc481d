import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  OfflineHint,
  RowGroup,
  ScreenFrame,
  ScreenHeader,
  StepHeading,
  Text,
} from '../../components/common';
import { CompanyIdentityFields } from '../../components/company/CompanyIdentityFields';
import { CompanyTaxFields } from '../../components/company/CompanyTaxFields';
import { NameRow } from '../../components/more/NameRow';
import { useOnboarding } from '../../components/onboarding/useOnboarding';
import { RegisterLookup } from '../../components/register/RegisterLookup';
import { ExpiredInviteNotices } from '../../components/team/ExpiredInviteNotices';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { selectProfile } from '../../store/slices/session';

const STEPS = ['search', 'details', 'taxes'] as const;

/** Creates the user's first company, or a further one when it is pushed above the tabs. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectProfile)?.user;
  const { step, query, identityForm, taxForm, ...actions } = useOnboarding();
  const isFirstCompany = !navigation.canGoBack();
  const isFirstStep = step === 'search';
  const leaveScreen = isFirstCompany ? undefined : () => navigation.goBack();
  useDiscardGuard(identityForm.formState.isDirty && !isFirstCompany);
  useAndroidBackButton(actions.showPreviousStep, !isFirstStep);

  const footerButtons = {
    search: (
      <Button
        label={t('onboarding.enterByHand')}
        variant="secondary"
        onPress={actions.startManualEntry}
      />
    ),
    details: <Button label={t('common.continue')} onPress={actions.confirmDetails} />,
    taxes: (
      <>
        <OfflineHint />
        <Button label={t('onboarding.finish')} requiresServer onPress={actions.finishOnboarding} />
      </>
    ),
  };
  const signOutButton = isFirstCompany && isFirstStep && (
    <IconButton icon={LogOut} label={t('more.signOut')} onPress={() => dispatch(signOut())} />
  );
  const header = (
    <ScreenHeader
      title={t('onboarding.title')}
      onBack={isFirstStep ? leaveScreen : actions.showPreviousStep}
      actions={signOutButton}
    />
  );

  return (
    <ScreenFrame key={step} header={header} footer={footerButtons[step]}>
      {isFirstCompany && isFirstStep && <ExpiredInviteNotices />}
      <StepHeading
        title={t(`onboarding.steps.${step}`)}
        stepIndex={STEPS.indexOf(step)}
        stepCount={STEPS.length}
      />
      {step === 'search' && (
        <>
          <Card>
            <RegisterLookup
              defaultQuery={query}
              onSearch={actions.setQuery}
              onSelect={actions.applyRecord}
            />
          </Card>
          {isFirstCompany && user && (
            <Text variant="caption" color="secondary" align="center">
              {t('onboarding.signedInAs', { email: user.email })}
            </Text>
          )}
        </>
      )}
      {step === 'details' && <CompanyIdentityFields control={identityForm.control} />}
      {step === 'taxes' && (
        <>
          <CompanyTaxFields control={taxForm.control} />
          {isFirstCompany && user && (
            <RowGroup>
              <NameRow displayName={user.displayName} />
            </RowGroup>
          )}
        </>
      )}
    </ScreenFrame>
  );
}
