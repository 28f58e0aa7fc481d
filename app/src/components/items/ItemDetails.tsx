import type { Item } from '@treuva/domain/contract/items';
import { formatPercentage } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, Chip, DetailRow, Fill, Row, RowGroup, Section, Text } from '../common';
import { useIsVatRegistered } from '../company/useIsVatRegistered';
import { formatItemPrice, ItemPicture } from './ItemCard';
import { ItemFileRow } from './ItemFileRow';
import { VariantRow } from './VariantRow';

const FILE_LISTS = ['imageFileIds', 'attachmentFileIds'] as const;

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
            {item.archived && <Chip tone="attention" label={t('items.archived')} />}
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}

export function ItemDetails({ item }: { item: Item }) {
  const { t } = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  return (
    <>
      <Card>
        {item.description !== '' && <Text selectable>{item.description}</Text>}
        <DetailRow label={t('items.fields.discount')}>
          {formatPercentage(item.discountPct)}
        </DetailRow>
        <DetailRow label={t('common.vatRate')}>
          {isVatRegistered && formatPercentage(item.vatRate)}
        </DetailRow>
      </Card>
      {item.variants.length > 0 && (
        <Section title={t('items.variants.title')}>
          <RowGroup>
            {item.variants.map(variant => (
              <VariantRow key={variant.id} variant={variant} />
            ))}
          </RowGroup>
        </Section>
      )}
      {FILE_LISTS.filter(name => item[name].length > 0).map(name => (
        <Section key={name} title={t(`items.${name}.title`)}>
          <RowGroup>
            {item[name].map(fileId => (
              <ItemFileRow key={fileId} fileId={fileId} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
