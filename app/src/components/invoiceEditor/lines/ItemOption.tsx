import type { Item, ItemVariant } from '@treuva/domain/contract/items';
import { createLineFromItem } from '@treuva/domain/invoices/lines';
import styled from 'styled-components/native';
import { ListRow } from '../../common';
import { formatItemPrice } from '../../items/formatItemPrice';
import { ItemPicture } from '../../items/ItemPicture';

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

function formatVariantDetails(item: Item, variant: ItemVariant): string {
  const unitPriceChf = createLineFromItem(item, variant).unitPrice;
  return [formatItemPrice({ ...item, unitPriceChf }), variant.sku].filter(Boolean).join(' · ');
}

/** An item with its variants below it, so that either takes one tap. */
export function ItemOption({ item, onSelect }: ItemOptionProps) {
  return (
    <>
      <ListRow
        title={item.name}
        subtitle={formatItemPrice(item)}
        isTruncated
        leading={<ItemPicture item={item} size={36} />}
        onPress={() => onSelect(item)}
      />
      <Variants>
        {item.variants.map(variant => (
          <ListRow
            key={variant.id}
            title={variant.name}
            subtitle={formatVariantDetails(item, variant)}
            isTruncated
            onPress={() => onSelect(item, variant)}
          />
        ))}
      </Variants>
    </>
  );
}
