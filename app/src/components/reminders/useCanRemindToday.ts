import { usePermission } from '../../hooks/usePermission';
import { useGetTodosQuery } from '../../services/dashboard';

/** True if the role may remind and at least one overdue invoice is due for a reminder. */
export function useCanRemindToday(): boolean {
  const canSend = usePermission('invoices.send');
  const { data: todos } = useGetTodosQuery();
  return canSend && todos?.hasDueReminders === true;
}
