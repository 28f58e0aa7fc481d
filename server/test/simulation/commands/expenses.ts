import { formatCentimes } from '../model/centimes';
import { payExpense, reverseExpense, undoExpensePayment } from '../model/expenses';
import { sumGrossAmounts } from '../model/invoiceAmounts';
import { getUnlockedDateOrToday, isLocked, postEntry } from '../model/ledger';
import type { Expense } from '../model/model';
import { REASON, type DrawnCommand, type Simulation } from './command';
import { drawBoolean, drawGrossAmounts, drawRecentDate, drawRecord } from './draws';

const CREDIT_ACCOUNTS = { bank: '1020', cash: '1000', private: '2260', unpaid: '2000' };
const CATEGORIES = [
  { account: '4000', vatAccount: '1170' },
  { account: '6500', vatAccount: '1171' },
  { account: '1520', vatAccount: '1171' },
];

function drawExpenseId(simulation: Simulation, ...statuses: Expense['status'][]) {
  const { expenses } = simulation.model;
  return drawRecord(simulation, expenses, ({ status }) => statuses.includes(status))?.id;
}

export function drawExpense(simulation: Simulation): DrawnCommand<'createExpense'> {
  const { random } = simulation;
  const { account, vatAccount } = random.drawElement(CATEGORIES);
  const { total, vat, grossByRate } = sumGrossAmounts(drawGrossAmounts(simulation));
  const paymentMethod = random.drawElement([
    'bank',
    'cash',
    'private',
    'unpaid',
    'unpaid',
  ] as const);
  const creditAccount = CREDIT_ACCOUNTS[paymentMethod];
  const date = drawRecentDate(simulation);
  const acceptLatePosting = drawBoolean(simulation, 50);
  return {
    name: 'createExpense',
    input: {
      supplier: 'Papeterie Müller AG',
      amounts: grossByRate.map(row => ({ ...row, gross: formatCentimes(row.gross) })),
      account,
      paymentMethod,
      date,
      acceptLatePosting,
      acceptDuplicate: true,
    },
    getErrors: model => ({
      period_locked: isLocked(model, acceptLatePosting ? model.today : date),
    }),
    applyTo(model, { id }) {
      const balances = { [account]: total - vat, [vatAccount]: vat, [creditAccount]: -total };
      const entry = postEntry(model, balances, getUnlockedDateOrToday(model, date));
      const status = paymentMethod === 'unpaid' ? 'unpaid' : 'paid';
      model.expenses[id] = { id, status, total, creditAccount, entries: [entry], payment: null };
      return { status, total: formatCentimes(total), inputVat: formatCentimes(vat) };
    },
  };
}

export function drawExpensePayment(simulation: Simulation): DrawnCommand<'payExpense'> {
  const id = drawExpenseId(simulation, 'unpaid');
  if (!id) return undefined;
  const paymentMethod = simulation.random.drawElement(['bank', 'cash', 'private'] as const);
  const date = drawRecentDate(simulation);
  return {
    name: 'payExpense',
    input: { id, date, paymentMethod },
    getErrors: model => ({
      expense_not_unpaid: model.expenses[id].status !== 'unpaid',
      period_locked: isLocked(model, date),
    }),
    applyTo(model) {
      payExpense(model, model.expenses[id], CREDIT_ACCOUNTS[paymentMethod], date);
      return { status: 'paid', paidDate: date };
    },
  };
}

export function drawExpensePaymentUndo(simulation: Simulation): DrawnCommand<'undoExpensePayment'> {
  const id = drawExpenseId(simulation, 'paid');
  if (!id) return undefined;
  return {
    name: 'undoExpensePayment',
    input: { id, reason: REASON },
    getErrors: model => ({
      expense_not_paid: model.expenses[id].status !== 'paid',
      period_locked: isLocked(model),
    }),
    applyTo(model) {
      undoExpensePayment(model, model.expenses[id]);
      return { status: 'unpaid', paidDate: null };
    },
  };
}

export function drawExpenseReversal(simulation: Simulation): DrawnCommand<'reverseExpense'> {
  const id = drawExpenseId(simulation, 'paid', 'unpaid');
  if (!id) return undefined;
  return {
    name: 'reverseExpense',
    input: { id, reason: REASON },
    getErrors: model => ({
      expense_not_booked: model.expenses[id].status === 'reversed',
      period_locked: isLocked(model),
    }),
    applyTo(model) {
      reverseExpense(model, model.expenses[id]);
      return { status: 'reversed' };
    },
  };
}
