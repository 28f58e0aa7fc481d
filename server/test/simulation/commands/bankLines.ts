import assert from 'node:assert';
import { readAllPages } from '../../../../dev/readAllPages';
import { undoExpensePayment } from '../model/expenses';
import { isLocked, reverseEntry } from '../model/ledger';
import { releaseBankLine, type BankLine, type Model } from '../model/model';
import { getPaymentReversalErrors, reversePayment } from '../model/payments';
import { REASON, type DrawnCommand, type Simulation } from './command';
import { drawRecord } from './draws';

/** Returns a line of the model together with its id on the server. */
export async function drawBankLine(
  simulation: Simulation,
  isEligible: (line: BankLine) => boolean,
) {
  const line = drawRecord(simulation, simulation.model.bankLines, isEligible);
  if (!line) return undefined;
  const storedLines = await readAllPages(page => simulation.client.call('listBankLines', page));
  const storedLine = storedLines.find(({ text }) => text === line.text);
  assert(storedLine, `no bank line has the text ${line.text}`);
  return { ...line, id: storedLine.id };
}

export async function drawSetAside(
  simulation: Simulation,
): Promise<DrawnCommand<'setBankLineAside'>> {
  const line = await drawBankLine(simulation, ({ resolution }) => !resolution);
  if (!line) return undefined;
  return {
    name: 'setBankLineAside',
    input: { id: line.id },
    getErrors: model => ({ bank_line_resolved: model.bankLines[line.text].resolution !== null }),
    applyTo(model) {
      model.bankLines[line.text].resolution = { type: 'setAside' };
      return { status: 'set_aside' };
    },
  };
}

function getReopeningErrors(model: Model, { resolution }: BankLine) {
  if (!resolution) return { bank_line_not_resolved: true };
  if (resolution.type === 'payment') {
    return getPaymentReversalErrors(model, model.payments[resolution.sourceId]);
  }
  const hasPosting = resolution.type === 'account' || resolution.type === 'expensePayment';
  return { period_locked: hasPosting && isLocked(model) };
}

function reopenLine(model: Model, line: BankLine) {
  const { resolution } = line;
  switch (resolution?.type) {
    case 'payment':
      return reversePayment(model, model.payments[resolution.sourceId]);
    case 'expensePayment':
      return undoExpensePayment(model, model.expenses[resolution.sourceId]);
    case 'account':
      return releaseBankLine(line, reverseEntry(model, resolution.entry));
    default:
      line.resolution = null;
  }
}

export async function drawLineReopening(
  simulation: Simulation,
): Promise<DrawnCommand<'reopenBankLine'>> {
  const line = await drawBankLine(simulation, ({ resolution }) => resolution !== null);
  if (!line) return undefined;
  return {
    name: 'reopenBankLine',
    input: { id: line.id, reason: REASON },
    getErrors: model => getReopeningErrors(model, model.bankLines[line.text]),
    applyTo(model) {
      reopenLine(model, model.bankLines[line.text]);
      return { status: 'review' };
    },
  };
}
