import {
  Decimal,
  isNegative,
  negateMoney,
  subtractMoney,
  sumMoney,
  toMoney,
  ZERO,
  type Money,
} from '../money';
import type { VatRate } from '../vatRates';

/** Exports, supplies abroad and exempt supplies, by their number on the official form. */
export const ZERO_RATE_REASONS = ['220', '221', '230'] as const;
export type ZeroRateReason = (typeof ZERO_RATE_REASONS)[number];

/** In the order of the form. */
const TAXED_RATES = ['8.1', '2.6', '3.8'] as const;
export const FIGURE_BY_RATE = {
  '8.1': '303',
  '2.6': '313',
  '3.8': '343',
} as const satisfies Record<Exclude<VatRate, '0'>, string>;

/**
 * The figures that journal rows count in directly. `unassigned` is turnover at 0% without a reason.
 * `excluded` is what opening balances and manual rows without a rate credited to the VAT accounts.
 */
const BASE_FIGURES = [
  ...(['200', '235', '399', '400', '405', 'unassigned', 'excluded'] as const),
  ...ZERO_RATE_REASONS,
  ...Object.values(FIGURE_BY_RATE),
];

export const VAT_FIGURES = [...BASE_FIGURES, '289', '299', '479', '500', '510'] as const;
export type VatFigure = (typeof VAT_FIGURES)[number];

export type PostedAmounts = Partial<Record<(typeof BASE_FIGURES)[number], Money>>;
type VatFigures = Record<VatFigure, Money>;

export interface VatAmounts {
  figures: VatFigures;
  rates: { rate: (typeof TAXED_RATES)[number]; turnover: Money; tax: Money }[];
  /** Negative for a credit. */
  payableTax: Money;
  /** Figure 399 less the VAT posted on sales, which invoices round to 0.05. */
  roundingGap: Money;
}

/** Returns `figure` as posted: 399, 500 and 510 do not include the rounding gap. */
export function getPostedAmount(amounts: PostedAmounts, figure: VatFigure): Money {
  const sumFigures = (...figures: VatFigure[]) =>
    sumMoney(figures.map(term => getPostedAmount(amounts, term)));
  switch (figure) {
    case '289':
      return sumFigures(...ZERO_RATE_REASONS, 'unassigned', '235');
    case '299':
      return subtractMoney(sumFigures('200'), sumFigures('289'));
    case '479':
      return sumFigures('400', '405');
    case '500':
      return subtractMoney(sumFigures('399'), sumFigures('479'));
    case '510':
      return negateMoney(sumFigures('500'));
    default:
      return amounts[figure] ?? ZERO;
  }
}

function sumPostedAmounts(rows: readonly PostedAmounts[]): VatFigures {
  const entries = VAT_FIGURES.map(figure => [
    figure,
    sumMoney(rows.map(row => getPostedAmount(row, figure))),
  ]);
  return Object.fromEntries(entries) as VatFigures;
}

/** The tax is each rate times the period's turnover, rounded only at the end. */
export function calculateVatAmounts(rows: readonly PostedAmounts[]): VatAmounts {
  const posted = sumPostedAmounts(rows);
  const exactRates = TAXED_RATES.map(rate => {
    const turnover = posted[FIGURE_BY_RATE[rate]];
    return { rate, turnover, tax: new Decimal(turnover).times(rate).dividedBy(100) };
  });
  const taxOwed = toMoney(Decimal.sum(...exactRates.map(({ tax }) => tax)));
  const payableTax = subtractMoney(taxOwed, posted['479']);
  return {
    figures: {
      ...posted,
      '399': taxOwed,
      '500': isNegative(payableTax) ? ZERO : payableTax,
      '510': isNegative(payableTax) ? negateMoney(payableTax) : ZERO,
    },
    rates: exactRates.map(line => ({ ...line, tax: toMoney(line.tax) })),
    payableTax,
    roundingGap: subtractMoney(taxOwed, posted['399']),
  };
}

/** Returns the part of `figure` that no posting of the period explains. */
export function getRoundingShare({ roundingGap }: VatAmounts, figure: VatFigure): Money {
  return getPostedAmount({ '399': roundingGap }, figure);
}
