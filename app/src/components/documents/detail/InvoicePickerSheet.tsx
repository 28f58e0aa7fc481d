import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../../hooks/useSearchText';
import { useListInvoicesInfiniteQuery } from '../../../services/invoices';
import { Amount, ListRow, NoResults, PagedList, SearchBar, Sheet } from '../../common';

interface InvoicePickerSheetProps {
  /** Called after `onClose`. */
  onSelect: (invoice: InvoiceHeader) => void;
  onClose: () => void;
}

export function InvoicePickerSheet({ onSelect, onClose }: InvoicePickerSheetProps) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const query = useListInvoicesInfiniteQuery({ q });

  const renderInvoice = (invoice: InvoiceHeader) => (
    <ListRow
      title={invoice.contactName}
      subtitle={invoice.number ?? t('documents.links.draft')}
      trailing={<Amount value={invoice.total} />}
      onPress={() => {
        onClose();
        onSelect(invoice);
      }}
    />
  );
  return (
    <Sheet
      title={t('documents.links.invoice.add')}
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
