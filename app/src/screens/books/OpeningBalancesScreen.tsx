import { useTranslation } from 'react-i18next';
import { OpeningBalancesForm } from '../../components/books/OpeningBalancesForm';
import { EditorScreen, QueryFallback } from '../../components/common';
import { useGetOpeningBalancesQuery } from '../../services/books';
import { useGetCompanyQuery } from '../../services/company';

export function OpeningBalancesScreen() {
  const { t } = useTranslation();
  const balancesQuery = useGetOpeningBalancesQuery();
  const companyQuery = useGetCompanyQuery();
  if (balancesQuery.data && companyQuery.data) {
    // The key resets the form if the cached balances turn out to be outdated.
    return (
      <OpeningBalancesForm
        key={JSON.stringify(balancesQuery.data)}
        current={balancesQuery.data}
        lockDate={companyQuery.data.lockDate}
      />
    );
  }
  return (
    <EditorScreen title={t('books.opening.title')}>
      <QueryFallback query={balancesQuery.data ? companyQuery : balancesQuery} />
    </EditorScreen>
  );
}
