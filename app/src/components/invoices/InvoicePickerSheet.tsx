import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/useSearchText';
import { useListInvoicesInfiniteQuery } from '../../services/invoices';
import { Amount, ListRow, NoResults, PagedList, SearchBar, Sheet } from '../common';

interface InvoicePickerSheetProps {
  title?: string;
  /** Lists only open invoices, with their open amounts. */
  status?: 'open';
  /** Called after `onClose`. */
  onSelect: (invoice: InvoiceHeader) => void;
  onClose: () => void;
}

export function InvoicePickerSheet({ title, status, onSelect, onClose }: InvoicePickerSheetProps) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const query = useListInvoicesInfiniteQuery({ q, status });

  const renderInvoice = (invoice: InvoiceHeader) => (
    <ListRow
      title={invoice.contactName}
      subtitle={invoice.number ?? t('documents.links.draft')}
      trailing={<Amount value={status === 'open' ? invoice.openAmount : invoice.total} />}
      onPress={() => {
        onClose();
        onSelect(invoice);
      }}
    />
  );
  return (
    <Sheet
      title={title ?? t('documents.links.invoice.add')}
      layout="list"
      toolbar={<SearchBar label={t('common.search')} value={text} onChange={setText} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        separator="line"
        renderItem={renderInvoice}
        emptyState={<NoResults />}
      />
    </Sheet>
  );
}
