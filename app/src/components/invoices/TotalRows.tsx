import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import { formatAmount, formatPercentage, isZero, type Money } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, DetailRow } from '../common';

/** Left out if `amount` is zero. */
export function AmountRow({ label, amount }: { label: string; amount: Money }) {
  return (
    <DetailRow label={label}>
      {!isZero(amount) && <Amount value={amount} variant="body" showsCurrency={false} />}
    </DetailRow>
  );
}

export const TotalRows = memo(function TotalRows({ totals }: { totals: InvoiceTotals }) {
  const { t } = useTranslation();
  const { subtotal, vatByRate, roundingDifference, total } = totals;
  return (
    <Column $gap={8}>
      {subtotal !== total && <AmountRow label={t('invoices.totals.subtotal')} amount={subtotal} />}
      {vatByRate.map(({ rate, net, vat }) => (
        <DetailRow
          key={rate}
          label={t('invoices.totals.vat', { rate: formatPercentage(rate), net: formatAmount(net) })}
        >
          <Amount value={vat} variant="body" showsCurrency={false} />
        </DetailRow>
      ))}
      <AmountRow label={t('invoices.totals.rounding')} amount={roundingDifference} />
      <DetailRow label={t('common.total')} isTotal>
        <Amount value={total} variant="heading" />
      </DetailRow>
    </Column>
  );
});
