import { memo } from 'react';
import { View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native';
import type { ChartAxis } from './chartAxis';
import type { ChartMonth, SeriesName } from './chartMonths';
import { getSeriesColor } from './seriesColors';

interface ChartPlotProps {
  months: ChartMonth[];
  axis: ChartAxis;
  width: number;
  stepHeight: number;
}

const BAR_SHARE_OF_MONTH = 0.34;
const BAR_GAP = 1;

/** Two bars per month and the result line. <MonthlyChart> draws the labels and takes the taps. */
export const ChartPlot = memo(function ChartPlot({
  months,
  axis,
  width,
  stepHeight,
}: ChartPlotProps) {
  const theme = useTheme();
  const monthWidth = width / months.length;
  const barWidth = monthWidth * BAR_SHARE_OF_MONTH;
  const monthGap = monthWidth - 2 * barWidth - BAR_GAP;

  const bars = months.flatMap((month): stackDataItem[] => {
    const toSegment = (name: SeriesName, amount: string) => ({
      value: Number(amount),
      color: getSeriesColor(theme, name, month.isForecast),
    });
    const dueSegments = month.isForecast ? [toSegment('receivablesDue', month.receivablesDue)] : [];
    return [
      { stacks: [toSegment('revenue', month.revenue), ...dueSegments], spacing: BAR_GAP },
      { stacks: [toSegment('expenses', month.expenses)], spacing: monthGap },
    ];
  });

  const results = months.map(month => ({ value: Number(month.result) }));
  const lastActualIndex = months.filter(month => !month.isForecast).length - 1;
  const lineStyle = {
    color: getSeriesColor(theme, 'result', false),
    thickness: 2,
    hideDataPoints: true,
    // The library centres the line on single bars. These put it between each month's pair.
    spacing: monthWidth - barWidth,
    shiftX: (barWidth + BAR_GAP) / 2,
  };

  return (
    <View style={{ marginLeft: monthGap / 2, pointerEvents: 'none' }} aria-hidden>
      <BarChart
        stackData={bars}
        width={width}
        barWidth={barWidth}
        initialSpacing={0}
        endSpacing={0}
        stepHeight={stepHeight}
        stepValue={axis.step}
        noOfSections={axis.stepsAbove}
        maxValue={axis.step * axis.stepsAbove}
        noOfSectionsBelowXAxis={axis.stepsBelow}
        mostNegativeValue={-axis.step * axis.stepsBelow}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
        showLine
        lineData={results}
        lineConfig={{ ...lineStyle, endIndex: lastActualIndex }}
        lineData2={results}
        lineConfig2={{
          ...lineStyle,
          startIndex: lastActualIndex,
          endIndex: months.length - 1,
          strokeDashArray: [3, 3],
        }}
      />
    </View>
  );
});
