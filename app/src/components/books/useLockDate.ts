import type { CalendarDate } from '@treuva/domain/dates';
import { useGetCompanyQuery } from '../../services/company';

/** Null while no period is locked, and until the company has loaded. */
export function useLockDate(): CalendarDate | null {
  return useGetCompanyQuery().data?.lockDate ?? null;
}
