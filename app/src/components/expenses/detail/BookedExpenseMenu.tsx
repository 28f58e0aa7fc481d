import type { Expense } from '@treuva/domain/expenses/expense';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { ActionMenu } from '../../common';
import { CorrectionSheet, type Correction } from './CorrectionSheet';

export function BookedExpenseMenu({ expense: { id, status } }: { expense: Expense }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEnter = usePermission('expenses.write');
  const canCorrect = usePermission('postings.correct');
  const [correction, setCorrection] = useState<Correction>();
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
