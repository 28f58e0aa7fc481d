import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, Notice } from '../../common';

export function DuplicateNotice({ duplicateOfId }: { duplicateOfId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openButton = (
    <Button
      label={t('documents.upload.openExisting')}
      variant="link"
      isCompact
      onPress={() => navigation.push('DocumentDetail', { documentId: duplicateOfId })}
    />
  );
  return (
    <Notice tone="attention" icon={Copy} message={t('documents.duplicate')} action={openButton} />
  );
}
