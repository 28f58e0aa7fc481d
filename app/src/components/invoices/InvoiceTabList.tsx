import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInvoicesInfiniteQuery } from '../../services/invoices';
import { EmptyState, PagedList, Section } from '../common';
import { InvoiceCard } from './InvoiceCard';

interface InvoiceTabListProps {
  filter: { contactId: string } | { itemId: string };
  header?: ReactNode;
}

/** The invoices of one contact or item, with drafts set apart. It fills a `layout="list"` screen. */
export function InvoiceTabList({ filter, header }: InvoiceTabListProps) {
  const { t } = useTranslation();
  const query = useListInvoicesInfiniteQuery(filter);
  const invoices = query.data?.pages.flatMap(page => page.items) ?? [];
  const firstDraft = invoices.find(invoice => invoice.status === 'draft');
  const firstIssued = invoices.find(invoice => invoice.status !== 'draft');

  function renderInvoice(invoice: InvoiceHeader) {
    const card = <InvoiceCard invoice={invoice} showsCustomer={'itemId' in filter} />;
    if (invoice === firstDraft) return <Section title={t('invoices.filter.draft')}>{card}</Section>;
    if (invoice === firstIssued && firstDraft)
      return <Section title={t('invoices.issued')}>{card}</Section>;
    return card;
  }

  const emptyMessage = t(
    'itemId' in filter ? 'invoices.empty.forItem' : 'invoices.empty.forContact',
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderInvoice}
      emptyState={
        <EmptyState icon={FileText} title={t('invoices.empty.title')} message={emptyMessage} />
      }
    />
  );
}
