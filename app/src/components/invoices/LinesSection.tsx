import type { Invoice, InvoiceLine } from '@treuva/domain/contract/invoices';
import { formatQuantityAndPrice, getLineTitle } from '@treuva/domain/invoices/lines';
import { isZero, negateMoney } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  Amount,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  Fill,
  Row,
  Section,
  Text,
} from '../common';
import { AmountRow, TotalRows } from './TotalRows';

const COLLAPSED_LINE_COUNT = 10;

function LineRow({ line }: { line: InvoiceLine }) {
  const { t } = useTranslation();
  const price = formatQuantityAndPrice(line);
  return (
    <Column $gap={2}>
      <Text variant="strong">{getLineTitle(line)}</Text>
      {line.name && line.description ? <Text variant="caption">{line.description}</Text> : null}
      <Row $gap={12}>
        <Fill>
          <Text variant="caption" color="secondary">
            {isZero(line.discountPct)
              ? price
              : t('invoices.lines.discounted', { price, percent: line.discountPct })}
          </Text>
        </Fill>
        <Amount value={line.lineNet} variant="body" showsCurrency={false} />
      </Row>
    </Column>
  );
}

function Settlement({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { feeTotal, paidAmount, writtenOffAmount } = invoice;
  if (invoice.status === 'cancelled' || [feeTotal, paidAmount, writtenOffAmount].every(isZero))
    return null;
  return (
    <Column $gap={8}>
      <AmountRow label={t('invoices.lines.fees')} amount={feeTotal} />
      <AmountRow label={t('invoices.lines.paid')} amount={negateMoney(paidAmount)} />
      <AmountRow label={t('invoices.writtenOff')} amount={negateMoney(writtenOffAmount)} />
      <DetailRow label={t('invoices.openAmount')} isTotal>
        <Amount value={invoice.openAmount} variant="heading" />
      </DetailRow>
    </Column>
  );
}

export function LinesSection({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const allLines = useDisclosure();
  const lineCount = invoice.lines.length;
  const shownLines = allLines.isOpen ? invoice.lines : invoice.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Section title={t(lineCount > 0 ? 'invoices.lines.title' : 'common.amount')}>
      <Card>
        {shownLines.map(line => (
          <LineRow key={line.id} line={line} />
        ))}
        {shownLines.length < lineCount && (
          <Button
            label={t('invoices.lines.showAll', { lineCount })}
            variant="link"
            isCompact
            onPress={allLines.open}
          />
        )}
        {lineCount > 0 && <Divider />}
        <TotalRows totals={invoice} />
        <Settlement invoice={invoice} />
      </Card>
    </Section>
  );
}
