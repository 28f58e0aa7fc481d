import { calculateChangePercent } from '@treuva/domain/dashboard/figures';
import {
  formatAmount,
  formatChf,
  formatPercentage,
  isPositive,
  type Money,
} from '@treuva/domain/money';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Amount, Card, IconTile, Row, Text, Touchable } from '../common';

interface FigureCardProps {
  label: string;
  value: Money;
  /** The same figure a year earlier. */
  previousValue?: Money;
  /** Shown if there is no `previousValue`. */
  caption?: string;
  icon: LucideIcon;
  tone: Tone;
  isWide?: boolean;
  onPress: () => void;
}

/** The most characters that fit a half-width card, by text variant. */
const HALF_WIDTH_CAPACITY = { title: 10, heading: 13 };

/** A larger change only says that last year's figure was small, so that figure is shown instead. */
const MAX_SHOWN_PERCENT = 200;

const Surface = styled(Card)`
  flex-grow: 1;
  gap: 6px;
  padding: 12px;
`;

function describeChange(t: TFunction, value: Money, previousValue: Money): string | null {
  const percent = calculateChangePercent(value, previousValue);
  if (percent === null) return null;
  if (Math.abs(Number(percent)) > MAX_SHOWN_PERCENT) {
    return t('home.lastYear', { amount: formatAmount(previousValue) });
  }
  const sign = isPositive(percent) ? '+' : '';
  return t('home.changeOnLastYear', { change: sign + formatPercentage(percent) });
}

export function FigureCard({
  label,
  value,
  previousValue,
  caption,
  icon,
  tone,
  isWide = false,
  onPress,
}: FigureCardProps) {
  const { t } = useTranslation();
  const detail = previousValue ? describeChange(t, value, previousValue) : caption;
  // A short amount counts as a long one, so that large text moves every card to its own row.
  const scaledLength =
    Math.max(formatAmount(value).length, HALF_WIDTH_CAPACITY.title) *
    useWindowDimensions().fontScale;
  const fitsHalfWidth = scaledLength <= HALF_WIDTH_CAPACITY.heading;
  const narrowVariant = scaledLength <= HALF_WIDTH_CAPACITY.title ? 'title' : 'heading';

  return (
    <Touchable
      aria-label={[label, formatChf(value), detail].filter(Boolean).join(', ')}
      style={{ flexGrow: 1, flexBasis: isWide || !fitsHalfWidth ? '100%' : '48%' }}
      onPress={onPress}
    >
      <Surface $tone={tone}>
        <Row>
          <IconTile icon={icon} tone={tone} size={28} />
          <Text variant="label" color={tone}>
            {label}
          </Text>
        </Row>
        <Amount value={value} showsCurrency={isWide} variant={isWide ? 'display' : narrowVariant} />
        {detail ? (
          <Text variant="caption" color="neutral">
            {detail}
          </Text>
        ) : null}
      </Surface>
    </Touchable>
  );
}
