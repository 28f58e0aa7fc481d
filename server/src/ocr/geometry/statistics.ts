export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `values` must not be empty. */
export function measureRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, length: max - min };
}

/** Returns the weighted circular mean, from -π to π. */
export function averageAngles(samples: { angle: number; weight: number }[]): number {
  const sin = sumBy(samples, ({ angle, weight }) => weight * Math.sin(angle));
  const cos = sumBy(samples, ({ angle, weight }) => weight * Math.cos(angle));
  return Math.atan2(sin, cos);
}
