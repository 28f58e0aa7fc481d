import { ACCOUNTS } from '../books/accounts';
import { canClaimInputVat, createCostPostings, type VatSettings } from '../books/inputVat';
import { assertNotInFuture, createReversalPostings, type JournalRow } from '../books/journal';
import { normalizePostings, type Posting } from '../books/postings';
import type { Company } from '../contract/company';
import type { CalendarDate } from '../dates';
import { ApiError, createValidationError } from '../errors/apiError';
import { sumMoney, ZERO, type Money } from '../money';
import { translateLegalForm } from '../swiss/legalForms';
import { isVatRateValidOn, splitGrossAmount } from '../vatRates';
import type { Expense, ExpenseValues, PaymentChoice, PaymentMethod } from './expense';

type PostingSettings = VatSettings & Pick<Company, 'legalForm'>;
type TaxedValues = Pick<ExpenseValues, 'date' | 'amounts'>;

/** A sole trader's or partner's own money is equity. A legal entity owes it to the payer. */
function getOwnerAccount(legalForm: string): string {
  const isUnincorporated = /proprietorship|partnership|einzel|individu/i.test(
    translateLegalForm(legalForm, 'en'),
  );
  return isUnincorporated ? ACCOUNTS.ownerPrivate : ACCOUNTS.shareholders;
}

function getCreditAccount(choice: PaymentChoice, { legalForm }: PostingSettings): string {
  if (choice === 'private') return getOwnerAccount(legalForm);
  return choice === 'unpaid' ? ACCOUNTS.payables : ACCOUNTS[choice];
}

export function calculateInputVat({ date, amounts }: TaxedValues, company: VatSettings): Money {
  if (!canClaimInputVat(company, date)) return ZERO;
  return sumMoney(amounts.map(({ gross, vatRate }) => splitGrossAmount(gross, vatRate).vat));
}

function assertRatesValid({ date, amounts }: TaxedValues): void {
  const index = amounts.findIndex(({ vatRate }) => vatRate && !isVatRateValidOn(vatRate, date));
  if (index >= 0) throw createValidationError({ [`amounts[${index}].vatRate`]: 'invalid' });
}

export function createExpensePostings(values: ExpenseValues, company: PostingSettings): Posting[] {
  const claimsInputVat = canClaimInputVat(company, values.date);
  if (claimsInputVat) assertRatesValid(values);
  return values.amounts.flatMap(({ gross, vatRate }) =>
    createCostPostings({
      account: values.account,
      counterAccount: getCreditAccount(values.paymentMethod, company),
      gross,
      vatRate: claimsInputVat ? vatRate : null,
    }),
  );
}

function createTransfer(debitAccount: string, creditAccount: string, amount: Money): Posting[] {
  return normalizePostings([{ kind: 'payment', debitAccount, creditAccount, amount }]);
}

export function createPaymentPostings(
  expense: Expense,
  { date, paymentMethod }: { date: CalendarDate; paymentMethod: PaymentMethod },
  { company, today }: { company: PostingSettings; today: CalendarDate },
): Posting[] {
  if (expense.status !== 'unpaid') throw new ApiError('expense_not_unpaid');
  assertNotInFuture(date, today);
  return createTransfer(ACCOUNTS.payables, getCreditAccount(paymentMethod, company), expense.total);
}

/**
 * Returns the postings that make a paid expense payable, and the date of the row they correct.
 * An expense that was booked as paid has no payment row, so its credit moves to payables instead.
 */
export function planPaymentUndo(
  expense: Expense,
  effectiveRows: readonly JournalRow[],
): { date: CalendarDate; postings: Posting[] } {
  const costRow = effectiveRows.find(row => row.kind === 'expense');
  if (expense.status !== 'paid' || !costRow) throw new ApiError('expense_not_paid');
  const paymentRow = effectiveRows.find(row => row.debitAccount === ACCOUNTS.payables);
  if (paymentRow) return { date: paymentRow.date, postings: createReversalPostings([paymentRow]) };
  const postings = createTransfer(costRow.creditAccount, ACCOUNTS.payables, expense.total);
  return { date: costRow.date, postings };
}
