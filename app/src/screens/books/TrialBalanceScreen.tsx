import { useTranslation } from 'react-i18next';
import { NoPostings } from '../../components/books/NoPostings';
import { useAccountLabel } from '../../components/books/useAccountName';
import { usePeriodState } from '../../components/books/usePeriodPresets';
import { Column, QueryView, Text, Touchable } from '../../components/common';
import { AmountsCard } from '../../components/reports/AmountsCard';
import { ReportPeriodPicker } from '../../components/reports/ReportPeriodPicker';
import { ReportScreen } from '../../components/reports/ReportScreen';
import { useAppNavigation } from '../../navigation/routes';
import { useGetTrialBalanceQuery } from '../../services/reports';

const DETAIL_KEYS = ['openingBalance', 'debit', 'credit'] as const;

export function TrialBalanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getAccountLabel = useAccountLabel();
  const [period, setPeriod] = usePeriodState();
  const query = useGetTrialBalanceQuery(period);
  return (
    <ReportScreen
      type="trialBalance"
      range={period}
      picker={<ReportPeriodPicker value={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {({ items, totals }) =>
          items.length === 0 ? (
            <NoPostings />
          ) : (
            <Column>
              <AmountsCard
                title={t('reports.allAccounts')}
                total={totals.closingBalance}
                keys={['debit', 'credit']}
                amounts={totals}
                isSummary
              />
              <Text variant="caption" color="secondary">
                {t('reports.signHint')}
              </Text>
              {items.map(row => (
                <Touchable
                  key={row.account}
                  onPress={() =>
                    navigation.push('AccountLedger', { account: row.account, ...period })
                  }
                >
                  <AmountsCard
                    title={getAccountLabel(row.account)}
                    total={row.closingBalance}
                    keys={DETAIL_KEYS}
                    amounts={row}
                  />
                </Touchable>
              ))}
            </Column>
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
