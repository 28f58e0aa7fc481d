import { formatPeriod, type DateRange } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';
import { getRoundingShare, type VatFigure } from '@treuva/domain/vat/figures';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAssignZeroRateTurnoverMutation, useGetVatReturnQuery } from '../../services/vat';
import { Amount, Card, Column, OfflineHint, Text } from '../common';
import { ReasonButton } from './ReasonButton';
import { useVatLabel } from './useVatLabel';

export function FigureSummary({ period, figure }: { period: DateRange; figure: VatFigure }) {
  const { t } = useTranslation();
  const getLabel = useVatLabel();
  const canAssign = usePermission('books.write');
  const { currentData: vatReturn } = useGetVatReturnQuery(period);
  const [assignTurnover] = useAssignZeroRateTurnoverMutation();
  if (!vatReturn) return null;

  const roundingShare = getRoundingShare(vatReturn, figure);
  return (
    <Card $tone="brand">
      <Column $gap={2}>
        <Text variant="strong">{getLabel(figure)}</Text>
        <Amount value={vatReturn.figures[figure]} variant="figure" />
        <Text variant="caption" color="secondary">
          {formatPeriod(period)}
        </Text>
      </Column>
      {!isZero(roundingShare) && (
        <Text color="secondary">{t('vat.postings.roundingGap', { amount: roundingShare })}</Text>
      )}
      {figure === 'excluded' && <Text color="secondary">{t('vat.postings.excludedHint')}</Text>}
      {figure === 'unassigned' && canAssign && vatReturn.unassignedCount > 1 && (
        <>
          <ReasonButton
            label={t('vat.reasons.assignAll')}
            onSelect={reason => assignTurnover({ ...period, reason })}
          />
          <OfflineHint />
        </>
      )}
    </Card>
  );
}
