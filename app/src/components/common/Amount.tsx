import { formatAmount, formatChf } from '@treuva/domain/money';
import type { TextStyle } from 'react-native';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children' | 'style'> {
  value: string;
  /** False in a column whose heading already names the currency. */
  showsCurrency?: boolean;
}

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'], flexShrink: 0 };

export function Amount({ value, showsCurrency = true, variant = 'strong', ...props }: AmountProps) {
  return (
    <Text variant={variant} style={TABULAR_FIGURES} {...props}>
      {showsCurrency ? formatChf(value) : formatAmount(value)}
    </Text>
  );
}
