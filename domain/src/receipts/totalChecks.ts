import { isGreaterThan, subtractMoney, sumMoney, ZERO, type Money } from '../money';
import type { LineKind } from './lineKinds';
import type { ReceiptLine } from './receiptLines';

export function findLargest(amounts: Money[]): Money {
  return amounts.reduce(
    (largest, amount) => (isGreaterThan(amount, largest) ? amount : largest),
    ZERO,
  );
}

export function listAmounts(lines: ReceiptLine[], ...kinds: LineKind[]): Money[] {
  return lines.filter(line => kinds.includes(line.kind)).flatMap(line => line.amounts);
}

/** True if `value` is a total or subtotal in `precedingLines`, plus or minus an amount there. */
export function isCalculatedFrom(precedingLines: ReceiptLine[], value: Money): boolean {
  const amounts = precedingLines.flatMap(line => line.amounts);
  const deductions = listAmounts(precedingLines, 'adjustment');
  return listAmounts(precedingLines, 'subtotal', 'amount', 'total', 'grandTotal').some(
    base =>
      amounts.includes(subtractMoney(value, base)) ||
      deductions.includes(subtractMoney(base, value)),
  );
}

/** True if the largest of at least three `amounts` is the sum of the others. */
function containsOwnSum(amounts: Money[]): boolean {
  const largest = findLargest(amounts);
  return amounts.length >= 3 && subtractMoney(sumMoney(amounts), largest) === largest;
}

/** Sums the gross amounts of a table whose rows hold net, VAT and gross. Zero if there is none. */
export function sumVatTable(lines: ReceiptLine[]): Money {
  const headerIndex = lines.findIndex(({ kind }) => kind === 'tax' || kind === 'subtotal');
  if (headerIndex === -1) return ZERO;

  const rows = lines.slice(headerIndex).filter(line => containsOwnSum(line.amounts));
  const grossAmounts = [...new Set(rows.map(row => findLargest(row.amounts)))];
  return containsOwnSum(grossAmounts) ? findLargest(grossAmounts) : sumMoney(grossAmounts);
}

/** Returns the last subtotal plus each VAT amount. */
export function listNetPlusTaxAmounts(lines: ReceiptLine[]): Money[] {
  const net = listAmounts(lines, 'subtotal').at(-1);
  return net ? listAmounts(lines, 'tax').map(tax => sumMoney([net, tax])) : [];
}
