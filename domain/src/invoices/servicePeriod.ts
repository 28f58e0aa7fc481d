import type { Invoice } from '../contract/invoices';
import type { CalendarDate } from '../dates';
import { createValidationError } from '../errors/apiError';

type ServicePeriod = Pick<Invoice, 'serviceDateFrom' | 'serviceDateTo'>;

/** Returns no date, one date, or the first and last day of a period. */
export function listServiceDates({
  serviceDateFrom,
  serviceDateTo,
}: ServicePeriod): CalendarDate[] {
  return [...new Set([serviceDateFrom, serviceDateTo])].filter(date => date !== null);
}

/** The schema cannot check the order when a change names only one of the two dates. */
export function assertServicePeriod({ serviceDateFrom, serviceDateTo }: ServicePeriod): void {
  if (serviceDateFrom && serviceDateTo && serviceDateTo < serviceDateFrom) {
    throw createValidationError({ serviceDateTo: 'date_before_start' });
  }
}
