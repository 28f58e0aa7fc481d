import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { Input, InputFrame, Text } from '../common';
import { Field, type ControlledFieldProps } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and typing aids for each kind of content. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  /** An IBAN, UID, reference or SKU. */
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  /** The decimal pad has no minus key. */
  signedDecimal: {
    ...VERBATIM,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    selectTextOnFocus: true,
  },
} satisfies Record<string, TextInputProps>;

type ForwardedProps = Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoComplete' | 'enterKeyHint' | 'onSubmitEditing' | 'readOnly'
>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, ForwardedProps {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  /** A unit shown inside the field, such as CHF or %. */
  suffix?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  warning,
  kind = 'text',
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} warning={warning} error={fieldState.error}>
      <InputFrame $isFocused={isFocused} $hasError={fieldState.invalid}>
        <Input
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </InputFrame>
    </Field>
  );
}
