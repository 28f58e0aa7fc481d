import { getCorrectionDate, listMovableAccounts } from '@treuva/domain/books/corrections';
import type { JournalEntry } from '@treuva/domain/contract/books';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import { Button, Notice, OfflineHint } from '../common';
import { MoveAccountSheet } from './MoveAccountSheet';
import { ReverseEntrySheet } from './ReverseEntrySheet';

export function CorrectionActions({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moveSheet = useDisclosure();
  const reverseSheet = useDisclosure();
  const lockDate = useGetCompanyQuery().data?.lockDate ?? null;
  const { date, sourceType, invoiceId } = entry.rows[0];
  const sheetProps = {
    entryId: entry.id,
    correctionDate: getCorrectionDate(date, lockDate, useToday()),
  };
  const effectiveRows = entry.rows.filter(row => !row.isReversed && !row.reversesRowId);
  const movableAccounts = listMovableAccounts(effectiveRows);

  function findCorrectionAction() {
    if (sourceType === 'manual')
      return () => navigation.navigate('EntryCorrection', { entryId: entry.id });
    if (sourceType === 'opening' && !invoiceId)
      return () => navigation.navigate('OpeningBalancesEditor');
    return movableAccounts.length > 0 ? moveSheet.open : null;
  }

  if (effectiveRows.length === 0) return null;
  const openCorrection = findCorrectionAction();
  if (!openCorrection) return <Notice tone="neutral" message={t('errors.entry_not_correctable')} />;
  return (
    <>
      <OfflineHint />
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
      {moveSheet.isOpen && (
        <MoveAccountSheet
          {...sheetProps}
          movableAccounts={movableAccounts}
          onClose={moveSheet.close}
        />
      )}
      {reverseSheet.isOpen && <ReverseEntrySheet {...sheetProps} onClose={reverseSheet.close} />}
    </>
  );
}
