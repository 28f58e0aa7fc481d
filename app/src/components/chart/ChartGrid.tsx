import { View } from 'react-native';
import styled from 'styled-components/native';
import { Text } from '../common';
import { formatAxisValue, type ChartAxis } from './chartAxis';

export const AXIS_LABEL_WIDTH = 38;
const LABEL_HEIGHT = 16;

const GridRow = styled.View`
  position: absolute;
  left: 0px;
  right: 0px;
  flex-direction: row;
  align-items: center;
`;

const GridLine = styled.View<{ $isZero: boolean }>`
  flex: 1;
  height: 1px;
  background-color: ${({ theme, $isZero }) => ($isZero ? theme.tones.neutral.icon : theme.colors.hairline)};
`;

export function ChartGrid({ axis, stepHeight }: { axis: ChartAxis; stepHeight: number }) {
  return Array.from({ length: axis.stepsAbove + axis.stepsBelow + 1 }, (_, index) => {
    const value = (axis.stepsAbove - index) * axis.step;
    return (
      <GridRow key={index} aria-hidden style={{ top: index * stepHeight - LABEL_HEIGHT / 2 }}>
        <View style={{ width: AXIS_LABEL_WIDTH }}>
          <Text variant="caption" color="secondary" allowFontScaling={false}>
            {formatAxisValue(value)}
          </Text>
        </View>
        <GridLine $isZero={value === 0} />
      </GridRow>
    );
  });
}
