import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) => `${theme.tones[$tone].icon}2E`};
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

/** A status label. It is not tappable, and belongs in a Row so that it does not stretch. */
export function Chip({ label, tone = 'neutral', icon: Icon }: ChipProps) {
  const { tones } = useTheme();
  return (
    <Pill $tone={tone}>
      {Icon && <Icon size={12} color={tones[tone].text} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Pill>
  );
}
