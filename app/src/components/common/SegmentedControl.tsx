import styled from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

const Segment = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  min-height: 38px;
  margin: 3px;
  padding: 2px 6px;
  border-radius: 9px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.card : 'transparent')};
`;

/** Two to four exclusive choices. Also serves as the tabs of a detail screen. */
export function SegmentedControl<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={{ flexGrow: 1, flexShrink: 1 }}
            onPress={() => onChange(option.value)}
          >
            <Segment $isSelected={isSelected}>
              <Text variant="label" color={isSelected ? 'brand' : 'neutral'} align="center">
                {option.label}
              </Text>
            </Segment>
          </Touchable>
        );
      })}
    </Track>
  );
}
