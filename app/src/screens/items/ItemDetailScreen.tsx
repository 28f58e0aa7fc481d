import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen } from '../../components/common';
import { ItemActions } from '../../components/items/ItemActions';
import { ItemDetails, ItemHeaderCard } from '../../components/items/ItemDetails';
import type { ScreenProps } from '../../navigation/routes';
import { useGetItemQuery } from '../../services/items';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const query = useGetItemQuery({ id: itemId });
  const item = query.currentData;

  if (!item)
    return (
      <Screen title={t('items.one')}>
        <QueryFallback query={query} />
      </Screen>
    );

  return (
    <Screen title={t('items.one')} actions={<ItemActions item={item} />}>
      <ItemHeaderCard item={item} />
      <ItemDetails item={item} />
    </Screen>
  );
}
