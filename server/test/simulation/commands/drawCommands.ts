import * as adjustments from './adjustments';
import * as bankBookings from './bankBookings';
import { drawBankImport } from './bankImport';
import * as bankLines from './bankLines';
import * as books from './books';
import type { Command, Simulation } from './command';
import { drawBoolean } from './draws';
import * as expenses from './expenses';
import * as issuing from './issuing';
import * as payments from './payments';

type Generator = (simulation: Simulation) => Command | undefined | Promise<Command | undefined>;

const MAX_CONCURRENT_COMMANDS = 3;

const GENERATOR_WEIGHTS: [Generator, number][] = [
  [issuing.drawDraft, 15],
  [issuing.drawSend, 12],
  [issuing.drawCarryOver, 2],
  [payments.drawPayment, 12],
  [payments.drawPaymentReversal, 4],
  [payments.drawCreditApplication, 2],
  [payments.drawCreditRefund, 2],
  [adjustments.drawReminder, 9],
  [adjustments.drawFeeWaiver, 3],
  [adjustments.drawWriteOff, 3],
  [adjustments.drawWriteOffUndo, 1],
  [adjustments.drawCancellation, 3],
  [expenses.drawExpense, 7],
  [expenses.drawExpensePayment, 2],
  [expenses.drawExpensePaymentUndo, 2],
  [expenses.drawExpenseReversal, 2],
  [books.drawManualEntry, 3],
  [books.drawManualCorrection, 2],
  [books.drawManualReversal, 1],
  [books.drawLock, 2],
  [books.drawReopening, 1],
  [drawBankImport, 6],
  [bankBookings.drawLineAssignment, 2],
  [bankBookings.drawLineMatch, 2],
  [bankBookings.drawLineExpensePayment, 2],
  [bankBookings.drawLinePosting, 1],
  [bankLines.drawSetAside, 1],
  [bankLines.drawLineReopening, 2],
];

const GENERATORS = GENERATOR_WEIGHTS.flatMap(([generator, weight]) =>
  Array.from({ length: weight }, () => generator),
);

export async function drawCommand(simulation: Simulation): Promise<Command> {
  const command = await simulation.random.drawElement(GENERATORS)(simulation);
  return command ?? drawCommand(simulation);
}

/** Returns sends that compete for the next numbers, or any commands on the same records. */
export async function drawConcurrentCommands(simulation: Simulation): Promise<Command[]> {
  const { random, model } = simulation;
  const count = random.drawInteger(2, MAX_CONCURRENT_COMMANDS);
  const drafts = Object.values(model.invoices).filter(({ state }) => state === 'draft');
  const commands: Command[] = drawBoolean(simulation, 15)
    ? drafts
        .slice(-count)
        .map(({ id, issueDate }) => issuing.createSendCommand(id, issueDate ?? model.today))
    : [];
  while (commands.length < count) {
    commands.push(await drawCommand({ ...simulation, isConcurrent: true }));
  }
  return commands;
}
