import type { AccountBalance } from '@treuva/domain/contract/reports';
import { calculateFigures } from '@treuva/domain/dashboard/figures';
import { formatPeriod } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { useAccountName } from '../../components/books/useAccountName';
import {
  Amount,
  Card,
  Column,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Text,
} from '../../components/common';
import { useIsVatRegistered } from '../../components/company/useIsVatRegistered';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useGetBalancesQuery } from '../../services/reports';

/** The accounts that add up to a card on Home. Each opens its postings. */
export function FigureBreakdownScreen({ route }: ScreenProps<'FigureBreakdown'>) {
  const { figure, from, to } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getAccountName = useAccountName();
  const isVatRegistered = useIsVatRegistered();
  const query = useGetBalancesQuery({ from, to });

  function renderAccounts(balances: AccountBalance[]) {
    const shares = balances
      .map(balance => ({ account: balance.account, amount: calculateFigures([balance])[figure] }))
      .filter(({ amount }) => !isZero(amount));
    if (shares.length === 0) return <Notice tone="neutral" message={t('home.breakdown.empty')} />;
    return (
      <RowGroup>
        {shares.map(({ account, amount }) => (
          <ListRow
            key={account}
            title={getAccountName(account)}
            subtitle={account}
            trailing={<Amount value={amount} showsCurrency={false} />}
            onPress={() => navigation.navigate('AccountLedger', { account, from, to })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen title={t(`home.figures.${figure}`)}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <Card $tone="brand">
              <Column $gap={4}>
                <Amount value={calculateFigures(items)[figure]} variant="display" />
                <Text variant="caption" color="neutral">
                  {isVatRegistered
                    ? t('home.breakdown.hint', { from, to })
                    : formatPeriod({ from, to })}
                </Text>
              </Column>
            </Card>
            {renderAccounts(items)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
