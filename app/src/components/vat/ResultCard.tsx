import type { Company } from '@treuva/domain/contract/company';
import type { VatReturn } from '@treuva/domain/contract/vat';
import { toZurichDate } from '@treuva/domain/dates';
import { getResultFigure } from '@treuva/domain/vat/form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../theme/themes';
import { Amount, Card, Chip, Column, Row, Text, Touchable } from '../common';
import { getDisplayStatus, type VatDisplayStatus } from './displayStatus';
import { useOpenFigure } from './useOpenFigure';
import { useVatLabel } from './useVatLabel';

const STATUS_TONES: Record<VatDisplayStatus, Tone> = {
  beforeSignUp: 'neutral',
  running: 'neutral',
  due: 'attention',
  overdue: 'danger',
  filed: 'good',
  changed: 'attention',
  overlapping: 'neutral',
};

export function ResultCard({ vatReturn, company }: { vatReturn: VatReturn; company: Company }) {
  const { t } = useTranslation();
  const today = useToday();
  const getLabel = useVatLabel();
  const openFigure = useOpenFigure(vatReturn);
  const { dueDate, figures } = vatReturn;
  const figure = getResultFigure(vatReturn);
  const signUpDate = toZurichDate(new Date(company.createdAt));
  const status = getDisplayStatus(vatReturn, { today, signUpDate });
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
