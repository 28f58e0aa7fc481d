import type { Item, ItemVariant } from '@treuva/domain/contract/items';
import { createLineFromItem } from '@treuva/domain/invoices/lines';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Package from 'lucide-react-native/icons/package';
import styled from 'styled-components/native';
import { Amount, Column, IconTile, ListRow, Text } from '../../common';

interface ItemOptionProps {
  item: Item;
  onSelect: (item: Item, variant?: ItemVariant) => void;
}

const Variants = styled.View`
  margin-left: 17px;
  padding-left: 29px;
  border-left-width: 2px;
  border-left-color: ${({ theme }) => theme.colors.hairline};
`;

function UnitPrice({ item, variant }: { item: Item; variant?: ItemVariant }) {
  const { unitPrice, unit } = createLineFromItem(item, variant);
  return (
    <Column $gap={0} $align="flex-end">
      <Amount value={unitPrice} />
      {unit ? <Text variant="caption" color="secondary">{`/ ${unit}`}</Text> : null}
    </Column>
  );
}

/** An item with its variants below it, so that either takes one tap. */
export function ItemOption({ item, onSelect }: ItemOptionProps) {
  return (
    <>
      <ListRow
        title={item.name}
        leading={<IconTile icon={item.type === 'service' ? Briefcase : Package} />}
        trailing={<UnitPrice item={item} />}
        onPress={() => onSelect(item)}
      />
      <Variants>
        {item.variants.map(variant => (
          <ListRow
            key={variant.id}
            title={variant.name}
            subtitle={variant.sku}
            trailing={<UnitPrice item={item} variant={variant} />}
            onPress={() => onSelect(item, variant)}
          />
        ))}
      </Variants>
    </>
  );
}
