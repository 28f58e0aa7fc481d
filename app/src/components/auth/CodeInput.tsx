import { SIGN_IN_CODE_LENGTH } from '@treuva/domain/contract/auth';
import { StyleSheet, TextInput } from 'react-native';
import styled from 'styled-components/native';
import { InputFrame, Row, Text } from '../common';

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

const DigitBox = styled(InputFrame)`
  flex: 1;
  justify-content: center;
  min-height: 56px;
  padding-left: 0px;
  padding-right: 0px;
`;

/** One invisible input lies over the boxes, so paste and code autofill work as in any field. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps) {
  return (
    <Row>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <DigitBox key={index} aria-hidden $isFocused={index === value.length} $hasError={hasError}>
          <Text variant="figure">{value.charAt(index)}</Text>
        </DigitBox>
      ))}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS ignores touches on a view whose opacity is below 0.01.
        style={[StyleSheet.absoluteFill, { color: 'transparent', opacity: 0.02 }]}
      />
    </Row>
  );
}
