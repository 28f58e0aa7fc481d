import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const { tones } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={{ width: `${percent}%`, flex: 1, backgroundColor: tones.brand.icon }} />
    </Track>
  );
}
