import type { Expense } from '@treuva/domain/expenses/expense';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { useBookExpenseMutation } from '../../../services/expenses';
import { Button, Fill, Row, showSuccessToast } from '../../common';
import { useConfirmedSave } from '../useConfirmedSave';

export function ProposalButtons({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = usePermission('books.write');
  const saveWithConfirmation = useConfirmedSave();
  const [bookExpense] = useBookExpenseMutation();

  // Sends the values on screen, so that a concurrent edit is not booked unseen.
  async function bookProposal() {
    const bookedExpense = await saveWithConfirmation(flags =>
      bookExpense({ ...expense, ...flags }).unwrap(),
    );
    if (!bookedExpense) return;
    showSuccessToast(t('expenses.book.done', { total: bookedExpense.total }));
    navigation.goBack();
  }

  return (
    <Row>
      <Fill>
        <Button
          label={t('common.edit')}
          variant="secondary"
          requiresServer
          onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
        />
      </Fill>
      {canBook && (
        <Fill>
          <Button label={t('expenses.book.action')} requiresServer onPress={bookProposal} />
        </Fill>
      )}
    </Row>
  );
}
