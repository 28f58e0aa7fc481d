import type { Payment } from '@treuva/domain/contract/payments';
import type { CalendarDate } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';
import type { GeneratedAlways } from 'kysely';

export interface PaymentTables {
  payments: Payment & { companyId: string; sequence: GeneratedAlways<number> };
  /** A contact's credit is the sum of its movements. */
  creditMovements: {
    sequence: GeneratedAlways<number>;
    companyId: string;
    contactId: string;
    /** The `sourceId` of the journal entry that moved account 2030. */
    sourceId: string;
    date: CalendarDate;
    amount: Money;
  };
}
