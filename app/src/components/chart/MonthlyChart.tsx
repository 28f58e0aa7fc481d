import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Text } from '../common';
import { calculateAxis } from './chartAxis';
import { AXIS_LABEL_WIDTH, ChartGrid } from './ChartGrid';
import type { ChartMonth } from './chartMonths';
import { ChartPlot } from './ChartPlot';
import { MonthColumn } from './MonthColumn';

interface MonthlyChartProps {
  months: ChartMonth[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const PLOT_HEIGHT = 156;
const LABEL_ROW_HEIGHT = 22;

const Frame = styled.View`
  height: ${PLOT_HEIGHT + LABEL_ROW_HEIGHT}px;
  margin-top: ${LABEL_ROW_HEIGHT}px;
  padding-left: ${AXIS_LABEL_WIDTH}px;
`;

const ForecastArea = styled.View`
  position: absolute;
  top: -${LABEL_ROW_HEIGHT}px;
  right: -8px;
  bottom: 0px;
  padding-top: 2px;
  border-radius: 8px;
  border-width: 1px;
  border-style: dashed;
  border-color: ${({ theme }) => `${theme.tones.brand.icon}66`};
`;

export function MonthlyChart({ months, selectedIndex, onSelect }: MonthlyChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const axis = useMemo(() => calculateAxis(months), [months]);
  const stepHeight = PLOT_HEIGHT / (axis.stepsAbove + axis.stepsBelow);
  const firstForecastIndex = months.findIndex(month => month.isForecast);

  return (
    <Frame>
      <ChartGrid axis={axis} stepHeight={stepHeight} />
      {/* A hidden screen reports a width of zero, which must not discard the plot. */}
      <View
        style={{ flex: 1 }}
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      >
        {firstForecastIndex >= 0 && (
          <ForecastArea
            aria-hidden
            style={{ left: `${(100 * firstForecastIndex) / months.length}%` }}
          >
            <Text
              variant="badge"
              color="brand"
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t('home.forecast.title')}
            </Text>
          </ForecastArea>
        )}
        {width > 0 && (
          <ChartPlot months={months} axis={axis} width={width} stepHeight={stepHeight} />
        )}
        <View
          role="radiogroup"
          aria-label={t('home.chart.title')}
          style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}
        >
          {months.map((month, index) => (
            <MonthColumn
              key={month.month}
              month={month}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          ))}
        </View>
      </View>
    </Frame>
  );
}
