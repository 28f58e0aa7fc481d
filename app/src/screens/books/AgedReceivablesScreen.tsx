import { AGE_BUCKETS, type AgedCustomer } from '@treuva/domain/contract/reports';
import { isZero } from '@treuva/domain/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Touchable } from '../../components/common';
import { AmountsCard } from '../../components/reports/AmountsCard';
import { ReportDatePicker } from '../../components/reports/ReportDatePicker';
import { ReportScreen } from '../../components/reports/ReportScreen';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useGetAgedReceivablesInfiniteQuery } from '../../services/reports';

const AgedCustomerCard = memo(function AgedCustomerCard({ customer }: { customer: AgedCustomer }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.push('ContactDetail', { contactId: customer.id })}>
      <AmountsCard
        title={customer.name}
        total={customer.total}
        keys={AGE_BUCKETS}
        amounts={customer}
      />
    </Touchable>
  );
});

export function AgedReceivablesScreen() {
  const { t } = useTranslation();
  const [to, setTo] = useState(useToday());
  const query = useGetAgedReceivablesInfiniteQuery({ to });
  const totals = query.currentData?.pages[0]?.totals;
  return (
    <ReportScreen
      type="agedReceivables"
      range={{ to }}
      picker={<ReportDatePicker value={to} onChange={setTo} />}
      layout="list"
    >
      <PagedList<AgedCustomer>
        query={query}
        hasTallRows
        header={
          totals &&
          !isZero(totals.total) && (
            <AmountsCard
              title={t('reports.totalOpen')}
              total={totals.total}
              keys={AGE_BUCKETS}
              amounts={totals}
              isSummary
            />
          )
        }
        renderItem={customer => <AgedCustomerCard customer={customer} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t('reports.nothingOpenTitle')}
            message={t('reports.nothingOpenMessage')}
          />
        }
      />
    </ReportScreen>
  );
}
