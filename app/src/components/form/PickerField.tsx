import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Fill, IconButton, InputFrame, Row, Text, Touchable } from '../common';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  displayValue?: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker when tapped. */
export function PickerField({
  displayValue,
  placeholder,
  icon: Icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, error } = fieldProps;
  const text = displayValue || (placeholder ?? t('common.choose'));
  return (
    <Field {...fieldProps}>
      <Row $gap={0}>
        <Fill>
          <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
            <InputFrame $hasError={error !== undefined}>
              <Fill>
                <Text
                  variant="input"
                  color={displayValue ? 'default' : 'secondary'}
                  numberOfLines={2}
                >
                  {text}
                </Text>
              </Fill>
              <Icon size={18} color={colors.secondaryText} />
            </InputFrame>
          </Touchable>
        </Fill>
        {onClear && displayValue ? (
          <IconButton
            icon={X}
            label={t('common.clearField', { label })}
            color="secondary"
            onPress={onClear}
          />
        ) : null}
      </Row>
    </Field>
  );
}
