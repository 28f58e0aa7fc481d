import { listMovableAccounts } from '@treuva/domain/books/corrections';
import type { JournalEntry } from '@treuva/domain/contract/books';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Notice, OfflineHint } from '../common';
import { listEffectiveRows } from './effectiveRows';
import { MoveAccountSheet } from './MoveAccountSheet';
import { ReverseEntrySheet } from './ReverseEntrySheet';

export function CorrectionActions({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moveSheet = useDisclosure();
  const reverseSheet = useDisclosure();
  const { sourceType, invoiceId } = entry.rows[0];
  const effectiveRows = listEffectiveRows(entry);

  function findCorrectionAction() {
    if (sourceType === 'manual')
      return () => navigation.navigate('EntryCorrection', { entryId: entry.id });
    if (sourceType === 'opening' && !invoiceId)
      return () => navigation.navigate('OpeningBalancesEditor');
    return listMovableAccounts(effectiveRows).length > 0 ? moveSheet.open : null;
  }

  if (effectiveRows.length === 0) return null;
  const openCorrection = findCorrectionAction();
  if (!openCorrection) return <Notice tone="neutral" message={t('errors.entry_not_correctable')} />;
  return (
    <>
      <Button
        label={t('books.correction.correct')}
        variant="secondary"
        icon={Pencil}
        requiresServer
        onPress={openCorrection}
      />
      {sourceType === 'manual' && (
        <Button
          label={t('books.correction.reverse')}
          variant="destructiveLink"
          requiresServer
          onPress={reverseSheet.open}
        />
      )}
      <OfflineHint />
      {moveSheet.isOpen && <MoveAccountSheet entry={entry} onClose={moveSheet.close} />}
      {reverseSheet.isOpen && <ReverseEntrySheet entry={entry} onClose={reverseSheet.close} />}
    </>
  );
}
