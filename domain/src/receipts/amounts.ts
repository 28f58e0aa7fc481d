import { isPositive, toMoney, type Money } from '../money';

const WHOLE_PART = String.raw`\d{1,3}(?:['’‘´., ]\d{3}){1,2}|\d{1,9}`;
/** Swiss prices write `12.–` for 12.00. OCR may put a space beside the separator. */
const FRACTION = String.raw`(?:[.,] ?| [.,])(\d\d)|[.,][-–—]`;
/** Rejects the parts of dates, phone numbers and percentages. */
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?<!\d[.,'’:]?)(${WHOLE_PART})(?:${FRACTION})(?![.,]?\d| ?%)`,
  'g',
);

const NEGATIVE_AMOUNT_PATTERN = /\s[-−][\d'’]+[.,]\d\d|\d[.,]\d\d-(\s|$)/;

/** Returns the non-zero amounts in `text`, without their signs. */
export function findAmounts(text: string): Money[] {
  return [...text.matchAll(AMOUNT_PATTERN)]
    .map(([, whole = '', fraction = '00']) => toMoney(`${whole.replace(/\D/g, '')}.${fraction}`))
    .filter(isPositive);
}

export function hasNegativeAmount(text: string): boolean {
  return NEGATIVE_AMOUNT_PATTERN.test(text);
}
