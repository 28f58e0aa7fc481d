import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button, Sheet } from '../../components/common';
import { useLanguage } from '../../i18n/i18n';
import type { DatePickerProps } from '../device';
import { toCalendarDate, toPickerDates } from './pickerDates';

const MONDAY = 1;

/** Uses the imperative API, because the component resets its dialog when a callback changes. */
function AndroidDatePicker({ onSelect, onClose, ...dates }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(dates),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Needs a Done button, because turning the month and year wheels also changes the value. */
function IosDatePicker({ title, onSelect, onClose, ...dates }: DatePickerProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(dates.value);
  const pickerDates = toPickerDates({ ...dates, value });

  const doneButton = (
    <Button label={t('common.done')} onPress={() => onSelect(toCalendarDate(pickerDates.value))} />
  );
  return (
    <Sheet title={title} footer={doneButton} onClose={onClose}>
      <DateTimePicker
        {...pickerDates}
        mode="date"
        display="inline"
        locale={`${language}-CH`}
        accentColor={tones.brand.icon}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setValue(toCalendarDate(date))}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
