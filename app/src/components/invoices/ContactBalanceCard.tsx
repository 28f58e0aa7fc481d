import { isPositive } from '@treuva/domain/money';
import { useGetInvoiceSummaryQuery } from '../../services/invoices';
import { useGetCreditQuery } from '../../services/payments';
import { Column, Divider, QueryFallback } from '../common';
import { CreditRow } from '../payments/CreditRow';
import { SummaryCard } from './SummaryCard';

export function ContactBalanceCard({ contactId }: { contactId: string }) {
  const summaryQuery = useGetInvoiceSummaryQuery({ contactId });
  const { currentData: credit } = useGetCreditQuery({ id: contactId });
  const summary = summaryQuery.currentData;
  if (!summary) return <QueryFallback query={summaryQuery} skeletonCardCount={1} />;
  if (summary.counts.all === 0) return null;
  return (
    <SummaryCard summary={summary}>
      {credit && isPositive(credit.balance) && (
        <Column>
          <Divider />
          <CreditRow contactId={contactId} balance={credit.balance} />
        </Column>
      )}
    </SummaryCard>
  );
}
