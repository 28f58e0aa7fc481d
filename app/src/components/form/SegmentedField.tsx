import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl, type SegmentedControlProps } from '../common';
import { Field, type ControlledFieldProps } from './Field';

type SegmentedFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output
> &
  Pick<SegmentedControlProps<string | boolean>, 'options'>;

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: SegmentedFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error}>
      <SegmentedControl
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
