import { skipToken } from '@reduxjs/toolkit/query';
import { listMovableAccounts } from '@treuva/domain/books/corrections';
import type { Expense } from '@treuva/domain/expenses/expense';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePermission } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { useGetJournalEntryQuery } from '../../../services/books';
import { listEffectiveRows } from '../../books/effectiveRows';
import { MoveAccountSheet } from '../../books/MoveAccountSheet';
import { ActionMenu } from '../../common';
import { CorrectionSheet, type Correction } from './CorrectionSheet';

export function BookedExpenseMenu({ expense: { id, status, entryId } }: { expense: Expense }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEnter = usePermission('expenses.write');
  const canCorrect = usePermission('postings.correct');
  const [correction, setCorrection] = useState<Correction>();
  const moveSheet = useDisclosure();
  const { currentData: entry } = useGetJournalEntryQuery(entryId ? { id: entryId } : skipToken);
  const isMovable = entry !== undefined && listMovableAccounts(listEffectiveRows(entry)).length > 0;
  return (
    <>
      <ActionMenu
        actions={[
          canEnter && {
            label: t('expenses.copy'),
            icon: Copy,
            onPress: () => navigation.navigate('ExpenseEditor', { expenseId: id }),
            requiresServer: true,
          },
          canCorrect &&
            isMovable && {
              label: t('expenses.changeAccount'),
              icon: Pencil,
              onPress: moveSheet.open,
              requiresServer: true,
            },
          canCorrect &&
            status === 'paid' && {
              label: t('expenses.undoPayment.action'),
              icon: Undo,
              onPress: () => setCorrection('undoPayment'),
              requiresServer: true,
            },
          canCorrect && {
            label: t('expenses.reverse.action'),
            icon: Ban,
            isDestructive: true,
            onPress: () => setCorrection('reverse'),
            requiresServer: true,
          },
        ]}
      />
      {moveSheet.isOpen && entry && <MoveAccountSheet entry={entry} onClose={moveSheet.close} />}
      {correction && (
        <CorrectionSheet
          expenseId={id}
          correction={correction}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </>
  );
}
