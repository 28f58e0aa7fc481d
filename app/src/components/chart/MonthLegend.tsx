import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Amount, Column, Fill, Row, Text } from '../common';
import { listSeriesValues, type ChartMonth } from './chartMonths';
import { getSeriesColor } from './seriesColors';

/** The chart's legend, with the figures of the selected month. */
export function MonthLegend({ month }: { month: ChartMonth }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Column $gap={4}>
      {listSeriesValues(month).map(({ name, value }) => (
        <Row key={name}>
          <View
            style={{
              width: 12,
              height: name === 'result' ? 2 : 12,
              borderRadius: 3,
              backgroundColor: getSeriesColor(theme, name, month.isForecast),
            }}
          />
          <Fill>
            <Text color="secondary">{t(`home.figures.${name}`)}</Text>
          </Fill>
          <Amount value={value} />
        </Row>
      ))}
    </Column>
  );
}
