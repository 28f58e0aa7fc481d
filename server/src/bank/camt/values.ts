import type { Direction } from '@treuva/domain/bank/statement';
import { isCalendarDate, type CalendarDate } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { toMoney, type Money } from '@treuva/domain/money';
import { findText, type XmlNode } from './xml';

/** An unsigned decimal in whole centimes, such as `20`, `.5` or `20.50000`. */
const AMOUNT_PATTERN = /^(?=\.?\d)\d{0,16}(\.\d{0,2}0*)?$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

function createValueError(element: string, value: string | null): ApiError {
  return new ApiError('camt_invalid_value', { element, value: value ?? '' });
}

export function readRequiredText(node: XmlNode, path: string, ...otherPaths: string[]): string {
  const text = findText(node, path, ...otherPaths);
  if (!text) throw createValueError(path, text);
  return text;
}

export function readAmount(node: XmlNode, path = 'Amt'): Money {
  const text = readRequiredText(node, path);
  if (!AMOUNT_PATTERN.test(text)) throw createValueError(path, text);
  return toMoney(text);
}

export function readCurrency(node: XmlNode, accountCurrency: string | null): string {
  const currency = findText(node, 'Amt/@Ccy') ?? accountCurrency;
  if (!currency || !/^[A-Z]{3}$/.test(currency)) throw createValueError('Ccy', currency);
  return currency;
}

export function readDirection(node: XmlNode): Direction {
  const indicator = findText(node, 'CdtDbtInd');
  if (indicator === 'CRDT') return 'credit';
  if (indicator === 'DBIT') return 'debit';
  throw createValueError('CdtDbtInd', indicator);
}

/** Takes the day as the bank wrote it, without any time or offset that follows. */
export function parseDate(element: string, text: string | null): CalendarDate {
  const date = text?.slice(0, DATE_LENGTH);
  if (!date || !isCalendarDate(date)) throw createValueError(element, text);
  return date;
}
