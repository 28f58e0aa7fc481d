import { addMonths, getMonthRange, toMonth, type DateRange } from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange } from '@treuva/domain/fiscalYear';
import { getPreviousVatPeriod, getVatPeriod } from '@treuva/domain/vat/periods';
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

/** Years are fiscal years. Quarters follow the calendar, as VAT periods do. */
export function usePeriodPresets(): Record<PeriodPreset, DateRange> {
  const today = useToday();
  const startMonth = useGetCompanyQuery().data?.fiscalYearStart ?? 1;
  const fiscalYear = getFiscalYear(today, startMonth);
  const thisQuarter = getVatPeriod('quarter', today);
  const month = toMonth(today);
  return {
    thisYear: getFiscalYearRange(fiscalYear, startMonth),
    lastYear: getFiscalYearRange(fiscalYear - 1, startMonth),
    thisQuarter,
    lastQuarter: getPreviousVatPeriod(thisQuarter),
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
