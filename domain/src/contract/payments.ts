import { boolean, object } from 'yup';
import { ACCOUNTS } from '../books/accounts';
import { reasonSchema } from '../books/schemas';
import type { CalendarDate, Timestamp } from '../dates';
import type { Money } from '../money';
import { positiveMoneySchema } from '../schemas/decimals';
import { createChoiceSchema, dateSchema, idInputSchema, uuidSchema } from '../schemas/primitives';
import { createNullableTextSchema } from '../schemas/text';
import { declareJson, type Endpoints } from './endpoint';
import type { Invoice } from './invoices';

export interface Payment {
  id: string;
  invoiceId: string;
  /** `credit` is customer credit applied to the invoice. */
  method: 'bank' | 'credit';
  amount: Money;
  /** The part of `amount` that settled the invoice. The rest became credit. */
  appliedAmount: Money;
  date: CalendarDate;
  note: string | null;
  reversedAt: Timestamp | null;
  reversalReason: string | null;
}

export interface CustomerCredit {
  balance: Money;
}

export const WRITE_OFF_ACCOUNTS = [ACCOUNTS.discounts, ACCOUNTS.badDebts] as const;
export type WriteOffAccount = (typeof WRITE_OFF_ACCOUNTS)[number];

const noteSchema = createNullableTextSchema(500);

/** Money that enters or leaves the bank account. The date is today by default. */
export const transferSchema = object({
  amount: positiveMoneySchema.required('required'),
  date: dateSchema,
  note: noteSchema,
});

export const writeOffSchema = object({
  /** By default discounts if at least 90% of the total was paid, otherwise bad debts. */
  account: createChoiceSchema(WRITE_OFF_ACCOUNTS),
  reason: noteSchema,
});

export const paymentEndpoints = {
  recordPayment: {
    method: 'POST',
    path: '/invoices/:id/payments',
    access: 'payments.record',
    summary: 'Record a payment. An accepted overpayment becomes customer credit.',
    input: transferSchema.concat(idInputSchema).shape({ acceptOverpayment: boolean() }),
    output: declareJson<Invoice>(),
  },
  reversePayment: {
    method: 'POST',
    path: '/invoices/:id/payments/:paymentId/reverse',
    access: 'postings.correct',
    summary: 'Reverse a mistaken payment and reopen its invoice.',
    input: reasonSchema.concat(idInputSchema).shape({ paymentId: uuidSchema.required('required') }),
    output: declareJson<Invoice>(),
  },
  writeOffInvoice: {
    method: 'POST',
    path: '/invoices/:id/write-off',
    access: 'postings.correct',
    summary: 'Write off the open amount and correct its VAT.',
    input: writeOffSchema.concat(idInputSchema),
    output: declareJson<Invoice>(),
  },
  undoWriteOff: {
    method: 'POST',
    path: '/invoices/:id/undo-write-off',
    access: 'postings.correct',
    summary: 'Reverse the write-off and reopen the invoice.',
    input: idInputSchema,
    output: declareJson<Invoice>(),
  },
  applyCredit: {
    method: 'POST',
    path: '/invoices/:id/apply-credit',
    access: 'payments.record',
    summary: "Settle an invoice from its customer's credit, by default as far as that reaches.",
    input: idInputSchema.shape({ amount: positiveMoneySchema }),
    output: declareJson<Invoice>(),
  },
  getCredit: {
    method: 'GET',
    path: '/contacts/:id/credit',
    access: 'records.read',
    summary: "Read a customer's credit.",
    input: idInputSchema,
    output: declareJson<CustomerCredit>(),
  },
  refundCredit: {
    method: 'POST',
    path: '/contacts/:id/credit/refund',
    access: 'payments.record',
    summary: 'Record that credit was paid back to the customer.',
    input: transferSchema.concat(idInputSchema),
    output: declareJson<CustomerCredit>(),
  },
} satisfies Endpoints;
