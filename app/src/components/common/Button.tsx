import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useIsUnavailable } from '../../hooks/useIsOnline';
import { usePendingAction, type Action } from '../../hooks/usePendingAction';
import type { Theme } from '../../theme/themes';
import { getTextColor, MAX_FONT_SCALE, Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link' | 'destructiveLink';

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows progress and ignores taps until that settles. */
  onPress: Action;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** For use inside a row or a header. */
  isCompact?: boolean;
  /** Shows progress for work that `onPress` did not start. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Disables the button offline. Put an <OfflineHint> next to it. */
  requiresServer?: boolean;
  maxFontScale?: number;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onBrand',
  secondary: 'brand',
  destructive: 'onBrand',
  link: 'brand',
  destructiveLink: 'danger',
};

function getFillColor({ colors, tones }: Theme, variant: ButtonVariant): string {
  if (variant === 'primary') return colors.brand;
  if (variant === 'destructive') return colors.dangerFill;
  return variant === 'secondary' ? `${tones.brand.icon}1A` : 'transparent';
}

const Surface = styled.View<{ $variant: ButtonVariant; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: ${({ theme }) => theme.minTouchSize}px;
  min-height: ${({ theme, $isCompact }) => ($isCompact ? theme.minTouchSize : theme.controlHeight)}px;
  padding: 4px
    ${({ $variant }) => ($variant === 'link' || $variant === 'destructiveLink' ? 4 : 14)}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $variant }) => getFillColor(theme, $variant)};
`;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isBusy = false,
  disabled,
  requiresServer = false,
  maxFontScale = MAX_FONT_SCALE,
}: ButtonProps) {
  const isUnavailable = useIsUnavailable(requiresServer);
  const { runAction, isPending } = usePendingAction(onPress);
  const showsProgress = isPending || isBusy;
  const iconColor = getTextColor(useTheme(), LABEL_COLORS[variant]);
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      disabled={disabled || isUnavailable}
      onPress={runAction}
    >
      <Surface $variant={variant} $isCompact={isCompact}>
        {showsProgress && <ActivityIndicator aria-hidden size="small" color={iconColor} />}
        {!showsProgress && Icon && <Icon size={18} color={iconColor} />}
        <Text
          variant={isCompact ? 'strong' : 'button'}
          color={LABEL_COLORS[variant]}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
        >
          {label}
        </Text>
      </Surface>
    </Touchable>
  );
}
