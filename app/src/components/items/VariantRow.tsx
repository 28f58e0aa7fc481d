import type { ItemVariant } from '@treuva/domain/contract/items';
import { formatChf } from '@treuva/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';

interface VariantRowProps {
  variant: Pick<ItemVariant, 'name'> & Partial<ItemVariant>;
  trailing?: ReactNode;
}

export function VariantRow({ variant, trailing }: VariantRowProps) {
  const { t } = useTranslation();
  const price = variant.priceOverrideChf
    ? formatChf(variant.priceOverrideChf)
    : t('items.variants.itemPrice');
  return (
    <ListRow
      title={variant.name}
      subtitle={[price, variant.sku].filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  );
}
