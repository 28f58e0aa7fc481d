import { isSamePeriod, type DateRange } from '@treuva/domain/dates';
import { PeriodPicker } from '../books/PeriodPicker';
import { usePeriodPresets } from '../books/usePeriodPresets';
import { FilterChip } from '../common';
import { useReportLabel } from './useReportLabel';

interface ReportPeriodPickerProps {
  value: DateRange;
  onChange: (period: DateRange) => void;
}

/** A <PeriodPicker>, and a chip that toggles between this fiscal year and the last. */
export function ReportPeriodPicker({ value, onChange }: ReportPeriodPickerProps) {
  const getLabel = useReportLabel();
  const { thisYear, lastYear } = usePeriodPresets();
  const isLastYear = isSamePeriod(value, lastYear);
  return (
    <>
      <PeriodPicker value={value} onChange={onChange} />
      <FilterChip
        label={getLabel('previousYear')}
        isSelected={isLastYear}
        onPress={() => onChange(isLastYear ? thisYear : lastYear)}
      />
    </>
  );
}
