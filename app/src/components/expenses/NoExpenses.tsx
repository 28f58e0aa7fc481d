import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';
import { useNewExpenseActions } from './useNewExpenseActions';

export function NoExpenses() {
  const { t } = useTranslation();
  const actions = useNewExpenseActions();
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('expenses.empty.title')}
      message={t(actions.length > 0 ? 'expenses.empty.message' : 'expenses.empty.readOnly')}
    >
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </EmptyState>
  );
}
