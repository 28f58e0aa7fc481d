import type { InvoiceSummary } from '@treuva/domain/contract/invoices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  Column,
  EmptyState,
  PagedList,
  Screen,
  Text,
} from '../../components/common';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { OverdueStrip } from '../../components/invoices/OverdueStrip';
import { useCanRemindToday } from '../../components/reminders/useCanRemindToday';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useGetInvoiceSummaryQuery, useListInvoicesInfiniteQuery } from '../../services/invoices';

function ListSum({ filter, summary }: { filter: 'open' | 'overdue'; summary: InvoiceSummary }) {
  const { t } = useTranslation();
  const isOverdue = filter === 'overdue';
  return (
    <>
      <Card>
        <Column $gap={0} accessible>
          <Text color="secondary">{t('invoices.count', { count: summary.counts[filter] })}</Text>
          <Amount
            variant="figure"
            value={isOverdue ? summary.overdueTotal : summary.openTotal}
            color={isOverdue ? 'danger' : 'default'}
          />
        </Column>
      </Card>
      {!isOverdue && <OverdueStrip overdueCount={summary.counts.overdue} />}
    </>
  );
}

export function InvoiceListScreen({ route }: ScreenProps<'InvoiceList'>) {
  const { filter } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRemind = useCanRemindToday();
  const { currentData: summary } = useGetInvoiceSummaryQuery({});
  const listQuery = useListInvoicesInfiniteQuery({ status: filter });
  const hasSum = filter === 'open' || filter === 'overdue';
  const remindButton = filter === 'overdue' && canRemind && (
    <Button label={t('reminders.batch.title')} onPress={() => navigation.navigate('RemindAll')} />
  );

  return (
    <Screen footer={remindButton} title={t(`invoices.list.${filter}.title`)} layout="list">
      <PagedList
        query={listQuery}
        header={
          hasSum &&
          summary &&
          summary.counts[filter] > 0 && <ListSum filter={filter} summary={summary} />
        }
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t('invoices.list.nothingToDo')}
            message={t(`invoices.list.${filter}.empty`)}
          />
        }
      />
    </Screen>
  );
}
