import { codeRequestSchema } from '@treuva/domain/contract/auth';
import { useTranslation } from 'react-i18next';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useLanguage } from '../../i18n/i18n';
import { useRequestCodeMutation } from '../../services/auth';
import { Button, Card, Column, Text } from '../common';
import { createSubmitAction, TextField, useSchemaForm } from '../form';

interface EmailCardProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailCard({ defaultEmail, onCodeSent }: EmailCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(codeRequestSchema, { email: defaultEmail });
  const { runAction: sendCode, isPending } = usePendingAction(
    createSubmitAction(form, async ({ email }) => {
      await requestCode({ email, language }).unwrap();
      onCodeSent(email);
    }),
  );

  return (
    <Card>
      <Column $gap={4}>
        <Text role="heading" variant="heading">
          {t('auth.title')}
        </Text>
        <Text color="secondary">{t('auth.intro')}</Text>
      </Column>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button label={t('auth.sendCode')} isBusy={isPending} onPress={sendCode} />
    </Card>
  );
}
