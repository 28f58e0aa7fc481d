import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';

/** A column of cards that fades in and rises on mount. */
export function FadeIn({ children }: { children: ReactNode }) {
  const { cardGap } = useTheme();
  const entranceStyle = useEntranceAnimation(8);
  return (
    <Animated.View style={[{ gap: cardGap, flexGrow: 1 }, entranceStyle]}>{children}</Animated.View>
  );
}
