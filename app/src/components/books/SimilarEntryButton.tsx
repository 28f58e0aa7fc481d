import type { JournalEntry } from '@treuva/domain/contract/books';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common';
import { listEffectiveRows } from './effectiveRows';
import { toEntryTemplate } from './manualEntryValues';

/** Starts a recurring entry, such as wages, from a manual entry that has not been reversed. */
export function SimilarEntryButton({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = usePermission('books.write');
  if (!canPost || listEffectiveRows(entry)[0]?.sourceType !== 'manual') return null;
  // The editor replaces this screen, so posting returns to the list that shows the new entry.
  return (
    <Button
      label={t('books.manual.copy')}
      variant="secondary"
      icon={Copy}
      requiresServer
      onPress={() => navigation.replace('ManualEntryEditor', { template: toEntryTemplate(entry) })}
    />
  );
}
