import type { Invoice } from '@treuva/domain/contract/invoices';
import type { Item } from '@treuva/domain/contract/items';
import { addDays, type CalendarDate } from '@treuva/domain/dates';
import type { InvoiceLineInput } from '@treuva/domain/invoices/schemas';
import { Decimal, roundToFiveCentimes } from '@treuva/domain/money';
import { createSeededRandom } from '../seededRandom';
import type { DemoTeam } from './demoTeam';
import { CUSTOMERS, ITEMS } from './masterData';
import type { Timeline } from './timeline';

type Outcome = 'paidOnTime' | 'paidLate' | 'unpaid' | 'halfPaid' | 'cancelled';

const REMINDER_DELAY_DAYS = 8;

/** Invoices that give today's screens something to do, by their age in days. */
const UNSETTLED_INVOICES: [ageDays: number, outcome: Outcome][] = [
  [140, 'cancelled'],
  [84, 'unpaid'],
  [66, 'halfPaid'],
  [47, 'unpaid'],
];

const random = createSeededRandom('sales');

function drawLines(items: (Item & { typicalQuantity: number })[]): InvoiceLineInput[] {
  const drawnItems = Array.from({ length: random.drawInteger(2, 3) }, () =>
    random.drawElement(items),
  );
  return [...new Set(drawnItems)].map(item => ({
    itemId: item.id,
    quantity: String(Math.round((item.typicalQuantity * random.drawInteger(60, 140)) / 100)),
  }));
}

function scheduleOutcome(
  { owner, admin }: DemoTeam,
  timeline: Timeline,
  invoice: Invoice,
  outcome: Outcome,
) {
  const { id, total } = invoice;
  const scheduleAfterDue = (dayCount: number, action: (date: CalendarDate) => Promise<unknown>) => {
    const date = addDays(invoice.dueDate ?? timeline.today, dayCount);
    timeline.schedule(date, () => action(date));
  };
  const amount =
    outcome === 'halfPaid' ? roundToFiveCentimes(new Decimal(total).dividedBy(2)) : total;
  const recordPayment = (date: CalendarDate) => admin.call('recordPayment', { id, amount, date });

  if (outcome === 'paidOnTime' || outcome === 'halfPaid')
    scheduleAfterDue(-random.drawInteger(0, 12), recordPayment);
  if (outcome === 'paidLate' || outcome === 'unpaid')
    scheduleAfterDue(REMINDER_DELAY_DAYS, () => admin.call('sendReminder', { id }));
  if (outcome === 'paidLate') scheduleAfterDue(REMINDER_DELAY_DAYS + 5, recordPayment);
  if (outcome === 'cancelled') scheduleAfterDue(-25, () => owner.call('cancelInvoice', { id }));
}

export async function scheduleSales(team: DemoTeam, timeline: Timeline): Promise<void> {
  const { owner, member } = team;
  const { startDate, today } = timeline;
  const customers = await Promise.all(CUSTOMERS.map(input => owner.call('createContact', input)));
  const items = await Promise.all(
    ITEMS.map(async ({ typicalQuantity, ...input }) => ({
      ...(await owner.call('createItem', input)),
      typicalQuantity,
    })),
  );
  const drawDraft = () => ({
    contactId: random.drawElement(customers).id,
    lines: drawLines(items),
  });

  function scheduleInvoice(date: CalendarDate, outcome: Outcome) {
    timeline.schedule(date, async () => {
      const { id } = await member.call('createInvoice', drawDraft());
      scheduleOutcome(team, timeline, await owner.call('sendInvoice', { id }), outcome);
    });
  }

  for (let date = today; date > startDate; date = addDays(date, -random.drawInteger(2, 6))) {
    scheduleInvoice(date, random.drawInteger(1, 9) === 1 ? 'paidLate' : 'paidOnTime');
  }
  for (const [ageDays, outcome] of UNSETTLED_INVOICES)
    scheduleInvoice(addDays(today, -ageDays), outcome);
  timeline.schedule(today, () => owner.call('createInvoice', drawDraft()));
  timeline.schedule(today, () =>
    member.call('createInvoice', { ...drawDraft(), readyToSend: true }),
  );
}
