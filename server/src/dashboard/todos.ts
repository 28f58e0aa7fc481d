import type { Todos } from '@treuva/domain/contract/dashboard';
import type { Page } from '@treuva/domain/contract/pagination';
import { countBankLinesToReview } from '../bank/summary';
import type { CompanyContext, UserContext } from '../context';
import { countDocumentsAwaitingBooking } from '../documents/summary';
import { countProposedExpenses } from '../expenses/summary';
import { getInvoiceSummary } from '../invoices/summary';
import { countOpenQuestions } from '../notes/queries';
import { hasDueReminders } from '../reminders/dueReminders';
import { findDueVatReturn } from '../vat/deadlines';

export async function getTodos(context: CompanyContext): Promise<Todos> {
  const [
    { counts, overdueTotal },
    isReminderDue,
    documentCount,
    proposalCount,
    openQuestionCount,
    bankReviewCount,
    dueVatReturn,
  ] = await Promise.all([
    getInvoiceSummary(context, {}),
    hasDueReminders(context),
    countDocumentsAwaitingBooking(context),
    countProposedExpenses(context),
    countOpenQuestions(context),
    countBankLinesToReview(context),
    findDueVatReturn(context),
  ]);
  return {
    companyId: context.companyId,
    overdueTotal,
    overdueCount: counts.overdue,
    hasDueReminders: isReminderDue,
    readyToSendCount: counts.ready_to_send,
    failedDeliveryCount: counts.delivery_failed,
    receiptsToBookCount: documentCount + proposalCount,
    openQuestionCount,
    bankReviewCount,
    dueVatReturn,
  };
}

export async function listCompanyOverviews(context: UserContext): Promise<Page<Todos>> {
  const memberships = await context.db
    .selectFrom('memberships')
    .select('companyId')
    .where('userId', '=', context.user.id)
    .where('status', '=', 'active')
    .execute();

  // One company at a time, so that a user with many cannot occupy the whole connection pool.
  const items: Todos[] = [];
  for (const { companyId } of memberships) items.push(await getTodos({ ...context, companyId }));
  return { items, nextCursor: null };
}
