import type { Expense } from '@treuva/domain/expenses/expense';
import { hasPermission, type Role } from '@treuva/domain/roles';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, OfflineHint } from '../../common';
import { PayExpenseSheet } from './PayExpenseSheet';
import { ProposalButtons } from './ProposalButtons';

export function hasNextStep({ status }: Expense, role: Role): boolean {
  return (
    status !== 'paid' && hasPermission(role, status === 'unpaid' ? 'books.write' : 'expenses.write')
  );
}

export function NextStepButtons({ expense }: { expense: Expense }) {
  const { id, status } = expense;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paySheet = useDisclosure();
  return (
    <>
      <OfflineHint />
      {status === 'proposed' && <ProposalButtons expense={expense} />}
      {status === 'unpaid' && (
        <Button label={t('expenses.pay.action')} requiresServer onPress={paySheet.open} />
      )}
      {status === 'reversed' && (
        <Button
          label={t('expenses.reenter')}
          requiresServer
          onPress={() => navigation.navigate('ExpenseEditor', { expenseId: id })}
        />
      )}
      {paySheet.isOpen && <PayExpenseSheet expense={expense} onClose={paySheet.close} />}
    </>
  );
}
