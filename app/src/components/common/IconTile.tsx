import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/themes';
import { Text } from './Text';

interface TileProps {
  tone?: Tone;
  size?: number;
}

const Tile = styled.View<{ $tone: Tone; $size: number; $radius: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ theme, $tone }) => `${theme.tones[$tone].icon}1F`};
`;

export function IconTile({
  icon: Icon,
  tone = 'brand',
  size = 36,
}: TileProps & { icon: LucideIcon }) {
  const { tones } = useTheme();
  return (
    <Tile aria-hidden $tone={tone} $size={size} $radius={size * 0.3}>
      <Icon size={size / 2} color={tones[tone].icon} />
    </Tile>
  );
}

function getInitials(name: string): string {
  const firstCharacters = name.split(/\s+/).map(word => Array.from(word)[0] ?? '');
  return firstCharacters
    .filter(character => character !== '&')
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <Tile aria-hidden $tone="brand" $size={size} $radius={size / 2}>
      <Text variant={size > 48 ? 'title' : 'strong'} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
