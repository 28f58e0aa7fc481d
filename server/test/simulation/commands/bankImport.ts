import { createCamtFile, type CamtEntry } from '../../../../dev/camtFile';
import { formatCentimes } from '../model/centimes';
import { shiftDate } from '../model/dates';
import { getOpenAmount, isOpen } from '../model/invoices';
import { getFirstUnlockedDate } from '../model/ledger';
import type { BankLine, BankTransfer, Model } from '../model/model';
import { addPayment, listUnmatchedPayments } from '../model/payments';
import type { BankEntry, DrawnCommand, Simulation } from './command';
import { drawAmount, drawBoolean, drawPaymentAmount, drawRecord } from './draws';

/** A shorter file could omit an entry that resembles a new one, which flags a possible duplicate. */
const MIN_STATEMENT_DAYS = 9;

/** Some credits repeat a payment that was already typed in. */
function drawCredit(simulation: Simulation): Omit<BankTransfer, 'text'> {
  const invoice = drawRecord(simulation, simulation.model.invoices, isOpen);
  if (!invoice?.reference) return { amount: drawAmount(simulation) };
  const typedAmounts = listUnmatchedPayments(simulation.model, invoice.id).map(
    ({ amount }) => amount,
  );
  const amounts = [drawPaymentAmount(simulation, invoice), ...typedAmounts];
  return { amount: simulation.random.drawElement(amounts), invoiceId: invoice.id };
}

function drawDebit(simulation: Simulation): Omit<BankTransfer, 'text'> {
  const bill = drawRecord(
    simulation,
    simulation.model.expenses,
    ({ status }) => status === 'unpaid',
  );
  return { amount: -(bill?.total ?? drawAmount(simulation)), expenseId: bill?.id };
}

function drawBankEntry(simulation: Simulation): BankEntry {
  const { random, model, bankEntries } = simulation;
  const transfers = drawBoolean(simulation, 30)
    ? [drawDebit(simulation)]
    : Array.from({ length: random.drawElement([1, 1, 2]) }, () => drawCredit(simulation));
  return {
    date: shiftDate(model.today, -random.drawInteger(0, 3)),
    transfers: transfers.map((transfer, index) => ({
      ...transfer,
      text: `T${bankEntries.length}-${index}`,
    })),
  };
}

function toCamtEntry(model: Model, { date, transfers }: BankEntry): CamtEntry {
  return {
    date,
    bankReference: transfers[0].text,
    direction: transfers[0].amount < 0 ? 'debit' : 'credit',
    payments: transfers.map(({ text, amount, invoiceId }) => ({
      text,
      amount: formatCentimes(Math.abs(amount)),
      reference: invoiceId && model.invoices[invoiceId].reference,
    })),
  };
}

function importLine(model: Model, transfer: BankTransfer, date: string): BankLine {
  const { text, amount, invoiceId } = transfer;
  const postingDate = getFirstUnlockedDate(model, date);
  const line: BankLine = { ...transfer, postingDate, resolution: null };
  model.bankLines[text] = line;
  const needsReview =
    !invoiceId ||
    postingDate > model.today ||
    amount > getOpenAmount(model.invoices[invoiceId]) ||
    listUnmatchedPayments(model, invoiceId).some(payment => payment.amount === amount);
  if (needsReview) return line;
  addPayment(model, { id: text, invoiceId, origin: 'imported', amount }, postingDate);
  line.resolution = { type: 'payment', sourceId: text };
  return line;
}

/** The file has up to three new entries, and overlaps or repeats the previous files. */
export function drawBankImport(simulation: Simulation): DrawnCommand<'importBankStatement'> {
  const { random, bankEntries } = simulation;
  const { today } = simulation.model;
  const newEntryCount = random.drawInteger(0, 3);
  for (let index = 0; index < newEntryCount; index++) bankEntries.push(drawBankEntry(simulation));
  const firstDate = shiftDate(today, -random.drawInteger(MIN_STATEMENT_DAYS, 30));
  const entries = bankEntries.filter(({ date }) => date >= firstDate);
  const camtEntries = entries.map(entry => toCamtEntry(simulation.model, entry));
  return {
    name: 'importBankStatement',
    input: {},
    file: createCamtFile(camtEntries, {
      date: today,
      messageType: random.drawElement(['camt.053', 'camt.054'] as const),
      version: random.drawElement(['04', '08'] as const),
    }),
    getErrors: () => ({}),
    applyTo(model) {
      const newLines = entries.flatMap(({ date, transfers }) =>
        transfers
          .filter(({ text }) => !model.bankLines[text])
          .map(transfer => importLine(model, transfer, date)),
      );
      return {
        imported: newLines.length,
        matched: newLines.filter(line => line.resolution).length,
        duplicates: entries.flatMap(entry => entry.transfers).length - newLines.length,
      };
    },
  };
}
