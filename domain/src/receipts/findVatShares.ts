import { Decimal, isPositive, subtractMoney, toMoney, type Money } from '../money';
import type { ReceiptLine } from './receiptLines';
import type { VatShare } from './suggestion';
import { parseSwissVatRate, type SwissVatRate } from './swissVatRates';
import { addVat, isWithinRounding } from './vatShares';

/** A rate with the amounts printed beside it. Each may be its gross, net or VAT amount. */
interface RateRow {
  rate: SwissVatRate;
  amounts: Money[];
}

const PERCENTAGE_PATTERN = /(?<!\d[.,]?)0?\d(?:[.,]\d{1,3})?(?= ?%)/g;
/** In a VAT table the percent sign is in the header. Elsewhere OCR may read it as a digit. */
const BARE_RATE_PATTERN = /(?<!\d['’.,]?)[1-9][.,]\d/g;
const VAT_TABLE_LINE_COUNT = 4;
const MAX_RATE_COUNT = 3;
const MAX_AMOUNTS_PER_RATE = 6;
const VAT_TOLERANCE = '0.03';

function findRate(line: ReceiptLine, isInVatTable: boolean): SwissVatRate | null {
  if (line.kind === 'adjustment') return null;
  const numbers =
    line.text.match(PERCENTAGE_PATTERN) ??
    (isInVatTable ? line.text.match(BARE_RATE_PATTERN) : null);
  return numbers?.map(parseSwissVatRate).find(rate => rate !== null) ?? null;
}

/** Returns one row per printed rate, highest first. */
function listRateRows(lines: ReceiptLine[]): RateRow[] {
  const amountsByRate = new Map<SwissVatRate, Money[]>();
  lines.forEach((line, index) => {
    const nearbyLines = lines.slice(0, index + 1).slice(-VAT_TABLE_LINE_COUNT);
    const rate = findRate(
      line,
      nearbyLines.some(({ kind }) => kind === 'tax'),
    );
    if (rate) amountsByRate.set(rate, [...(amountsByRate.get(rate) ?? []), ...line.amounts]);
  });
  return [...amountsByRate]
    .map(([rate, amounts]) => ({ rate, amounts: amounts.slice(-MAX_AMOUNTS_PER_RATE) }))
    .sort((first, second) => Number(second.rate) - Number(first.rate));
}

function isVatOf({ rate, gross }: VatShare, amount: Money): boolean {
  const vat = new Decimal(gross).times(rate).dividedBy(new Decimal(rate).plus(100));
  return vat.minus(amount).abs().lessThanOrEqualTo(VAT_TOLERANCE);
}

/** Reads each amount as a gross amount and as a net amount. */
function listPrintedGrossAmounts({ rate, amounts }: RateRow): Money[] {
  return [...amounts, ...amounts.map(net => addVat(net, rate))];
}

/** Reads each amount as VAT. Its rounding makes the result inexact by a few centimes. */
function listDerivedGrossAmounts({ rate, amounts }: RateRow): Money[] {
  if (rate === '0') return [];
  return amounts.map(vat => toMoney(new Decimal(rate).plus(100).times(vat).dividedBy(rate)));
}

/** The most probable come first: those whose VAT is printed in the same row. */
function listGrossCandidates(row: RateRow): Money[] {
  const printedAmounts = listPrintedGrossAmounts(row);
  const confirmedAmounts = printedAmounts.filter(gross =>
    row.amounts.some(amount => isVatOf({ rate: row.rate, gross }, amount)),
  );
  return [...new Set([...confirmedAmounts, ...printedAmounts, ...listDerivedGrossAmounts(row)])];
}

/** Returns the first split of `total` that agrees with every row, or an empty list. */
function splitTotal([row, ...otherRows]: RateRow[], total: Money): VatShare[] {
  if (!row || !isPositive(total)) return [];
  if (otherRows.length === 0) {
    const share = { rate: row.rate, gross: total };
    const isConfirmed =
      listPrintedGrossAmounts(row).some(gross => isWithinRounding(gross, total)) ||
      row.amounts.some(amount => isVatOf(share, amount));
    return isConfirmed ? [share] : [];
  }
  for (const gross of listGrossCandidates(row)) {
    const otherShares = splitTotal(otherRows, subtractMoney(total, gross));
    if (otherShares.length > 0) return [{ rate: row.rate, gross }, ...otherShares];
  }
  return [];
}

/** Splits `total` by the printed Swiss VAT rates, if the printed amounts confirm the split. */
export function findVatShares(lines: ReceiptLine[], total: Money): VatShare[] {
  const rows = listRateRows(lines);
  const rowsWithAmounts = rows.filter(row => row.amounts.length > 0);
  const shares = splitTotal(rowsWithAmounts.slice(0, MAX_RATE_COUNT), total);
  if (shares.length > 0) return shares;

  // A single rate and its VAT amount may be on different lines.
  const taxAmounts = lines.filter(line => line.kind === 'tax').flatMap(line => line.amounts);
  const singleRow = rows.find(({ rate, amounts }) =>
    [...amounts, ...taxAmounts].some(amount => isVatOf({ rate, gross: total }, amount)),
  );
  return singleRow ? [{ rate: singleRow.rate, gross: total }] : [];
}
