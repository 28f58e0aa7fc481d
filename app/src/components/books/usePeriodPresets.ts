import {
  addMonths,
  getMonthNumber,
  getMonthRange,
  toMonth,
  type DateRange,
  type Month,
} from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange } from '@treuva/domain/fiscalYear';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { useGetCompanyQuery } from '../../services/company';

export const PERIOD_PRESETS = [
  'thisYear',
  'lastYear',
  'thisQuarter',
  'lastQuarter',
  'thisMonth',
  'lastMonth',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getQuarterRange(month: Month): DateRange {
  const firstMonth = addMonths(month, -((getMonthNumber(month) - 1) % 3));
  return { from: getMonthRange(firstMonth).from, to: getMonthRange(addMonths(firstMonth, 2)).to };
}

/** Years are fiscal years. Quarters follow the calendar, as VAT periods do. */
export function usePeriodPresets(): Record<PeriodPreset, DateRange> {
  const today = useToday();
  const startMonth = useGetCompanyQuery().data?.fiscalYearStart ?? 1;
  const fiscalYear = getFiscalYear(today, startMonth);
  const month = toMonth(today);
  return {
    thisYear: getFiscalYearRange(fiscalYear, startMonth),
    lastYear: getFiscalYearRange(fiscalYear - 1, startMonth),
    thisQuarter: getQuarterRange(month),
    lastQuarter: getQuarterRange(addMonths(month, -3)),
    thisMonth: getMonthRange(month),
    lastMonth: getMonthRange(addMonths(month, -1)),
  };
}

/** State for a <PeriodPicker>. The period is the current fiscal year until one is chosen. */
export function usePeriodState(initialPeriod?: DateRange) {
  const { thisYear } = usePeriodPresets();
  const [chosenPeriod, setPeriod] = useState(initialPeriod);
  return [chosenPeriod ?? thisYear, setPeriod] as const;
}
