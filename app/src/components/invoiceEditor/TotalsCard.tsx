import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import { formatAmount, formatPercentage, isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Divider } from '../common';

function AmountRow({ label, value }: { label: string; value: string }) {
  return (
    <DetailRow label={label}>
      <Amount value={value} variant="body" showsCurrency={false} />
    </DetailRow>
  );
}

export function TotalsCard({ totals }: { totals: InvoiceTotals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column $gap={8}>
        <AmountRow label={t('invoiceEditor.totals.subtotal')} value={totals.subtotal} />
        {totals.vatByRate.map(({ rate, net, vat }) => (
          <AmountRow
            key={rate}
            label={t('invoiceEditor.totals.vat', {
              rate: formatPercentage(rate),
              net: formatAmount(net),
            })}
            value={vat}
          />
        ))}
        {!isZero(totals.roundingDifference) && (
          <AmountRow label={t('invoiceEditor.totals.rounding')} value={totals.roundingDifference} />
        )}
        <Divider />
        <DetailRow label={t('common.total')} isTotal>
          <Amount value={totals.total} variant="heading" />
        </DetailRow>
      </Column>
    </Card>
  );
}
