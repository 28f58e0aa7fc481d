import { array, object } from 'yup';
import type { CalendarDate, Timestamp } from '../dates';
import type { ErrorBody } from '../errors/apiError';
import type { Money } from '../money';
import { emptyInputSchema, idInputSchema, uuidSchema } from '../schemas/primitives';
import { declareJson, type Endpoints } from './endpoint';
import { previewFields, type PagePreview } from './files';
import { deliveryMethodSchema, type Invoice, type InvoiceHeader } from './invoices';

export const MAX_REMINDERS_PER_BATCH = 200;

export interface Reminder {
  id: string;
  invoiceId: string;
  level: number;
  date: CalendarDate;
  sentAt: Timestamp;
  feeChf: Money;
  deliveryId: string;
}

/** What a reminder sent today would say. */
export interface DueReminder {
  invoice: InvoiceHeader;
  level: number;
  feeChf: Money;
  /** Includes `feeChf`. */
  openAmount: Money;
  /** Null if the contact has no e-mail address. */
  recipient: string | null;
}

export interface DueReminders {
  /** At most MAX_REMINDERS_PER_BATCH: those that can be mailed first, then the oldest. */
  items: DueReminder[];
  hasMore: boolean;
  /** The first later day on which an invoice that has been reminded can be reminded again. */
  nextDate: CalendarDate | null;
}

export interface ReminderOutcome {
  invoiceId: string;
  /** Null if the reminder was queued. */
  error: ErrorBody | null;
}

export const reminderEndpoints = {
  previewReminder: {
    method: 'GET',
    path: '/invoices/:id/reminders/preview',
    access: 'invoices.send',
    summary: 'Render the next reminder without issuing it.',
    input: idInputSchema.shape(previewFields),
    output: declareJson<PagePreview & { reminder: DueReminder }>(),
  },
  sendReminder: {
    method: 'POST',
    path: '/invoices/:id/reminders',
    access: 'invoices.send',
    summary: 'Issue the next reminder. By default it is mailed if the contact has an address.',
    input: idInputSchema.shape({ delivery: deliveryMethodSchema }),
    output: declareJson<Invoice>(),
  },
  listDueReminders: {
    method: 'GET',
    path: '/reminders/due',
    access: 'invoices.send',
    summary: 'List the reminders that can be sent today.',
    input: emptyInputSchema,
    output: declareJson<DueReminders>(),
  },
  sendReminders: {
    method: 'POST',
    path: '/reminders',
    access: 'invoices.send',
    summary:
      'Mail the next reminder for several invoices. A rejected one does not stop the others.',
    input: object({
      invoiceIds: array(uuidSchema.required('required'))
        .required('required')
        .min(1, 'required')
        .max(MAX_REMINDERS_PER_BATCH, 'too_many'),
    }),
    output: declareJson<{ items: ReminderOutcome[] }>(),
  },
  waiveFees: {
    method: 'POST',
    path: '/invoices/:id/waive-fees',
    access: 'payments.record',
    summary: 'Reverse the unpaid reminder fees of an invoice that is otherwise settled.',
    input: idInputSchema,
    output: declareJson<Invoice>(),
  },
} satisfies Endpoints;
