import type { InvoiceFilter, InvoiceSummary } from '@treuva/domain/contract/invoices';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../common';

interface StatusFilterChipsProps {
  counts?: InvoiceSummary['counts'];
  value?: InvoiceFilter;
  onChange: (filter?: InvoiceFilter) => void;
}

const FILTER_ORDER: InvoiceFilter[] = [
  'open',
  'overdue',
  'delivery_failed',
  'draft',
  'ready_to_send',
  'sent',
  'partially_paid',
  'paid',
  'cancelled',
];
const HIDDEN_WHEN_EMPTY: InvoiceFilter[] = ['delivery_failed', 'ready_to_send'];

export function StatusFilterChips({ counts, value, onChange }: StatusFilterChipsProps) {
  const { t } = useTranslation();
  const filters = FILTER_ORDER.filter(
    filter => filter === value || !HIDDEN_WHEN_EMPTY.includes(filter) || Boolean(counts?.[filter]),
  );
  return (
    <>
      <FilterChip
        label={t('common.all')}
        count={counts?.all}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {filters.map(filter => (
        <FilterChip
          key={filter}
          label={t(`invoices.filter.${filter}`)}
          count={counts?.[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </>
  );
}
