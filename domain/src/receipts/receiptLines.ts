import type { Money } from '../money';
import { findAmounts } from './amounts';
import { findLineCurrency } from './currencies';
import { classifyLabel, toLabel, type LineKind } from './lineKinds';

export interface ReceiptLine {
  text: string;
  /** The folded words of `text`, without numbers and punctuation. */
  label: string;
  kind: LineKind;
  amounts: Money[];
  currency: string | null;
}

/** A long document has its sender at the start and its total at the end. The rest is skipped. */
const MAX_LINES_PER_END = 200;
const MAX_LINE_LENGTH = 200;
const MAX_AMOUNTS_PER_LINE = 4;
const CURRENCY_CODE_LENGTH = 3;
const ZERO_AMOUNT_PATTERN = /0[.,]00/;

function parseLine(text: string): ReceiptLine {
  const label = toLabel(text);
  const amounts = [...new Set(findAmounts(text))].slice(-MAX_AMOUNTS_PER_LINE);
  return { text, label, kind: classifyLabel(label), amounts, currency: findLineCurrency(text) };
}

function isBareAmount({ amounts, kind, label }: ReceiptLine): boolean {
  const words = label.split(' ');
  return (
    amounts.length === 1 &&
    kind === 'other' &&
    words.every(word => word.length <= CURRENCY_CODE_LENGTH)
  );
}

function lacksAmount({ amounts, kind, text }: ReceiptLine): boolean {
  return kind !== 'other' && amounts.length === 0 && !ZERO_AMOUNT_PATTERN.test(text);
}

function takeWhile(lines: ReceiptLine[], predicate: (line: ReceiptLine) => boolean): ReceiptLine[] {
  const endIndex = lines.findIndex(line => !predicate(line));
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

/** OCR can lose a decimal point. `Total 195` is read as 1.95 if that amount is on another line. */
function restoreDecimalPoint(line: ReceiptLine, lines: ReceiptLine[]): ReceiptLine | null {
  if (/\d[.,] ?\d/.test(line.text)) return null;
  const digits = line.text.replace(/\D/g, '');
  const amount = lines
    .flatMap(({ amounts }) => amounts)
    .find(other => other.replace('.', '') === digits);
  return amount ? { ...line, amounts: [amount] } : null;
}

/**
 * An amount in large print, or on skewed paper, ends up on the line below or above its label. A
 * PDF may also list a column of labels and then the column of their amounts.
 */
function attachAdjacentAmount(line: ReceiptLine, lines: ReceiptLine[]): ReceiptLine | null {
  const index = lines.indexOf(line);
  const labelCount = takeWhile(lines.slice(0, index + 1).reverse(), lacksAmount).length;
  const linesBelow = takeWhile(lines.slice(index + 1, index + 1 + labelCount), isBareAmount);
  const source = linesBelow.at(-1) ?? lines[index - 1];
  if (!source || !isBareAmount(source)) return null;
  return { ...line, amounts: source.amounts, currency: line.currency ?? source.currency };
}

function completeLine(line: ReceiptLine, lines: ReceiptLine[]): ReceiptLine {
  if (!lacksAmount(line)) return line;
  return restoreDecimalPoint(line, lines) ?? attachAdjacentAmount(line, lines) ?? line;
}

export function parseReceiptLines(text: string): ReceiptLine[] {
  const texts = text.split('\n').filter(line => line.trim() !== '');
  const lines = texts
    .filter((_, index) => index < MAX_LINES_PER_END || index >= texts.length - MAX_LINES_PER_END)
    .map(line => parseLine(line.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH)));
  return lines.map(line => completeLine(line, lines));
}
