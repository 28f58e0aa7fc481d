import type { BankLine, BankLineStatus } from '@treuva/domain/bank/line';
import { formatDate } from '@treuva/domain/dates';
import { formatIban } from '@treuva/domain/swiss/iban';
import { formatReference } from '@treuva/domain/swiss/reference';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/themes';
import { Card, Chip, Column, DetailRow, Divider, Row, Text } from '../common';
import { LineAmount } from './LineAmount';

const STATUS_TONES: Record<BankLineStatus, Tone> = {
  review: 'attention',
  booked: 'good',
  set_aside: 'neutral',
};

export function LineDetailsCard({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const { status, direction, bookingDate, counterparty, text, reference } = line;
  return (
    <Card>
      <Row $justify="space-between" $wrap>
        <Text color="secondary">{`${t(`bank.directions.${direction}`)} · ${formatDate(bookingDate)}`}</Text>
        <Chip label={t(`bank.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Column $gap={4}>
        <LineAmount line={line} variant="title" />
        {counterparty ? <Text variant="strong">{counterparty}</Text> : null}
        {text ? <Text color="secondary">{text}</Text> : null}
      </Column>
      <Divider />
      <DetailRow label={t('bank.line.reference')}>
        {reference && formatReference(reference)}
      </DetailRow>
      <DetailRow label={t('bank.line.account')}>{formatIban(line.account)}</DetailRow>
    </Card>
  );
}
