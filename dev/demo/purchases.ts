import { addDays } from '@treuva/domain/dates';
import { Decimal, roundToFiveCentimes } from '@treuva/domain/money';
import type { MemberClient } from '../accounts';
import { createSeededRandom } from '../seededRandom';
import { listMonthlyDates } from './bookkeeping';
import type { DemoTeam } from './demoTeam';
import { createDemoFolders, type FileReceipt, type Purchase } from './purchaseDocuments';
import { RECURRING_PURCHASES } from './suppliers';
import type { Timeline } from './timeline';

/** Older purchases get no document, which keeps the seeding short. */
const DOCUMENT_DAY_COUNT = 25;
const PAYMENT_DELAY_DAYS = 12;

function listRecurringPurchases(timeline: Timeline): Purchase[] {
  const { drawInteger } = createSeededRandom('purchases');
  return RECURRING_PURCHASES.flatMap(
    ({ dayOfMonth, intervalMonths = 1, range: [min, max], ...values }) =>
      listMonthlyDates(timeline, dayOfMonth)
        .filter((_, index) => index % intervalMonths === 0)
        .map(date => {
          const centimes = new Decimal(drawInteger(min * 100, max * 100));
          return { ...values, date, gross: roundToFiveCentimes(centimes.dividedBy(100)) };
        }),
  );
}

function enterPurchase(client: MemberClient, purchase: Purchase, documentId?: string) {
  const { gross, vatRate, ...values } = purchase;
  return client.call('createExpense', { ...values, amounts: [{ gross, vatRate }], documentId });
}

function scheduleRecurringPurchases(
  { admin }: DemoTeam,
  timeline: Timeline,
  fileReceipt: FileReceipt,
) {
  const { today } = timeline;
  for (const purchase of listRecurringPurchases(timeline)) {
    timeline.schedule(purchase.date, async () => {
      const isRecent = purchase.date > addDays(today, -DOCUMENT_DAY_COUNT);
      const document = isRecent ? await fileReceipt(admin, purchase) : null;
      const { id, status } = await enterPurchase(admin, purchase, document?.id);
      if (status !== 'unpaid') return;
      const paymentDate = addDays(purchase.date, PAYMENT_DELAY_DAYS);
      timeline.schedule(paymentDate < today ? paymentDate : today, () =>
        admin.call('payExpense', { id }),
      );
    });
  }
}

function scheduleUnpaidBills({ owner }: DemoTeam, timeline: Timeline, fileReceipt: FileReceipt) {
  const shared = { vatRate: '8.1', paymentMethod: 'unpaid' } as const;
  const bills: Purchase[] = [
    {
      ...shared,
      date: addDays(timeline.today, -22),
      supplier: 'Druckerei Bleisatz AG',
      description: 'Broschüren',
      account: '4000',
      gross: '486.45',
    },
    {
      ...shared,
      date: addDays(timeline.today, -4),
      supplier: 'Fotoatelier Lichtblau',
      description: 'Produktfotos',
      account: '4400',
      gross: '702.65',
    },
  ];
  for (const bill of bills) {
    timeline.schedule(bill.date, async () => {
      const document = await fileReceipt(owner, bill);
      await enterPurchase(owner, bill, document.id);
    });
  }
}

function scheduleReceiptsToBook(
  { owner, member, operator }: DemoTeam,
  timeline: Timeline,
  fileReceipt: FileReceipt,
) {
  const shared = { date: addDays(timeline.today, -2), vatRate: '8.1' } as const;
  const dinner: Purchase = {
    ...shared,
    supplier: 'Brasserie Mondhafen',
    description: 'Abendessen',
    account: '6640',
    gross: '164.50',
    paymentMethod: 'private',
  };
  const paper: Purchase = {
    ...shared,
    supplier: 'Papeterie Federkiel',
    description: 'Druckerpapier A4',
    account: '6500',
    gross: '74.70',
    paymentMethod: 'cash',
  };
  timeline.schedule(shared.date, async () => {
    const document = await fileReceipt(member, dinner);
    await enterPurchase(member, dinner, document.id);
    await operator.call('createNote', {
      targetType: 'document',
      targetId: document.id,
      text: 'Wer war bei diesem Essen dabei, und zu welchem Anlass?',
      isQuestion: true,
    });
    await fileReceipt(owner, paper, 'jpg');
  });
}

export async function schedulePurchases(team: DemoTeam, timeline: Timeline): Promise<void> {
  const fileReceipt = await createDemoFolders(team.owner);
  scheduleRecurringPurchases(team, timeline, fileReceipt);
  scheduleUnpaidBills(team, timeline, fileReceipt);
  scheduleReceiptsToBook(team, timeline, fileReceipt);
}
