import { isZero, type Money } from '@treuva/domain/money';
import type { ReportLabel } from '@treuva/domain/reports/labels';
import { Amount, Card, Column, Fill, Row, Text } from '../common';
import { useReportLabel } from './useReportLabel';

interface AmountsCardProps<Key extends ReportLabel> {
  title: string;
  total: Money;
  /** The properties of `amounts` to list below the title. Only a summary lists zeros. */
  keys: readonly Key[];
  amounts: Record<NoInfer<Key>, Money>;
  isSummary?: boolean;
}

/** One row of a table that has too many columns for a phone. */
export function AmountsCard<Key extends ReportLabel>({
  title,
  total,
  keys,
  amounts,
  isSummary = false,
}: AmountsCardProps<Key>) {
  const getLabel = useReportLabel();
  const listedKeys = isSummary ? keys : keys.filter(key => !isZero(amounts[key]));
  return (
    <Card $tone={isSummary ? 'brand' : undefined}>
      <Column $gap={4}>
        <Row $align="flex-start">
          <Fill>
            <Text variant="strong">{title}</Text>
          </Fill>
          <Amount value={total} showsCurrency={isSummary} />
        </Row>
        {listedKeys.map(key => (
          <Row key={key} $justify="space-between">
            <Text variant="caption" color="secondary">
              {getLabel(key)}
            </Text>
            <Amount
              value={amounts[key]}
              variant="caption"
              color="secondary"
              showsCurrency={false}
            />
          </Row>
        ))}
      </Column>
    </Card>
  );
}
