import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, SegmentedControl } from '../../components/common';
import { InvoiceTabList } from '../../components/invoices/InvoiceTabList';
import { ItemActions } from '../../components/items/ItemActions';
import { ItemDetails } from '../../components/items/ItemDetails';
import { ItemHeaderCard } from '../../components/items/ItemHeaderCard';
import type { ScreenProps } from '../../navigation/routes';
import { useGetItemQuery } from '../../services/items';

const TABS = ['details', 'invoices'] as const;

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('details');
  const query = useGetItemQuery({ id: itemId });
  const item = query.currentData;

  if (!item)
    return (
      <Screen title={t('items.one')}>
        <QueryFallback query={query} />
      </Screen>
    );

  const tabOptions = TABS.map(value => ({ value, label: t(`items.tabs.${value}`) }));
  const header = (
    <>
      <ItemHeaderCard item={item} />
      <SegmentedControl label={item.name} options={tabOptions} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen
      title={t('items.one')}
      actions={<ItemActions item={item} />}
      layout={tab === 'invoices' ? 'list' : 'scroll'}
    >
      {tab === 'invoices' ? (
        <InvoiceTabList filter={{ itemId }} header={header} />
      ) : (
        <>
          {header}
          <ItemDetails item={item} />
        </>
      )}
    </Screen>
  );
}
