import { SIGN_IN_CODE_LENGTH } from '@treuva/domain/contract/auth';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../api/requestError';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useLanguage } from '../../i18n/i18n';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../services/auth';
import { useAppDispatch } from '../../store/hooks';
import { completeSignIn } from '../../store/sessionThunks';
import { Button, Card, Column, hideToast, showErrorToast, Text } from '../common';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  async function resendCode() {
    const { error } = await requestCode({ email, language });
    if (!error) setSeconds(RESEND_DELAY_SECONDS);
  }

  const label = seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend');
  return (
    <Button label={label} variant="link" isCompact disabled={seconds > 0} onPress={resendCode} />
  );
}

export function CodeCard({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [verifyCode, { isLoading, isError }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  useAndroidBackButton(onChangeEmail);

  async function submitCode(digits: string) {
    if (isLoading) return;
    hideToast();
    const { data: tokens, error } = await verifyCode({ email, code: digits, language });
    if (tokens) await dispatch(completeSignIn(tokens));
    else if (toFailure(error).code === 'invalid_code') setCode('');
  }

  function changeCode(digits: string) {
    setCode(digits);
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH)
      submitCode(digits).catch(showErrorToast);
  }

  return (
    <Card>
      <Column $gap={4}>
        <Text role="heading" variant="heading">
          {t('auth.code.title')}
        </Text>
        <Text color="secondary">{t('auth.code.sentTo', { email })}</Text>
      </Column>
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        hasError={isError && code === ''}
        onChange={changeCode}
      />
      <Button
        label={t('auth.code.signIn')}
        isBusy={isLoading}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <Column $gap={0}>
        <ResendButton email={email} />
        <Button
          label={t('auth.code.changeEmail')}
          variant="link"
          isCompact
          onPress={onChangeEmail}
        />
      </Column>
    </Card>
  );
}
