import { useTranslation } from 'react-i18next';
import { useGetTodosQuery } from '../../services/dashboard';
import { Notice } from '../common';

/** Warns before a period is locked. It is hidden while no receipt or bank line awaits booking. */
export function UnbookedWorkNotice() {
  const { t } = useTranslation();
  const { data: todos } = useGetTodosQuery();
  if (!todos) return null;
  const { receiptsToBookCount, bankReviewCount } = todos;
  const countLabels = [
    receiptsToBookCount > 0 && t('home.todos.receiptsToBook', { count: receiptsToBookCount }),
    bankReviewCount > 0 && t('home.todos.bankLines', { count: bankReviewCount }),
  ].filter(Boolean);
  if (countLabels.length === 0) return null;
  return (
    <Notice tone="attention" title={countLabels.join(', ')} message={t('books.lock.bookFirst')} />
  );
}
