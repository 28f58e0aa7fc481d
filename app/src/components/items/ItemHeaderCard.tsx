import type { Item } from '@treuva/domain/contract/items';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Fill, Row, Text } from '../common';
import { formatItemPrice } from './formatItemPrice';
import { ItemPicture } from './ItemPicture';

export function ItemHeaderCard({ item }: { item: Item }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row $gap={12}>
        <ItemPicture item={item} size={64} />
        <Fill $gap={4}>
          <Text variant="heading">{item.name}</Text>
          <Text color="secondary">{formatItemPrice(item)}</Text>
          <Row $wrap>
            <Chip tone="brand" label={t(`items.types.${item.type}`)} />
            {item.archived && <Chip tone="attention" icon={Archive} label={t('items.archived')} />}
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}
