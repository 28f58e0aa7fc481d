import type { VatReturn } from '@treuva/domain/contract/vat';
import { formatAmount, isZero, ZERO } from '@treuva/domain/money';
import { getFormNumber, listFormSections, type VatFormLine } from '@treuva/domain/vat/form';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Amount, BelowTheFold, Fill, Row, RowGroup, Section, Text, Touchable } from '../common';
import { useOpenFigure } from './useOpenFigure';
import { useVatLabel } from './useVatLabel';

const Line = styled(Row)`
  min-height: ${({ theme }) => theme.minTouchSize}px;
  padding: 8px 0px;
`;

const NumberColumn = styled.View`
  min-width: 24px;
`;

function FormLineRow({ line, onPress }: { line: VatFormLine; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getLabel = useVatLabel();
  const { figure, turnover, tax, isTotal } = line;
  const amount = tax ?? turnover ?? ZERO;
  const variant = isTotal ? 'strong' : 'body';
  const color = isZero(amount) && !isTotal ? 'secondary' : 'default';
  return (
    <Touchable onPress={onPress}>
      <Line>
        <NumberColumn>
          <Text variant="caption" color="secondary">
            {getFormNumber(figure)}
          </Text>
        </NumberColumn>
        <Fill>
          <Text variant={variant} color={figure === 'unassigned' ? 'attention' : color}>
            {getLabel(figure)}
          </Text>
          {tax && turnover && (
            <Text variant="caption" color="secondary">
              {t('vat.onTurnover', { amount: formatAmount(turnover) })}
            </Text>
          )}
        </Fill>
        <Row $gap={2}>
          <Amount value={amount} variant={variant} color={color} showsCurrency={false} />
          <ChevronRight size={14} color={colors.secondaryText} />
        </Row>
      </Line>
    </Touchable>
  );
}

export function FormSections({ vatReturn }: { vatReturn: VatReturn }) {
  const getLabel = useVatLabel();
  const openFigure = useOpenFigure(vatReturn);
  const [firstSection, ...otherSections] = listFormSections(vatReturn).map(({ key, lines }) => (
    <Section key={key} title={getLabel(key)}>
      <RowGroup>
        {lines.map(line => (
          <FormLineRow key={line.figure} line={line} onPress={() => openFigure(line.figure)} />
        ))}
      </RowGroup>
    </Section>
  ));
  return (
    <>
      {firstSection}
      <BelowTheFold>
        {otherSections}
        <Text variant="caption" color="secondary">
          {getLabel('otherFigures')}
        </Text>
      </BelowTheFold>
    </>
  );
}
