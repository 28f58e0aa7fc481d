import { accountSchema } from '@treuva/domain/books/schemas';
import type { Account } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import { LANGUAGE_NAMES, LANGUAGES } from '@treuva/domain/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useCreateAccountMutation, useRenameAccountMutation } from '../../services/books';
import { showSuccessToast } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';

interface AccountSheetProps {
  /** Left out for a new account. */
  account?: Account;
  onClose: () => void;
}

export function AccountSheet({ account, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const userLanguage = useLanguage();
  const [createAccount] = useCreateAccountMutation();
  const [renameAccount] = useRenameAccountMutation();
  const otherLanguages = LANGUAGES.filter(language => language !== userLanguage);
  const name = account?.names[userLanguage] ?? '';
  const translations = Object.fromEntries(
    otherLanguages.map(language => {
      const translation = account?.names[language] ?? '';
      return [language, translation === name ? '' : translation];
    }),
  );
  const form = useSchemaForm(accountSchema, { number: account?.number ?? '', name, translations });
  const { control } = form;

  async function saveAccount(values: Input<'createAccount'>) {
    await (account ? renameAccount(values) : createAccount(values)).unwrap();
    showSuccessToast(t('books.accounts.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={account ? t('books.accounts.rename') : t('books.accounts.new')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveAccount}
      onClose={onClose}
    >
      {!account && (
        <TextField
          control={control}
          name="number"
          label={t('books.accounts.number')}
          hint={t('books.accounts.numberHint')}
          kind="integer"
        />
      )}
      <TextField control={control} name="name" label={t('books.accounts.name')} />
      {otherLanguages.map(language => (
        <TextField
          key={language}
          control={control}
          name={`translations.${language}`}
          label={LANGUAGE_NAMES[language]}
          placeholder={t('books.accounts.sameName')}
        />
      ))}
    </FormSheet>
  );
}
