import type { CalendarDate } from '../dates';
import { negateMoney, subtractMoney, sumMoney, ZERO, type Money } from '../money';

export type Direction = 'credit' | 'debit';
export type MessageType = 'camt.053' | 'camt.054';

export interface DirectedAmount {
  /** Never negative. */
  amount: Money;
  direction: Direction;
}

/** One payment within an entry. */
export interface EntryDetail extends DirectedAmount {
  /** The bank's id of the payment. Null if it has none or only repeats the entry's. */
  bankReference: string | null;
  /** The QRR or SCOR reference. */
  reference: string | null;
  counterparty: string | null;
  text: string | null;
  defect: 'missing_details' | 'amount_mismatch' | null;
}

/** One booking on the bank account. */
export interface BankEntry extends DirectedAmount {
  account: string;
  bankReference: string | null;
  bookingDate: CalendarDate;
  currency: string;
  isReversal: boolean;
  /** At least one. They add up to the entry's amount. */
  details: EntryDetail[];
}

export interface StatementBalance {
  date: CalendarDate;
  /** Negative if the account is overdrawn. */
  amount: Money;
  currency: string;
}

export interface Statement {
  account: string;
  openingBalance: StatementBalance | null;
  closingBalance: StatementBalance | null;
  /** Booked entries only. */
  entries: BankEntry[];
  pendingCount: number;
}

/** A detail as the file states it. Its amount is null unless given in the entry's currency. */
export type StatedDetail = Omit<EntryDetail, 'amount' | 'defect'> & { amount: Money | null };

export function getSignedAmount({ amount, direction }: DirectedAmount): Money {
  return direction === 'credit' ? amount : negateMoney(amount);
}

/** The closing balance minus what the opening balance and the entries add up to. */
export function calculateBalanceGap({ openingBalance, closingBalance, entries }: Statement): Money {
  if (!openingBalance || !closingBalance) return ZERO;
  const expectedBalance = sumMoney([openingBalance.amount, ...entries.map(getSignedAmount)]);
  return subtractMoney(closingBalance.amount, expectedBalance);
}

/** The entry says how much money moved. Details split it only if they add up to that amount. */
export function splitEntry(
  entry: DirectedAmount & { text: string | null; isBatch: boolean },
  statedDetails: readonly StatedDetail[],
): EntryDetail[] {
  const { amount, direction, text } = entry;
  const total = {
    amount,
    direction,
    text,
    bankReference: null,
    reference: null,
    counterparty: null,
  };
  const [firstDetail] = statedDetails;
  if (!firstDetail) return [{ ...total, defect: entry.isBatch ? 'missing_details' : null }];
  if (statedDetails.length === 1) {
    const defect = (firstDetail.amount ?? amount) === amount ? null : 'amount_mismatch';
    return [{ ...firstDetail, amount, direction, text: firstDetail.text ?? text, defect }];
  }

  const details = statedDetails
    .map(detail => ({ ...detail, amount: detail.amount ?? ZERO, defect: null }))
    .filter(detail => detail.amount !== ZERO);
  const isBalanced = sumMoney(details.map(getSignedAmount)) === getSignedAmount(entry);
  return isBalanced ? details : [{ ...total, defect: 'amount_mismatch' }];
}
