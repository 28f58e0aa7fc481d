import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';
import type { Item, ItemVariant } from '@treuva/domain/contract/items';
import { MAX_PAGE_SIZE } from '@treuva/domain/contract/pagination';
import { createLineFromItem } from '@treuva/domain/invoices/lines';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSearchText } from '../../../hooks/useSearchText';
import { useListItemsInfiniteQuery } from '../../../services/items';
import { Button, EmptyState, NoResults, PagedList, SearchBar, Sheet } from '../../common';
import { ItemFormSheet } from '../../items/ItemFormSheet';
import { ItemOption } from './ItemOption';

interface ItemPickerSheetProps {
  /** Called after `onClose`, with a copy of the item's values. */
  onSelect: (line: InvoiceLineValues) => void;
  onClose: () => void;
}

export function ItemPickerSheet({ onSelect, onClose }: ItemPickerSheetProps) {
  const { t } = useTranslation();
  const itemForm = useDisclosure();
  const search = useSearchText();
  const query = useListItemsInfiniteQuery({ limit: MAX_PAGE_SIZE, q: search.q });

  function selectItem(item: Item, variant?: ItemVariant) {
    onClose();
    onSelect(createLineFromItem(item, variant));
  }

  if (itemForm.isOpen) {
    return (
      <ItemFormSheet initialName={search.text} onSaved={selectItem} onClose={itemForm.close} />
    );
  }

  const toolbar = (
    <>
      <SearchBar label={t('items.search')} value={search.text} onChange={search.setText} />
      <Button
        label={t('common.create.item')}
        icon={Plus}
        variant="secondary"
        requiresServer
        onPress={itemForm.open}
      />
    </>
  );
  const emptyState = search.q ? (
    <NoResults />
  ) : (
    <EmptyState icon={Package} title={t('items.empty.title')} message={t('items.empty.message')} />
  );
  return (
    <Sheet
      title={t('invoiceEditor.lines.chooseItem')}
      layout="list"
      toolbar={toolbar}
      onClose={onClose}
    >
      <PagedList
        query={query}
        separator="line"
        renderItem={(item: Item) => <ItemOption item={item} onSelect={selectItem} />}
        emptyState={emptyState}
      />
    </Sheet>
  );
}
