import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ListRow } from '../common';
import type { ControlledFieldProps } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, Output>) {
  const { colors, tones } = useTheme();
  const { field } = useController({ control, name });
  const toggle = (
    <Switch
      aria-label={label}
      value={Boolean(field.value)}
      onValueChange={field.onChange}
      trackColor={{ true: colors.brand, false: tones.neutral.icon }}
      thumbColor={colors.onBrand}
      hitSlop={12}
    />
  );
  return <ListRow title={label} subtitle={hint} trailing={toggle} />;
}
