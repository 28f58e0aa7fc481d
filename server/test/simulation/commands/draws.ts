import { VAT_RATES, type Centimes } from '../model/centimes';
import { shiftDate } from '../model/dates';
import type { GrossAmount } from '../model/invoiceAmounts';
import { getFeeTotal, getOpenAmount, type Invoice } from '../model/invoices';
import type { Simulation } from './command';

export function drawBoolean({ random }: Simulation, truePercent: number): boolean {
  return random.drawInteger(1, 100) <= truePercent;
}

export function drawAmount({ random }: Simulation): Centimes {
  return random.drawInteger(1, random.drawElement([500, 50_000, 500_000, 50_000_000]));
}

export function drawGrossAmounts(simulation: Simulation): GrossAmount[] {
  const firstIndex = simulation.random.drawInteger(0, VAT_RATES.length - 1);
  const rates = VAT_RATES.slice(firstIndex, firstIndex + simulation.random.drawInteger(1, 3));
  return rates.map(vatRate => ({ vatRate, gross: drawAmount(simulation) }));
}

/** Some dates lie far enough back to be locked. */
export function drawRecentDate({ random, model }: Simulation): string {
  return shiftDate(model.today, -random.drawInteger(0, random.drawElement([0, 5, 60])));
}

/** Mostly the open amount, with or without fees. Otherwise less or more. */
export function drawPaymentAmount({ random }: Simulation, invoice: Invoice): Centimes {
  const openAmount = getOpenAmount(invoice);
  const amount = random.drawElement([
    openAmount,
    openAmount - getFeeTotal(invoice),
    openAmount - random.drawInteger(1, 1_000),
    random.drawInteger(0, openAmount),
    openAmount + random.drawInteger(1, 20_000),
  ]);
  return Math.max(amount, 1);
}

/**
 * Mostly returns a record that satisfies `isEligible`, and sometimes any, to exercise rejections.
 * Concurrent commands all get the latest eligible record, so that they conflict.
 */
export function drawRecord<Value>(
  simulation: Simulation,
  recordsById: Record<string, Value>,
  isEligible: (record: Value) => boolean,
): Value | undefined {
  const records = Object.values(recordsById);
  if (simulation.isConcurrent) return records.findLast(isEligible);
  const candidates = drawBoolean(simulation, 90) ? records.filter(isEligible) : records;
  return candidates.length > 0 ? simulation.random.drawElement(candidates) : undefined;
}
