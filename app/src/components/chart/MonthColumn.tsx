import { getMonthNumber } from '@treuva/domain/dates';
import { formatChf } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getMonthName } from '../../i18n/i18n';
import { Text, Touchable } from '../common';
import { getMonthTitle, listSeriesValues, type ChartMonth } from './chartMonths';

interface MonthColumnProps {
  month: ChartMonth;
  isSelected: boolean;
  onPress: () => void;
}

const Highlight = styled.View<{ $isSelected: boolean }>`
  flex: 1;
  justify-content: flex-end;
  padding-bottom: 2px;
  border-radius: 6px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? `${theme.tones.brand.icon}1F` : 'transparent')};
`;

/** One month's tap target and initial. Its label gives a screen reader the plotted figures. */
export function MonthColumn({ month, isSelected, onPress }: MonthColumnProps) {
  const { t } = useTranslation();
  const figures = listSeriesValues(month).map(
    ({ name, value }) => `${t(`home.figures.${name}`)} ${formatChf(value)}`,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${getMonthTitle(t, month)}: ${figures.join(', ')}`}
      style={{ flex: 1 }}
      onPress={onPress}
    >
      <Highlight $isSelected={isSelected}>
        <Text
          variant="badge"
          color={isSelected ? 'brand' : 'secondary'}
          align="center"
          allowFontScaling={false}
        >
          {getMonthName(getMonthNumber(month.month)).charAt(0).toUpperCase()}
        </Text>
      </Highlight>
    </Touchable>
  );
}
