import type { InvoiceSummary } from '@treuva/domain/contract/invoices';
import { isZero, type Money } from '@treuva/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/themes';
import { Amount, Card, Column, Row, Text } from '../common';

function Figure({ label, amount, tone }: { label: string; amount: Money; tone: Tone }) {
  return (
    <Column $gap={2} accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Amount value={amount} showsCurrency={false} color={isZero(amount) ? 'secondary' : tone} />
    </Column>
  );
}

export function SummaryCard({
  summary,
  children,
}: {
  summary: InvoiceSummary;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row $justify="space-between" $wrap>
        <Figure label={t('invoices.summary.paid')} amount={summary.paidTotal} tone="good" />
        <Figure label={t('invoices.summary.open')} amount={summary.openTotal} tone="brand" />
        <Figure label={t('invoices.summary.overdue')} amount={summary.overdueTotal} tone="danger" />
      </Row>
      {children}
    </Card>
  );
}
