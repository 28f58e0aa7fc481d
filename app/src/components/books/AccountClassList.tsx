import { applyNormalSign } from '@treuva/domain/books/accounts';
import type { Account } from '@treuva/domain/contract/books';
import type { Money } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, ListRow, NoResults, RowGroup, Section } from '../common';

interface AccountClassListProps {
  accounts: Account[];
  balances: ReadonlyMap<string, Money>;
}

const ACCOUNT_GROUPS = [
  ['assets', /^1/],
  ['liabilities', /^[29]/],
  ['revenue', /^3/],
  ['expenses', /^[4-8]/],
] as const;

export function AccountClassList({ accounts, balances }: AccountClassListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();

  function renderAccount({ number, names }: Account) {
    const balance = balances.get(number);
    return (
      <ListRow
        key={number}
        title={names[language]}
        subtitle={number}
        trailing={
          balance && (
            <Amount value={applyNormalSign(number, balance)} variant="body" showsCurrency={false} />
          )
        }
        onPress={() => navigation.navigate('AccountLedger', { account: number })}
      />
    );
  }

  if (accounts.length === 0) return <NoResults />;
  return ACCOUNT_GROUPS.map(([group, pattern]) => {
    const groupAccounts = accounts.filter(({ number }) => pattern.test(number));
    return (
      groupAccounts.length > 0 && (
        <Section key={group} title={t(`books.accounts.groups.${group}`)}>
          <RowGroup>{groupAccounts.map(renderAccount)}</RowGroup>
        </Section>
      )
    );
  });
}
