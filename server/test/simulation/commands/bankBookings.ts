import { payExpense } from '../model/expenses';
import { getBankPaymentErrors, isOpen } from '../model/invoices';
import { getFirstUnlockedDate, postEntry } from '../model/ledger';
import type { BankLine, Model } from '../model/model';
import { addPayment, listUnmatchedPayments } from '../model/payments';
import { drawBankLine } from './bankLines';
import type { DrawnCommand, Simulation } from './command';
import { drawRecord } from './draws';

function getPostingDate(model: Model, text: string): string {
  return getFirstUnlockedDate(model, model.bankLines[text].postingDate);
}

function getBookingErrors(model: Model, text: string) {
  return {
    bank_line_resolved: model.bankLines[text].resolution !== null,
    bank_line_in_future: getPostingDate(model, text) > model.today,
  };
}

function resolveLine(model: Model, text: string, resolution: BankLine['resolution']) {
  model.bankLines[text].resolution = resolution;
  return { status: 'booked' };
}

export async function drawLineAssignment(
  simulation: Simulation,
): Promise<DrawnCommand<'assignBankLine'>> {
  const invoiceId = drawRecord(simulation, simulation.model.invoices, isOpen)?.id;
  const line = await drawBankLine(
    simulation,
    ({ resolution, amount }) => !resolution && amount > 0,
  );
  if (!line || !invoiceId) return undefined;
  const { id, text, amount } = line;
  return {
    name: 'assignBankLine',
    input: { id, invoiceId, acceptOverpayment: true },
    getErrors: model => ({
      ...getBookingErrors(model, text),
      ...getBankPaymentErrors(model.invoices[invoiceId]),
      bank_line_mismatch: amount < 0,
    }),
    applyTo(model) {
      const date = getPostingDate(model, text);
      addPayment(model, { id: text, invoiceId, origin: 'imported', amount }, date);
      return resolveLine(model, text, { type: 'payment', sourceId: text });
    },
  };
}

function listMatchingPaymentIds(model: Model, { invoiceId, amount }: BankLine): string[] {
  const payments = listUnmatchedPayments(model, invoiceId);
  return payments.filter(payment => payment.amount === amount).map(payment => payment.id);
}

export async function drawLineMatch(
  simulation: Simulation,
): Promise<DrawnCommand<'matchBankLine'>> {
  const findPaymentId = (line: BankLine) => listMatchingPaymentIds(simulation.model, line).at(0);
  const isEligible = (line: BankLine) => !line.resolution && findPaymentId(line) !== undefined;
  const line = await drawBankLine(simulation, isEligible);
  const sourceId = line && findPaymentId(line);
  if (!line || !sourceId) return undefined;
  const { items: rows } = await simulation.client.call('listJournal', { sourceId });
  return {
    name: 'matchBankLine',
    input: { id: line.id, entryId: rows[0].entryId },
    getErrors: model => ({
      bank_line_resolved: model.bankLines[line.text].resolution !== null,
      bank_line_mismatch: !listMatchingPaymentIds(model, line).includes(sourceId),
    }),
    applyTo: model => resolveLine(model, line.text, { type: 'match', sourceId }),
  };
}

export async function drawLineExpensePayment(
  simulation: Simulation,
): Promise<DrawnCommand<'payExpenseWithBankLine'>> {
  const { expenses } = simulation.model;
  const line = await drawBankLine(
    simulation,
    ({ resolution, expenseId }) =>
      !resolution && expenseId !== undefined && expenses[expenseId].status === 'unpaid',
  );
  if (!line?.expenseId) return undefined;
  const { id, text, expenseId } = line;
  return {
    name: 'payExpenseWithBankLine',
    input: { id, expenseId },
    getErrors: model => ({
      ...getBookingErrors(model, text),
      expense_not_unpaid: model.expenses[expenseId].status !== 'unpaid',
    }),
    applyTo(model) {
      payExpense(model, model.expenses[expenseId], '1020', getPostingDate(model, text));
      return resolveLine(model, text, { type: 'expensePayment', sourceId: expenseId });
    },
  };
}

export async function drawLinePosting(
  simulation: Simulation,
): Promise<DrawnCommand<'bookBankLineToAccount'>> {
  const line = await drawBankLine(simulation, ({ resolution }) => !resolution);
  if (!line) return undefined;
  const { id, text, amount } = line;
  return {
    name: 'bookBankLineToAccount',
    input: { id, account: '6500' },
    getErrors: model => getBookingErrors(model, text),
    applyTo(model) {
      const entry = postEntry(model, { 1020: amount, 6500: -amount }, getPostingDate(model, text));
      return resolveLine(model, text, { type: 'account', entry });
    },
  };
}
