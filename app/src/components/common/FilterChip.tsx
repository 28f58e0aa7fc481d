import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { getTextColor, Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  count?: number;
  /** Shown after the label, such as a chevron on a chip that opens a sheet. */
  icon?: LucideIcon;
  /** Leave it out for a chip that only opens a sheet. */
  isSelected?: boolean;
  onPress: () => void;
}

/** The margin brings the touch target to 44 points. */
const Pill = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: 36px;
  margin: 4px 0px;
  padding: 0px 14px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.brand : theme.colors.hairline)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.brand : theme.colors.card)};
`;

export function FilterChip({ label, count, icon: Icon, isSelected, onPress }: FilterChipProps) {
  const color = isSelected ? 'onBrand' : 'neutral';
  const iconColor = getTextColor(useTheme(), color);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={{ maxWidth: '100%' }}
      onPress={onPress}
    >
      <Pill $isSelected={isSelected ?? false}>
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color}>
            {count}
          </Text>
        )}
        {Icon && <Icon size={14} color={iconColor} />}
      </Pill>
    </Touchable>
  );
}

/** A row of <FilterChip>s that scrolls sideways to the screen's edges. */
export function FilterBar({ children }: { children: ReactNode }) {
  const { screenMargin } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -screenMargin }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: screenMargin }}
    >
      {children}
    </ScrollView>
  );
}
