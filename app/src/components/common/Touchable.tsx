import { use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { ReducedMotionContext } from '../../hooks/useEntranceAnimation';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, which dims and shrinks while pressed. Style its child. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressedScale = use(ReducedMotionContext) ? 1 : 0.98;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.75, transform: [{ scale: pressedScale }] },
        disabled && { opacity: 0.5 },
      ]}
      {...props}
    />
  );
}
