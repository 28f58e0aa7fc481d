import { formatDate, type CalendarDate } from '@treuva/domain/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../environment';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { usePeriodPresets } from '../books/usePeriodPresets';
import { FilterChip } from '../common';

interface ReportDatePickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Chips for today, the end of the last fiscal year, and any other date. */
export function ReportDatePicker({ value, onChange }: ReportDatePickerProps) {
  const { t } = useTranslation();
  const { DatePicker } = useEnvironment().device;
  const picker = useDisclosure();
  const today = useToday();
  const yearEnd = usePeriodPresets().lastYear.to;
  const isCustom = value !== today && value !== yearEnd;

  function selectDate(date: CalendarDate) {
    picker.close();
    onChange(date);
  }

  return (
    <>
      <FilterChip
        label={t('reports.today')}
        isSelected={value === today}
        onPress={() => onChange(today)}
      />
      <FilterChip
        label={formatDate(yearEnd)}
        isSelected={value === yearEnd}
        onPress={() => onChange(yearEnd)}
      />
      <FilterChip
        label={isCustom ? formatDate(value) : t('reports.date')}
        icon={Calendar}
        isSelected={isCustom}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={t('reports.date')}
          value={value}
          onSelect={selectDate}
          onClose={picker.close}
        />
      )}
    </>
  );
}
