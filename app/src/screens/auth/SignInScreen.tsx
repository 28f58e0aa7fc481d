import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Logo } from '../../assets/Logo';
import { CodeCard } from '../../components/auth/CodeCard';
import { EmailCard } from '../../components/auth/EmailCard';
import { ServerSheet } from '../../components/auth/ServerSheet';
import { Button, Fill, ScreenFrame, SegmentedControl, Text } from '../../components/common';
import { LANGUAGE_OPTIONS } from '../../components/form';
import { useEnvironment } from '../../environment';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLanguage } from '../../i18n/i18n';
import { useAppDispatch } from '../../store/hooks';
import { applyLanguage } from '../../store/sessionThunks';

const BrandHeader = styled.View`
  align-items: center;
  gap: 8px;
  padding: 56px 24px 20px;
`;

export function SignInScreen() {
  const { t } = useTranslation();
  const { api } = useEnvironment();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  // A build without a default server asks for the address first.
  const serverSheet = useDisclosure(api.getServerUrl() === '');
  const [progress, setProgress] = useState({ email: '', isCodeSent: false });

  return (
    <ScreenFrame>
      <BrandHeader>
        <Logo />
        <Text role="heading" variant="display">
          Treuva
        </Text>
        <Text color="secondary" align="center">
          {t('auth.tagline')}
        </Text>
      </BrandHeader>
      {progress.isCodeSent ? (
        <CodeCard
          email={progress.email}
          onChangeEmail={() => setProgress({ ...progress, isCodeSent: false })}
        />
      ) : (
        <>
          <EmailCard
            defaultEmail={progress.email}
            onCodeSent={email => setProgress({ email, isCodeSent: true })}
          />
          <Fill />
          <SegmentedControl
            label={t('auth.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={value => void dispatch(applyLanguage(value))}
          />
          <Button
            label={t('auth.server.change')}
            variant="link"
            isCompact
            onPress={serverSheet.open}
          />
        </>
      )}
      {serverSheet.isOpen && <ServerSheet onClose={serverSheet.close} />}
    </ScreenFrame>
  );
}
