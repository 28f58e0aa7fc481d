import { LANGUAGE_NAMES, type Language } from '@treuva/domain/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLanguage } from '../../i18n/i18n';
import { useUpdateProfileMutation } from '../../services/auth';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { IconTile, ListRow, OptionSheet } from '../common';
import { LANGUAGE_OPTIONS } from '../form';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const sheet = useDisclosure();
  const [updateProfile] = useUpdateProfileMutation();

  async function saveLanguage(language: Language) {
    await updateProfile({ language });
    await dispatch(refreshProfile());
  }

  return (
    <>
      <ListRow
        title={t('more.language')}
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        leading={<IconTile icon={Languages} />}
        requiresServer
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('more.language')}
          options={LANGUAGE_OPTIONS}
          selectedValue={currentLanguage}
          onSelect={language => void saveLanguage(language)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
