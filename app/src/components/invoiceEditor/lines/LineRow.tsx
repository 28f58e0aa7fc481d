import { formatQuantityAndPrice, getLineTitle } from '@treuva/domain/invoices/lines';
import { calculateLineNet } from '@treuva/domain/invoices/totals';
import { formatPercentage, isZero } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DraftLine } from '../../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../../store/hooks';
import { draftActions } from '../../../store/slices/drafts';
import { Amount, Column, Row, Text, Touchable } from '../../common';
import { QuantityStepper } from './QuantityStepper';

interface LineRowProps {
  localId: string;
  line: DraftLine;
  showsVat: boolean;
  onEdit: (line: DraftLine) => void;
}

const Container = styled(Row)`
  padding: 12px 0px;
`;

export const LineRow = memo(function LineRow({ localId, line, showsVat, onEdit }: LineRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = getLineTitle(line);
  const rateTexts = [
    !isZero(line.discountPct) &&
      t('invoiceEditor.lines.discountOf', { rate: formatPercentage(line.discountPct) }),
    showsVat && t('invoiceEditor.lines.vatOf', { rate: formatPercentage(line.vatRate) }),
  ].filter(Boolean);

  return (
    <Container $align="stretch">
      <Touchable style={{ flex: 1, gap: 2 }} onPress={() => onEdit(line)}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {line.name && line.description ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {line.description}
          </Text>
        ) : null}
        <Text color="brand">{formatQuantityAndPrice(line)}</Text>
        {rateTexts.length > 0 && (
          <Text variant="caption" color="secondary">
            {rateTexts.join(' · ')}
          </Text>
        )}
      </Touchable>
      <Column $gap={4} $align="flex-end">
        <Amount value={calculateLineNet(line)} showsCurrency={false} />
        <QuantityStepper
          lineTitle={title}
          quantity={line.quantity}
          onChange={quantity =>
            dispatch(draftActions.upsertLine({ localId, line: { ...line, quantity } }))
          }
        />
      </Column>
    </Container>
  );
});
