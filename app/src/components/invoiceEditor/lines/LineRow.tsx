import { formatQuantityAndPrice, getLineTitle } from '@treuva/domain/invoices/lines';
import { calculateLineNet } from '@treuva/domain/invoices/totals';
import { formatPercentage, isZero } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { DraftLine } from '../../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../../store/hooks';
import { draftActions } from '../../../store/slices/drafts';
import { Amount, Row, Text, Touchable } from '../../common';
import { QuantityStepper } from './QuantityStepper';

interface LineRowProps {
  localId: string;
  line: DraftLine;
  showsVat: boolean;
  onEdit: (line: DraftLine) => void;
}

/** A long text takes the full width and moves the amount below it. */
const Texts = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  gap: 2px;
  padding-right: 8px;
`;

/** Leaves room for the stepper, which lies above the row because buttons cannot be nested. */
const Pricing = styled.View`
  justify-content: center;
  min-height: 44px;
  margin-right: 96px;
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
    <View>
      <Touchable style={{ gap: 2, paddingVertical: 12 }} onPress={() => onEdit(line)}>
        <Row $justify="flex-end" $align="flex-end" $gap={2} $wrap>
          <Texts>
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
            {line.name && line.description ? (
              <Text variant="caption" color="secondary" numberOfLines={2}>
                {line.description}
              </Text>
            ) : null}
          </Texts>
          <Amount value={calculateLineNet(line)} showsCurrency={false} />
        </Row>
        <Pricing>
          <Text color="brand">{formatQuantityAndPrice(line)}</Text>
          {rateTexts.length > 0 && (
            <Text variant="caption" color="secondary">
              {rateTexts.join(' · ')}
            </Text>
          )}
        </Pricing>
      </Touchable>
      <QuantityStepper
        lineTitle={title}
        quantity={line.quantity}
        onChange={quantity =>
          dispatch(draftActions.upsertLine({ localId, line: { ...line, quantity } }))
        }
      />
    </View>
  );
});
