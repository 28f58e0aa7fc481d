import { MAX_REMINDERS_PER_BATCH, type DueReminders } from '@treuva/domain/contract/reminders';
import { addDays, type CalendarDate } from '@treuva/domain/dates';
import { sumMoney } from '@treuva/domain/money';
import {
  findNextReminderDate,
  getNextReminder,
  MAX_REMINDER_LEVEL,
  REMINDER_INTERVAL_DAYS,
} from '@treuva/domain/reminders/reminders';
import { sql } from 'kysely';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import { matchFilter } from '../invoices/filters';
import { refreshStatus, selectInvoiceHeaders } from '../invoices/invoiceRows';

const contactEmail = sql<string | null>`(
  select email from contacts
  where contacts.id = invoices.contact_id and contacts.company_id = invoices.company_id
)`;

function selectRemindableInvoices(context: CompanyContext) {
  return selectInvoiceHeaders(context)
    .where(matchFilter(context, 'overdue'))
    .where('reminderLevel', '<', MAX_REMINDER_LEVEL);
}

/** An invoice that was reminded after this day is still within the reminder interval. */
function getLatestReminderDate({ today }: CompanyContext): CalendarDate {
  return addDays(today, -REMINDER_INTERVAL_DAYS);
}

function selectDueInvoices(context: CompanyContext) {
  return selectRemindableInvoices(context).where(eb =>
    eb('lastReminderDate', 'is', null).or('lastReminderDate', '<=', getLatestReminderDate(context)),
  );
}

export async function hasDueReminders(context: CompanyContext): Promise<boolean> {
  const query = selectDueInvoices(context).clearSelect().select('id').orderBy('sortDate');
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

async function findNextDate(context: CompanyContext) {
  const invoice = await selectRemindableInvoices(context)
    .where('lastReminderDate', '>', getLatestReminderDate(context))
    .orderBy('lastReminderDate')
    .limit(1)
    .executeTakeFirst();
  return invoice ? findNextReminderDate(invoice, context.today) : null;
}

/** Oldest first, those that can be mailed before the others. Two queries spare sorting them all. */
async function listDueInvoices(context: CompanyContext) {
  const limit = MAX_REMINDERS_PER_BATCH + 1;
  const query = selectDueInvoices(context)
    .select(contactEmail.as('recipient'))
    .orderBy('sortDate')
    .orderBy('sortSequence');
  const withEmail = await query.where(contactEmail, 'is not', null).limit(limit).execute();
  const withoutEmail = await query
    .where(contactEmail, 'is', null)
    .limit(limit - withEmail.length)
    .execute();
  return [...withEmail, ...withoutEmail];
}

export async function listDueReminders(context: CompanyContext): Promise<DueReminders> {
  const company = await getCompany(context);
  const rows = await listDueInvoices(context);
  const items = rows.slice(0, MAX_REMINDERS_PER_BATCH).map(({ recipient, ...row }) => {
    const { level, feeChf } = getNextReminder(row, company);
    const openAmount = sumMoney([row.openAmount, feeChf]);
    return { invoice: refreshStatus(row, context.today), level, feeChf, openAmount, recipient };
  });
  const nextDate = await findNextDate(context);
  return { items, hasMore: rows.length > items.length, nextDate };
}
