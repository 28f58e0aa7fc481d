import type { Item } from '@treuva/domain/contract/items';
import { formatPercentage } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, RowGroup, Section, Text } from '../common';
import { useIsVatRegistered } from '../company/useIsVatRegistered';
import { AttachmentRow } from './AttachmentRow';
import { ImageGrid } from './ImageGrid';
import { VariantRow } from './VariantRow';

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
      {item.imageFileIds.length > 0 && (
        <Section title={t('items.imageFileIds.title')}>
          <RowGroup>
            <ImageGrid fileIds={item.imageFileIds} />
          </RowGroup>
        </Section>
      )}
      {item.attachmentFileIds.length > 0 && (
        <Section title={t('items.attachmentFileIds.title')}>
          <RowGroup>
            {item.attachmentFileIds.map(fileId => (
              <AttachmentRow key={fileId} fileId={fileId} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
