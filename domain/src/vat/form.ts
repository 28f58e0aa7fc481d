import { isNegative, isZero, type Money } from '../money';
import { FIGURE_BY_RATE, ZERO_RATE_REASONS, type VatAmounts, type VatFigure } from './figures';

export interface VatFormLine {
  figure: VatFigure;
  turnover: Money | null;
  tax: Money | null;
  isTotal: boolean;
}

interface VatFormSection {
  key: 'turnoverSection' | 'taxSection' | 'inputTaxSection';
  lines: VatFormLine[];
}

const TOTAL_FIGURES: readonly VatFigure[] = ['289', '299', '399', '479', '500', '510'];

/** Returns the figure's number on the official form, or null if it is not on the form. */
export function getFormNumber(figure: VatFigure): string | null {
  return figure === 'unassigned' || figure === 'excluded' ? null : figure;
}

export function getResultFigure({ payableTax }: VatAmounts): '500' | '510' {
  return isNegative(payableTax) ? '510' : '500';
}

/** Lays out the figures that lead to the result, in the order of the official form. */
export function listFormSections({ figures, rates }: VatAmounts): VatFormSection[] {
  const createLine = (figure: VatFigure, turnover: Money | null, tax: Money | null) => ({
    figure,
    turnover,
    tax,
    isTotal: TOTAL_FIGURES.includes(figure),
  });
  const createTaxLine = (figure: VatFigure) => createLine(figure, null, figures[figure]);
  const turnoverLines = (['200', ...ZERO_RATE_REASONS, 'unassigned', '235', '289', '299'] as const)
    .filter(figure => figure !== 'unassigned' || !isZero(figures.unassigned))
    .map(figure => createLine(figure, figures[figure], null));
  const rateLines = rates.map(({ rate, turnover, tax }) =>
    createLine(FIGURE_BY_RATE[rate], turnover, tax),
  );
  return [
    { key: 'turnoverSection', lines: turnoverLines },
    { key: 'taxSection', lines: [...rateLines, createTaxLine('399')] },
    { key: 'inputTaxSection', lines: (['400', '405', '479'] as const).map(createTaxLine) },
  ];
}
