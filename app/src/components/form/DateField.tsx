import { formatDate, type CalendarDate } from '@treuva/domain/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { useController, type FieldValues } from 'react-hook-form';
import { useEnvironment } from '../../environment';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import type { ControlledFieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  placeholder?: string;
  /** Lets the user reset the value to null. */
  isClearable?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  isClearable = false,
  ...pickerProps
}: DateFieldProps<Values, Output>) {
  const { DatePicker } = useEnvironment().device;
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const today = useToday();
  const date = field.value as CalendarDate | null;

  function selectDate(selectedDate: CalendarDate) {
    picker.close();
    field.onChange(selectedDate);
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        icon={Calendar}
        displayValue={date && formatDate(date)}
        error={fieldState.error}
        onPress={picker.open}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      {picker.isOpen && (
        <DatePicker
          title={pickerProps.label}
          value={date || today}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onClose={picker.close}
        />
      )}
    </>
  );
}
