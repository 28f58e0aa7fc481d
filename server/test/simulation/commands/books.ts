import { calculateIncludedVat, formatCentimes, VAT_RATES } from '../model/centimes';
import { shiftDate } from '../model/dates';
import { isLocked, negateBalances, postEntry, reverseEntry } from '../model/ledger';
import type { Model } from '../model/model';
import { REASON, type DrawnCommand, type Simulation } from './command';
import { drawAmount, drawBoolean, drawRecentDate, drawRecord } from './draws';

const TAXABLE_ACCOUNTS = [
  { account: '3400', modelAccount: 'revenue', vatAccount: '2200' },
  { account: '4000', modelAccount: '4000', vatAccount: '1170' },
  { account: '6500', modelAccount: '6500', vatAccount: '1171' },
];

/** A sale, a purchase or a refund of either, in cash. */
function drawRow(simulation: Simulation) {
  const { account, modelAccount, vatAccount } = simulation.random.drawElement(TAXABLE_ACCOUNTS);
  const vatRate = simulation.random.drawElement(VAT_RATES);
  const gross = drawAmount(simulation);
  const vat = calculateIncludedVat(gross, vatRate);
  const debitBalances = { [modelAccount]: gross - vat, [vatAccount]: vat, 1000: -gross };
  const isDebit = drawBoolean(simulation, 50);
  const [debitAccount, creditAccount] = isDebit ? [account, '1000'] : ['1000', account];
  return {
    row: { debitAccount, creditAccount, amount: formatCentimes(gross), vatRate },
    balances: isDebit ? debitBalances : negateBalances(debitBalances),
  };
}

function drawEntryId(simulation: Simulation) {
  return drawRecord(simulation, simulation.model.manualEntries, entry => !entry.isReversed)?.id;
}

function getCorrectionErrors(model: Model, id: string) {
  return {
    entry_already_reversed: model.manualEntries[id].isReversed,
    period_locked: isLocked(model),
  };
}

function reverseManualEntry(model: Model, id: string) {
  model.manualEntries[id].isReversed = true;
  return reverseEntry(model, model.manualEntries[id]);
}

export function drawManualEntry(simulation: Simulation): DrawnCommand<'createManualEntry'> {
  const { row, balances } = drawRow(simulation);
  const date = drawRecentDate(simulation);
  return {
    name: 'createManualEntry',
    input: { date, rows: [row] },
    getErrors: model => ({ period_locked: isLocked(model, date) }),
    applyTo(model, { id }) {
      model.manualEntries[id] = { id, isReversed: false, ...postEntry(model, balances, date) };
      return {};
    },
  };
}

export function drawManualCorrection(simulation: Simulation): DrawnCommand<'correctManualEntry'> {
  const originalId = drawEntryId(simulation);
  if (!originalId) return undefined;
  const { row, balances } = drawRow(simulation);
  return {
    name: 'correctManualEntry',
    input: { id: originalId, reason: REASON, rows: [row] },
    getErrors: model => getCorrectionErrors(model, originalId),
    applyTo(model, { id }) {
      const { date } = reverseManualEntry(model, originalId);
      model.manualEntries[id] = { id, isReversed: false, ...postEntry(model, balances, date) };
      return {};
    },
  };
}

export function drawManualReversal(simulation: Simulation): DrawnCommand<'reverseManualEntry'> {
  const id = drawEntryId(simulation);
  if (!id) return undefined;
  return {
    name: 'reverseManualEntry',
    input: { id, reason: REASON },
    getErrors: model => getCorrectionErrors(model, id),
    applyTo(model) {
      reverseManualEntry(model, id);
      return {};
    },
  };
}

export function drawLock({ random, model: { today } }: Simulation): DrawnCommand<'lockPeriod'> {
  const lockDate = shiftDate(today, -random.drawElement([0, 1, 3, 15, 40]));
  return {
    name: 'lockPeriod',
    input: { lockDate },
    getErrors: model => ({ period_locked: isLocked(model, shiftDate(lockDate, 1)) }),
    applyTo(model) {
      model.lockDate = lockDate;
      return { lockDate };
    },
  };
}

export function drawReopening(simulation: Simulation): DrawnCommand<'reopenPeriod'> {
  const lockDate = shiftDate(simulation.model.today, -simulation.random.drawInteger(1, 120));
  return {
    name: 'reopenPeriod',
    input: { lockDate, reason: REASON },
    getErrors: model => ({ period_not_locked: !isLocked(model, shiftDate(lockDate, 1)) }),
    applyTo(model) {
      model.lockDate = lockDate;
      return { lockDate };
    },
  };
}
