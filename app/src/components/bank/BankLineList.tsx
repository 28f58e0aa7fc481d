import { BANK_LINE_STATUSES, type BankLineStatus } from '@treuva/domain/bank/line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetBankSummaryQuery, useListBankLinesInfiniteQuery } from '../../services/bank';
import { Column, EmptyState, FilterBar, FilterChip, PagedList } from '../common';
import { BankLineCard } from './BankLineCard';
import { ReconciliationCard } from './ReconciliationCard';

/** `emptyState` shows until the first line is imported. */
export function BankLineList({ emptyState }: { emptyState: ReactElement }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<BankLineStatus>('review');
  const query = useListBankLinesInfiniteQuery({ status });
  const { data: summary } = useGetBankSummaryQuery();

  const header = summary && (
    <Column>
      {summary.reconciliation && <ReconciliationCard reconciliation={summary.reconciliation} />}
      {summary.hasLines && (
        <FilterBar>
          {BANK_LINE_STATUSES.map(option => (
            <FilterChip
              key={option}
              label={t(`bank.statuses.${option}`)}
              count={option === 'review' ? summary.reviewCount : undefined}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </FilterBar>
      )}
    </Column>
  );
  const emptyFilterState =
    status === 'review' ? (
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={t('bank.reviewed.title')}
        message={t('bank.reviewed.message')}
      />
    ) : (
      <EmptyState
        icon={Landmark}
        tone="neutral"
        title={t('bank.noLines.title')}
        message={t(`bank.noLines.${status}`)}
      />
    );
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={summary?.hasLines ? emptyFilterState : emptyState}
      renderItem={line => <BankLineCard line={line} />}
    />
  );
}
