import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Theme } from '../../theme/themes';
import { MAX_FONT_SCALE } from './Text';

interface InputFrameProps {
  $isFocused?: boolean;
  $hasError?: boolean;
}

function getBorderColor({ theme, $isFocused, $hasError }: InputFrameProps & { theme: Theme }) {
  if ($hasError) return theme.tones.danger.icon;
  return $isFocused ? theme.tones.brand.icon : theme.colors.hairline;
}

/** The filled box around an <Input> or a picker's value. */
export const InputFrame = styled.View<InputFrameProps>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${({ theme }) => theme.controlHeight}px;
  padding: 0px 12px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${getBorderColor};
  background-color: ${({ theme }) => theme.colors.field};
`;

const StyledInput = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${({ multiline }) => (multiline ? 88 : 46)}px;
  padding: 12px 0px;
  outline-width: 0px;
  outline-style: solid;
  font-family: ${({ theme }) => theme.typography.input.family};
  font-size: ${({ theme }) => theme.typography.input.size}px;
  color: ${({ theme }) => theme.colors.text};
`;

export function Input(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme();
  return (
    <StyledInput
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A multiline field then grows, and iOS scrolls the form to keep the cursor in view.
      scrollEnabled={!props.multiline}
      {...props}
    />
  );
}
