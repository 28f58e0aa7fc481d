import type { DateRange } from '@treuva/domain/dates';
import type { ExpenseStatus } from '@treuva/domain/expenses/expense';
import { useTranslation } from 'react-i18next';
import { useGetDocumentSummaryQuery } from '../../services/documents';
import { useGetExpenseSummaryQuery } from '../../services/expenses';
import { PeriodPicker } from '../books/PeriodPicker';
import { FilterBar, FilterChip, SelectChip } from '../common';
import { useCategoryOptions } from './useCategoryName';

export interface ExpenseFilter {
  status?: ExpenseStatus;
  account?: string;
  period?: DateRange;
}

interface ExpenseFilterBarProps {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function ExpenseFilterBar({ filter, onChange }: ExpenseFilterBarProps) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const { data: expenses } = useGetExpenseSummaryQuery();
  const { data: documents } = useGetDocumentSummaryQuery();
  const toBookCount =
    expenses && documents && expenses.proposedCount + documents.awaitingBookingCount;
  const getStatusProps = (status?: ExpenseStatus) => ({
    isSelected: filter.status === status,
    onPress: () => onChange({ ...filter, status }),
  });
  return (
    <FilterBar>
      <FilterChip label={t('common.all')} {...getStatusProps()} />
      <FilterChip
        label={t('expenses.toBook')}
        count={toBookCount}
        {...getStatusProps('proposed')}
      />
      <FilterChip
        label={t('expenses.status.unpaid')}
        count={expenses?.unpaidCount}
        {...getStatusProps('unpaid')}
      />
      {filter.status !== 'proposed' && (
        <>
          <SelectChip
            label={t('expenses.category')}
            options={categoryOptions}
            value={filter.account}
            onChange={account => onChange({ ...filter, account })}
          />
          <PeriodPicker
            value={filter.period}
            onChange={period => onChange({ ...filter, period })}
            onClear={() => onChange({ ...filter, period: undefined })}
          />
        </>
      )}
      <FilterChip label={t('expenses.status.reversed')} {...getStatusProps('reversed')} />
    </FilterBar>
  );
}
