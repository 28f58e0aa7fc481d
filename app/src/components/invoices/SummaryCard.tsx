import type { InvoiceSummary } from '@treuva/domain/contract/invoices';
import { isZero, type Money } from '@treuva/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/themes';
import { Amount, Card, Column, DetailRow } from '../common';

interface SummaryCardProps {
  summary: InvoiceSummary;
  children?: ReactNode;
}

function FigureRow({ label, amount, tone }: { label: string; amount: Money; tone: Tone }) {
  return (
    <DetailRow label={label}>
      <Amount value={amount} color={isZero(amount) ? 'secondary' : tone} />
    </DetailRow>
  );
}

export function SummaryCard({ summary, children }: SummaryCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column $gap={4}>
        <DetailRow label={t('invoices.summary.open')} isTotal>
          <Amount value={summary.openTotal} variant="title" />
        </DetailRow>
        <FigureRow
          label={t('invoices.summary.overdue')}
          amount={summary.overdueTotal}
          tone="danger"
        />
        <FigureRow label={t('invoices.summary.paid')} amount={summary.paidTotal} tone="good" />
      </Column>
      {children}
    </Card>
  );
}
