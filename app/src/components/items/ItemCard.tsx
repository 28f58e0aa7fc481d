import type { Item } from '@treuva/domain/contract/items';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, RowGroup } from '../common';
import { formatItemPrice } from './formatItemPrice';
import { ItemPicture } from './ItemPicture';

export const ItemCard = memo(function ItemCard({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = item.variants.length;
  const details = [formatItemPrice(item), count > 0 && t('items.variants.count', { count })];
  return (
    <RowGroup>
      <ListRow
        title={item.name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<ItemPicture item={item} size={44} />}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      />
    </RowGroup>
  );
});
