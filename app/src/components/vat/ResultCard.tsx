import type { VatReturn, VatReturnStatus } from '@treuva/domain/contract/vat';
import { getResultFigure } from '@treuva/domain/vat/form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../theme/themes';
import { Amount, Card, Chip, Column, Row, Text, Touchable } from '../common';
import { useOpenFigure } from './useOpenFigure';
import { useVatLabel } from './useVatLabel';

const STATUS_TONES: Record<VatReturnStatus | 'overdue', Tone> = {
  running: 'neutral',
  due: 'attention',
  overdue: 'danger',
  filed: 'good',
  changed: 'attention',
  overlapping: 'neutral',
};

export function ResultCard({ vatReturn }: { vatReturn: VatReturn }) {
  const { t } = useTranslation();
  const today = useToday();
  const getLabel = useVatLabel();
  const openFigure = useOpenFigure(vatReturn);
  const { dueDate, figures } = vatReturn;
  const figure = getResultFigure(vatReturn);
  const status = vatReturn.status === 'due' && dueDate < today ? 'overdue' : vatReturn.status;
  return (
    <Touchable onPress={() => openFigure(figure)}>
      <Card>
        <Column $gap={2}>
          <Text color="secondary">
            {getLabel(figure)} · {t('vat.figure', { number: figure })}
          </Text>
          <Amount value={figures[figure]} variant="display" />
          <Text variant="caption" color="secondary">
            {getLabel('method')}
          </Text>
        </Column>
        <Row>
          <Chip tone={STATUS_TONES[status]} label={t(`vat.status.${status}`, { dueDate })} />
        </Row>
      </Card>
    </Touchable>
  );
}
