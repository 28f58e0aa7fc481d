import type { Contact } from '../contract/contacts';
import type { CalendarDate } from '../dates';
import type { Money } from '../money';

/** The contact as it is on the day of a reminder or cancellation notice. */
type Addressee = Pick<Contact, 'name' | 'address' | 'language'>;

export interface ReminderContent {
  kind: 'reminder';
  level: number;
  date: CalendarDate;
  /** The fee charged with this reminder. */
  fee: Money;
  /** Every fee charged so far, including `fee`. */
  feeTotal: Money;
  paidAmount: Money;
  openAmount: Money;
  customer: Addressee;
}

export interface CancellationContent {
  kind: 'cancellation';
  date: CalendarDate;
  /** The reminder fees that are revoked with the invoice. */
  feeTotal: Money;
  /** The payments that become the customer's credit. */
  paidAmount: Money;
  customer: Addressee;
}

/** What a document states beyond the issued invoice. It is frozen when the delivery is queued. */
export type DeliveryContent = { kind: 'invoice' } | ReminderContent | CancellationContent;

export type DeliveryKind = DeliveryContent['kind'];

export function toAddressee({ name, address, language }: Contact): Addressee {
  return { name, address, language };
}
