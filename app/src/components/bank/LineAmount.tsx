import type { BankLine } from '@treuva/domain/bank/line';
import { getSignedAmount } from '@treuva/domain/bank/statement';
import { Amount, Row, Text, type TextProps } from '../common';

interface LineAmountProps extends Pick<TextProps, 'variant'> {
  line: BankLine;
}

export function LineAmount({ line, variant = 'strong' }: LineAmountProps) {
  const color = line.direction === 'credit' ? 'good' : 'default';
  return (
    <Row $gap={4}>
      <Text variant={variant} color={color}>
        {line.currency}
      </Text>
      <Amount value={getSignedAmount(line)} showsCurrency={false} variant={variant} color={color} />
    </Row>
  );
}
