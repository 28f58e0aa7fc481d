import { createOwner } from '../../../dev/accounts';
import type { LocalServer } from '../../../dev/localServer';
import { createCustomer } from '../../../dev/sampleRecords';
import { createSeededRandom } from '../../../dev/seededRandom';
import { assertCompanyMatches } from './assertions';
import type { Simulation } from './commands/command';
import { drawCommand, drawConcurrentCommands } from './commands/drawCommands';
import { drawBoolean } from './commands/draws';
import { formatCentimes } from './model/centimes';
import { shiftDate } from './model/dates';
import { createModel, type Customer } from './model/model';
import {
  applyExchange,
  retryExchange,
  sendCommand,
  sendCommandTwice,
  type Exchange,
} from './requests';
import { applyConcurrentExchanges } from './serialOrder';

/** A step is one write request, not counting its retries. */
export const STEPS_PER_YEAR = 1_000;
const STEPS_PER_COMPARISON = 250;
/** The year from this date contains the end of a fiscal year and a leap day. */
const START_DATE = '2027-07-01';

async function createSimulation(server: LocalServer, seed: number): Promise<Simulation> {
  const random = createSeededRandom(seed);
  const reminderFee = random.drawElement([1_000, 2_000, 3_335]);
  server.clock.setDate(START_DATE);
  const client = await createOwner(server);
  await client.call('updateCompany', {
    invoicePrefix: 'SIM-',
    reminderFeeChf: formatCentimes(reminderFee),
    qrIban: random.drawElement([null, 'CH4431999123000889012']),
  });
  const customers: Customer[] = [];
  for (const paymentTermDays of [0, 10, 10, 30]) {
    const { id } = await createCustomer(client, { paymentTermDays });
    customers.push({ id, paymentTermDays, credit: 0 });
  }
  const model = createModel(START_DATE, reminderFee, customers);
  return { client, random, model, bankEntries: [], isConcurrent: false };
}

async function runSingleStep(simulation: Simulation): Promise<Exchange[]> {
  const send = drawBoolean(simulation, 5) ? sendCommandTwice : sendCommand;
  const exchange = await send(simulation.client, await drawCommand(simulation));
  applyExchange(simulation.model, exchange);
  return [exchange];
}

async function runConcurrentSteps(simulation: Simulation, maxCount: number): Promise<Exchange[]> {
  const { client, model } = simulation;
  const commands = (await drawConcurrentCommands(simulation)).slice(0, maxCount);
  const exchanges = await Promise.all(commands.map(command => sendCommand(client, command)));
  simulation.model = await applyConcurrentExchanges(client, model, exchanges);
  return exchanges;
}

/** Other requests may have run since the one whose response was lost. */
async function retryRecentRequest({ client, random }: Simulation, history: Exchange[]) {
  const exchange = random.drawElement(history.slice(-3));
  if ('response' in exchange.outcome) await retryExchange(client, exchange);
}

/** Runs a new company's first `stepCount` steps. Throws on the first difference from the model. */
export async function simulateYear(server: LocalServer, seed: number, stepCount: number) {
  const simulation = await createSimulation(server, seed);
  const history: Exchange[] = [];

  async function runUntil(lastStep: number) {
    while (history.length < lastStep) {
      const today = shiftDate(START_DATE, Math.floor((history.length * 366) / STEPS_PER_YEAR));
      simulation.model.today = today;
      server.clock.setDate(today);
      const exchanges = drawBoolean(simulation, 8)
        ? await runConcurrentSteps(simulation, lastStep - history.length)
        : await runSingleStep(simulation);
      history.push(...exchanges);
      if (drawBoolean(simulation, 8)) await retryRecentRequest(simulation, history);
    }
  }

  try {
    while (history.length < stepCount) {
      await runUntil(Math.min(stepCount, history.length + STEPS_PER_COMPARISON));
      await assertCompanyMatches(simulation.client, simulation.model);
    }
  } catch (cause) {
    const position = `after step ${history.length}, on ${simulation.model.today}`;
    throw new Error(`SIMULATION_SEED=${seed} failed ${position}`, { cause });
  }
  return history;
}
