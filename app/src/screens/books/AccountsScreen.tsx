import type { Account } from '@treuva/domain/contract/books';
import type { TrialBalance } from '@treuva/domain/contract/reports';
import { matchesQuery } from '@treuva/domain/searchText';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountClassList } from '../../components/books/AccountClassList';
import { AccountSheet } from '../../components/books/AccountSheet';
import { usePeriodPresets } from '../../components/books/usePeriodPresets';
import { Button, IconButton, QueryFallback, Screen, SearchBar } from '../../components/common';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useLanguage } from '../../i18n/i18n';
import { useListAccountsQuery } from '../../services/books';
import { useGetTrialBalanceQuery } from '../../services/reports';

export function AccountsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const canEdit = usePermission('books.write');
  const createSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [includesUnused, setIncludesUnused] = useState(false);
  const chartQuery = useListAccountsQuery();
  const balanceQuery = useGetTrialBalanceQuery(usePeriodPresets().thisYear);
  const isSearching = searchText.trim() !== '';
  const showsAll = includesUnused || isSearching || balanceQuery.data?.items.length === 0;

  function renderAccounts(chart: Account[], { items }: TrialBalance) {
    const balances = new Map(items.map(row => [row.account, row.closingBalance]));
    const accounts = chart
      .filter(({ number, isCustom }) => showsAll || isCustom || balances.has(number))
      .filter(({ number, names }) => matchesQuery(`${number} ${names[language]}`, searchText));
    return <AccountClassList accounts={accounts} balances={balances} />;
  }

  return (
    <Screen
      title={t('books.accounts.title')}
      actions={
        canEdit && (
          <IconButton
            icon={Plus}
            label={t('books.accounts.new')}
            requiresServer
            onPress={createSheet.open}
          />
        )
      }
      toolbar={
        <SearchBar
          label={t('books.accounts.search')}
          value={searchText}
          onChange={setSearchText}
          worksOffline
        />
      }
    >
      {chartQuery.data && balanceQuery.data ? (
        <>
          {renderAccounts(chartQuery.data.items, balanceQuery.data)}
          {!showsAll && (
            <Button
              label={t('books.accounts.showUnused')}
              variant="link"
              onPress={() => setIncludesUnused(true)}
            />
          )}
        </>
      ) : (
        <QueryFallback query={chartQuery.data ? balanceQuery : chartQuery} />
      )}
      {createSheet.isOpen && <AccountSheet onClose={createSheet.close} />}
    </Screen>
  );
}
