import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure';
import { OptionSheet, type Option } from '../common';
import type { ControlledFieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  options: readonly Option<string | number | null>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...pickerProps
}: SelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <>
      <PickerField
        {...pickerProps}
        displayValue={selectedOption?.label}
        error={fieldState.error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          selectedValue={selectedOption?.value}
          onSelect={field.onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
