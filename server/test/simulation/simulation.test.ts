import { expect, test } from 'vitest';
import { startTestServer } from '../testServer';
import { simulateYear, STEPS_PER_YEAR } from './simulateYear';

/** Enough to cross the end of the fiscal year. */
const DEFAULT_STEP_COUNT = 600;

const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const totalStepCount = Number(process.env.SIMULATION_STEPS ?? DEFAULT_STEP_COUNT);

/** A longer run adds companies with consecutive seeds, so each can be repeated alone. */
const years = Array.from({ length: Math.ceil(totalStepCount / STEPS_PER_YEAR) }, (_, index) => ({
  seed: firstSeed + index,
  stepCount: Math.min(STEPS_PER_YEAR, totalStepCount - index * STEPS_PER_YEAR),
}));

const server = await startTestServer();

test.for(years)(
  'the server agrees with the model for $stepCount steps from seed $seed',
  { timeout: 600_000 },
  async ({ seed, stepCount }) => {
    const exchanges = await simulateYear(server, seed, stepCount);

    const acceptedCount = exchanges.filter(({ outcome }) => 'response' in outcome).length;
    expect(acceptedCount).toBeGreaterThan(stepCount / 2);
  },
);
