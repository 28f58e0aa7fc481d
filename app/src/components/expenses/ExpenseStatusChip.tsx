import { isOverdue, type Expense } from '@treuva/domain/expenses/expense';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../common';

const TONES_BY_STATUS = {
  proposed: 'attention',
  unpaid: 'brand',
  overdue: 'danger',
  paid: 'good',
  reversed: 'neutral',
} as const;

export function ExpenseStatusChip({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const status = isOverdue(expense, useToday()) ? 'overdue' : expense.status;
  return <Chip label={t(`expenses.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
