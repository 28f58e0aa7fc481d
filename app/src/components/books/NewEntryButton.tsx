import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton } from '../common';

/** Hidden from roles that cannot post. */
export function NewEntryButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const Control = isIconOnly ? IconButton : Button;
  if (!usePermission('books.write')) return null;
  return (
    <Control
      icon={Plus}
      label={t('books.manual.new')}
      onPress={() => navigation.navigate('ManualEntryEditor')}
    />
  );
}
