import { countDaysBetween, type CalendarDate } from '../dates';
import { listServiceDates } from '../invoices/servicePeriod';
import type { VatGroup } from '../invoices/totals';
import { Decimal, sumMoney, toMoney, type Money } from '../money';
import { getUidDigits } from '../swiss/uid';

export interface BilledInvoice {
  number: string;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  serviceDateFrom: CalendarDate | null;
  serviceDateTo: CalendarDate | null;
  vatByRate: VatGroup[];
  total: Money;
}

function formatShortDate(date: CalendarDate): string {
  return date.slice(2).replace(/-/g, '');
}

/** The payer's software recalculates VAT to 0.01, so the details must add up that way. */
function formatVatDetails({ vatByRate, total }: BilledInvoice, amount: Money): string | undefined {
  if (amount !== total) return undefined;
  if (vatByRate.length <= 1) return vatByRate[0]?.rate;

  const grossAmounts = vatByRate.flatMap(({ rate, net }) => [
    net,
    toMoney(new Decimal(net).times(rate).dividedBy(100)),
  ]);
  if (sumMoney(grossAmounts) !== amount) return undefined;
  return vatByRate.map(({ rate, net }) => `${rate}:${net}`).join(';');
}

/** Builds the Swico S1 line for a slip over `amount`. */
export function formatBillingInformation(
  invoice: BilledInvoice,
  vatNumber: string | null,
  amount: Money,
): string {
  const fields: [tag: number, value: string | null | undefined][] = [
    [10, invoice.number.replace(/[/\\]/g, '\\$&')],
    [11, formatShortDate(invoice.issueDate)],
    [30, vatNumber && getUidDigits(vatNumber)],
    [31, vatNumber && listServiceDates(invoice).map(formatShortDate).join('')],
    [32, vatNumber && formatVatDetails(invoice, amount)],
    [40, `0:${countDaysBetween(invoice.issueDate, invoice.dueDate)}`],
  ];
  return `//S1${fields.map(([tag, value]) => (value ? `/${tag}/${value}` : '')).join('')}`;
}
