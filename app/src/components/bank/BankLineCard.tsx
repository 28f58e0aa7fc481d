import type { BankLine } from '@treuva/domain/bank/line';
import { formatDate } from '@treuva/domain/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Column, Row, Text, Touchable } from '../common';
import { LineAmount } from './LineAmount';

export const BankLineCard = memo(function BankLineCard({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [title, message] = [line.counterparty, line.text].filter(Boolean);
  return (
    <Touchable onPress={() => navigation.navigate('BankLine', { lineId: line.id })}>
      <Card>
        <Column $gap={4}>
          <Text variant="strong" numberOfLines={2}>
            {title ?? t(`bank.directions.${line.direction}`)}
          </Text>
          {message ? (
            <Text color="secondary" numberOfLines={1}>
              {message}
            </Text>
          ) : null}
          <Row $justify="space-between" $wrap>
            <Text variant="caption" color="secondary">
              {formatDate(line.bookingDate)}
            </Text>
            <LineAmount line={line} />
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});
