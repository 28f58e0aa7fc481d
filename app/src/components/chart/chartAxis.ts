import type { ChartMonth } from './chartMonths';

export interface ChartAxis {
  step: number;
  stepsAbove: number;
  stepsBelow: number;
}

const TARGET_STEP_COUNT = 4;
const MIN_RANGE = 400;

/** A value may pass the lowest grid line by this share of a step, which is about two points. */
const OVERSHOOT_TOLERANCE = 0.05;

/** Returns the smallest round number that is at least `value`. */
function roundUpStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const factor = [1, 2, 2.5, 5].find(candidate => candidate * magnitude >= value) ?? 10;
  return factor * magnitude;
}

/** Amounts become floats here because they only position pixels. */
export function calculateAxis(months: ChartMonth[]): ChartAxis {
  const values = months.flatMap(month => {
    const revenue = Number(month.revenue);
    const stackTop = Math.max(revenue, 0) + Number(month.isForecast ? month.receivablesDue : 0);
    return [revenue, stackTop, Number(month.expenses), Number(month.result)];
  });
  const max = Math.max(MIN_RANGE, ...values);
  const depth = Math.max(0, ...values.map(value => -value));
  const step = roundUpStep((max + depth) / TARGET_STEP_COUNT);
  return {
    step,
    stepsAbove: Math.ceil(max / step),
    stepsBelow: Math.max(0, Math.ceil(depth / step - OVERSHOOT_TOLERANCE)),
  };
}

/** Formats as `500`, `2.5k` or `1.5M`. */
export function formatAxisValue(value: number): string {
  if (Math.abs(value) >= 1_000_000) return `${value / 1_000_000}M`;
  return Math.abs(value) >= 1000 ? `${value / 1000}k` : String(value);
}
