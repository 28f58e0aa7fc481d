import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useIsUnavailable } from '../../hooks/useIsOnline';
import { usePendingAction, type Action } from '../../hooks/usePendingAction';
import { getTextColor, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: Action;
  color?: TextColor;
  /** Shows progress for work that `onPress` did not start. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Disables the button offline. */
  requiresServer?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'brand',
  isBusy = false,
  disabled,
  requiresServer = false,
}: IconButtonProps) {
  const isUnavailable = useIsUnavailable(requiresServer);
  const { runAction, isPending } = usePendingAction(onPress);
  const showsProgress = isPending || isBusy;
  const theme = useTheme();
  const iconColor = getTextColor(theme, color);
  const size = theme.minTouchSize;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      disabled={disabled || isUnavailable}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      onPress={runAction}
    >
      {showsProgress ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon size={22} color={iconColor} />
      )}
    </Touchable>
  );
}
