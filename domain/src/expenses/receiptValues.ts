import type { CalendarDate } from '../dates';
import { foldText } from '../foldText';
import { HOME_CURRENCY } from '../money';
import type { ReceiptSuggestion } from '../receipts/suggestion';
import { VAT_RATES } from '../vatRates';
import type { ExpenseAmount, ExpenseValues } from './expense';

/** The patterns match folded text. The first match wins. */
const KEYWORDS_BY_ACCOUNT: [account: string, RegExp][] = [
  ['6500', /\b(papeterie|cartoleria|buromaterial|\w*papier a4|toner|briefmarken|timbres)\b/],
  ['6200', /\b(tankstelle|bleifrei|diesel|sans plomb|senza piombo|parkhaus)\b/],
  ['6640', /\b(restaurant|ristorante|pizzeria|brasserie|gasthof|hotel|taxi|sbb|billett?)\b/],
  ['6570', /\b(software|hosting|logiciel|lizenz\w*)\b/],
  ['6510', /\b(mobilabo|festnetz|roaming|telecom)\b/],
  ['6300', /\b(\w*versicherung\w*|assurances?|assicurazion[ei])\b/],
  ['6000', /\b(mietzins|loyer|pigione)\b/],
];

/** For a supplier without history. Returns null if no keyword in `text` names a category. */
export function inferAccount(text: string): string | null {
  const foldedText = foldText(text);
  return KEYWORDS_BY_ACCOUNT.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? null;
}

/** A rate that is no longer offered is left for the user to choose. */
function toAmounts({ total, vat }: ReceiptSuggestion): ExpenseAmount[] {
  if (vat.length === 0) return total ? [{ gross: total, vatRate: null }] : [];
  return vat.map(({ gross, rate }) => ({
    gross,
    vatRate: VAT_RATES.find(offeredRate => offeredRate === rate) ?? null,
  }));
}

/** `amounts` is empty if the CHF amount is unknown, as it is for every foreign receipt. */
export function toExpenseValues(
  suggestion: ReceiptSuggestion,
  today: CalendarDate,
): Omit<ExpenseValues, 'account' | 'contactId' | 'description' | 'documentId'> {
  const { supplier, date, total, dueDate, reference, source } = suggestion;
  const currency = suggestion.currency ?? HOME_CURRENCY;
  const isForeign = currency !== HOME_CURRENCY;
  return {
    date: date ?? today,
    supplier: supplier ?? '',
    amounts: isForeign ? [] : toAmounts(suggestion),
    currency,
    foreignTotal: isForeign ? total : null,
    paymentMethod: source === 'qr' || dueDate ? 'unpaid' : 'bank',
    dueDate,
    reference,
  };
}
