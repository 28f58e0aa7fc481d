import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

/** The empty state of a ledger or report for the selected period. */
export function NoPostings({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={BookOpen}
      tone="neutral"
      title={t('books.ledger.emptyTitle')}
      message={message ?? t('books.ledger.emptyMessage')}
    />
  );
}
