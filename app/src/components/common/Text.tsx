import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { TextVariant, Theme, Tone } from '../../theme/themes';

export type TextColor = Tone | 'default' | 'secondary' | 'onBrand';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

/** Beyond this, two columns no longer fit on a 360-point screen. */
export const MAX_FONT_SCALE = 1.6;

export function getTextColor(theme: Theme, color: TextColor): string {
  if (color === 'default') return theme.colors.text;
  if (color === 'secondary') return theme.colors.secondaryText;
  return color === 'onBrand' ? theme.colors.onBrand : theme.tones[color].text;
}

const StyledText = styled.Text<{ $variant: TextVariant; $color: TextColor; $align: string }>`
  flex-shrink: 1;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].family};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].size}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  color: ${({ theme, $color }) => getTextColor(theme, $color)};
  text-align: ${({ $align }) => $align};
`;

export function Text({ variant = 'body', color = 'default', align = 'left', ...props }: TextProps) {
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $align={align}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
