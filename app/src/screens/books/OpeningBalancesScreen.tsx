import { isPeriodOpen } from '@treuva/domain/books/journal';
import { useTranslation } from 'react-i18next';
import { LockedOpeningBalances } from '../../components/books/LockedOpeningBalances';
import { OpeningBalancesForm } from '../../components/books/OpeningBalancesForm';
import { EditorScreen, QueryFallback, Screen } from '../../components/common';
import { useGetOpeningBalancesQuery } from '../../services/books';
import { useGetCompanyQuery } from '../../services/company';

export function OpeningBalancesScreen() {
  const { t } = useTranslation();
  const balancesQuery = useGetOpeningBalancesQuery();
  const companyQuery = useGetCompanyQuery();
  const current = balancesQuery.data;
  if (!current || !companyQuery.data) {
    return (
      <EditorScreen title={t('books.opening.title')}>
        <QueryFallback query={current ? companyQuery : balancesQuery} />
      </EditorScreen>
    );
  }

  const { lockDate } = companyQuery.data;
  if (current.date && !isPeriodOpen(lockDate, current.date)) {
    return (
      <Screen title={t('books.opening.title')}>
        <LockedOpeningBalances balances={current.balances} />
      </Screen>
    );
  }
  // The key resets the form if the cached balances turn out to be outdated.
  return (
    <OpeningBalancesForm key={JSON.stringify(current)} current={current} lockDate={lockDate} />
  );
}
