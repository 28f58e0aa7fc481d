import type { VatReturn, VatReturnStatus } from '@treuva/domain/contract/vat';
import type { CalendarDate } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';

export type VatDisplayStatus = VatReturnStatus | 'overdue' | 'beforeSignUp';

/** An empty period before `signUpDate` belongs to the former books, so it is not shown as due. */
export function getDisplayStatus(
  { status, to, dueDate, figures }: VatReturn,
  { today, signUpDate }: { today: CalendarDate; signUpDate: CalendarDate },
): VatDisplayStatus {
  if (status !== 'due') return status;
  if (to < signUpDate && Object.values(figures).every(isZero)) return 'beforeSignUp';
  return dueDate < today ? 'overdue' : 'due';
}
