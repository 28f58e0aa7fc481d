import { isPositive, toMoney, type Money } from '../money';
import { isSwissIban, normalizeIban } from '../swiss/iban';
import { normalizeReference } from '../swiss/reference';
import { truncateCodePoints } from '../textLength';

export interface QrBill {
  iban: string;
  creditorName: string;
  /** Null when the payer chooses the amount, or the bill is only a notification. */
  amount: Money | null;
  currency: string;
  reference: string | null;
  billingInformation: string;
}

/** Zero-based. Structured (S) and combined (K) addresses both take seven lines, name second. */
const LINE_INDEXES = {
  qrType: 0,
  version: 1,
  iban: 3,
  creditorName: 5,
  amount: 18,
  currency: 19,
  reference: 28,
  trailer: 30,
  billingInformation: 31,
};

const MAX_NAME_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 27;

function parseAmount(text: string): Money | null {
  if (!/^(\d{1,9}|\d{0,9}\.\d{1,2})$/.test(text)) return null;
  return isPositive(text) ? toMoney(text) : null;
}

/** Parses the payload of a Swiss QR code, version 2. Returns null for any other text. */
export function parseQrBill(payload: string): QrBill | null {
  const lines = payload.trimStart().split(/\r\n?|\n/);
  const getField = (name: keyof typeof LINE_INDEXES) =>
    (lines[LINE_INDEXES[name]] ?? '').replace(/\p{C}/gu, '').trim();

  const iban = normalizeIban(getField('iban'));
  const currency = getField('currency');
  const isValid =
    getField('qrType') === 'SPC' &&
    getField('version').startsWith('02') &&
    getField('trailer') === 'EPD' &&
    isSwissIban(iban) &&
    ['CHF', 'EUR'].includes(currency);
  if (!isValid) return null;

  return {
    iban,
    creditorName: truncateCodePoints(getField('creditorName'), MAX_NAME_LENGTH),
    amount: parseAmount(getField('amount')),
    currency,
    reference: normalizeReference(getField('reference')).slice(0, MAX_REFERENCE_LENGTH) || null,
    billingInformation: getField('billingInformation'),
  };
}
