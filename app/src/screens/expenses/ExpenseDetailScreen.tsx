import { isBooked, type Expense } from '@treuva/domain/expenses/expense';
import { useTranslation } from 'react-i18next';
import { Column, Notice, QueryView, Screen } from '../../components/common';
import { BookedExpenseMenu } from '../../components/expenses/detail/BookedExpenseMenu';
import { DeleteProposalButton } from '../../components/expenses/detail/DeleteProposalButton';
import { EntrySections } from '../../components/expenses/detail/EntrySections';
import { ExpenseOverview } from '../../components/expenses/detail/ExpenseOverview';
import { hasNextStep, NextStepButtons } from '../../components/expenses/detail/NextStepButtons';
import { VoucherPreview } from '../../components/expenses/detail/VoucherPreview';
import { NotesSection } from '../../components/notes/NotesSection';
import { useRole } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/routes';
import { useGetExpenseQuery } from '../../services/expenses';

function HeaderActions({ expense }: { expense: Expense }) {
  if (expense.status === 'proposed') return <DeleteProposalButton proposal={expense} />;
  return isBooked(expense) && <BookedExpenseMenu expense={expense} />;
}

function ExpenseContent({ expense }: { expense: Expense }) {
  const { id, status, reversalReason, documentId, entryId } = expense;
  const { t } = useTranslation();
  return (
    <Column>
      {status === 'proposed' && <Notice message={t('expenses.proposalNotice')} />}
      {reversalReason !== null && (
        <Notice tone="neutral" title={t('expenses.reversalReason')} message={reversalReason} />
      )}
      <ExpenseOverview expense={expense} />
      {documentId !== null && <VoucherPreview documentId={documentId} />}
      {status === 'proposed' && documentId !== null && (
        <NotesSection target={{ type: 'document', id: documentId }} />
      )}
      {entryId !== null && <EntrySections expenseId={id} entryId={entryId} />}
    </Column>
  );
}

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation();
  const role = useRole();
  const query = useGetExpenseQuery({ id: route.params.expenseId });
  const expense = query.currentData;
  return (
    <Screen
      title={t('expenses.expense')}
      actions={expense && <HeaderActions expense={expense} />}
      footer={expense && hasNextStep(expense, role) && <NextStepButtons expense={expense} />}
    >
      <QueryView query={query}>{data => <ExpenseContent expense={data} />}</QueryView>
    </Screen>
  );
}
