import type { Item } from '@treuva/domain/contract/items';
import { formatChf } from '@treuva/domain/money';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { Chip, IconTile, ListRow, RowGroup } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';

export function ItemPicture({ item, size }: { item: Item; size: number }) {
  const [fileId] = item.imageFileIds;
  if (fileId) return <FileThumbnail fileId={fileId} size={size} />;
  return <IconTile icon={item.type === 'product' ? Package : Briefcase} size={size} />;
}

export function formatItemPrice({ unitPriceChf, unit }: Item): string {
  return unit ? `${formatChf(unitPriceChf)} / ${unit}` : formatChf(unitPriceChf);
}

export function ItemCard({ item, onPress }: { item: Item; onPress: () => void }) {
  const { t } = useTranslation();
  const variantCount = item.variants.length;
  return (
    <RowGroup>
      <ListRow
        title={item.name}
        subtitle={formatItemPrice(item)}
        leading={<ItemPicture item={item} size={44} />}
        trailing={
          variantCount > 0 ? (
            <Chip label={t('items.variants.count', { count: variantCount })} />
          ) : undefined
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
