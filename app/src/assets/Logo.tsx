import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** A T-account with one entry on each side. */
export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  const strokeProps = { stroke: colors.onBrand, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <Path d="M16 19h32M32 19v28" strokeWidth={7} {...strokeProps} />
      <Path d="M15 31h7M42 39h7" strokeWidth={4.5} opacity={0.6} {...strokeProps} />
    </Svg>
  );
}
