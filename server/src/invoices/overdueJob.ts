import type { Job } from '../jobs/job';
import { IS_OPEN } from './filters';

export const markOverdueJob: Job = {
  name: 'mark_overdue_invoices',
  lane: 'default',
  maxAttempts: 5,
  // Midnight in Europe/Zurich is 22:00 UTC in summer and 23:00 UTC in winter.
  schedule: '1 22,23 * * *',
  async run({ db, today }) {
    const dueInvoices = db
      .selectFrom('invoices')
      .select(['id', 'companyId'])
      .where(IS_OPEN)
      .where('status', '<>', 'overdue')
      .where('dueDate', '<', today)
      .forNoKeyUpdate()
      // Waiting without the company's lock could deadlock. The lock's holder sets the status itself.
      .skipLocked();
    await db
      .updateTable('invoices')
      .from(dueInvoices.as('due'))
      .set({ status: 'overdue' })
      .whereRef('invoices.id', '=', 'due.id')
      .whereRef('invoices.companyId', '=', 'due.companyId')
      .execute();
  },
};
