import type { Note } from '@treuva/domain/contract/notes';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common';

const ICONS = { invoice: FileText, posting: BookOpen, document: ReceiptText, contact: BookUser };

/** Opens the record that `note` is about. A note on the company has none. */
export function NoteTargetLink({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetType, targetId, targetName } = note;
  if (targetType === 'company') return null;

  const openActions = {
    invoice: () => navigation.navigate('InvoiceDetail', { invoiceId: targetId }),
    posting: () => navigation.navigate('JournalEntry', { entryId: targetId }),
    document: () => navigation.navigate('DocumentDetail', { documentId: targetId }),
    contact: () => navigation.navigate('ContactDetail', { contactId: targetId }),
  };
  return (
    <Button
      label={
        targetName
          ? t(`notes.targets.${targetType}`, { name: targetName })
          : t('notes.targets.draft')
      }
      icon={ICONS[targetType]}
      variant="secondary"
      isCompact
      onPress={openActions[targetType]}
    />
  );
}
