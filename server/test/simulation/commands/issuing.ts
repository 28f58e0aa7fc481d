import { formatCentimes, VAT_RATES } from '../model/centimes';
import { shiftDate } from '../model/dates';
import { sumGrossAmounts, sumLines, toSaleBalances, type Line } from '../model/invoiceAmounts';
import { createInvoice, describeInvoice } from '../model/invoices';
import { getFirstUnlockedDate, isLocked, postEntry } from '../model/ledger';
import type { Command, DrawnCommand, Simulation } from './command';
import { drawAmount, drawBoolean, drawGrossAmounts, drawRecentDate, drawRecord } from './draws';

function drawLine(simulation: Simulation): Line {
  const { random } = simulation;
  return {
    quantityHundredths: drawBoolean(simulation, 5) ? -100 : random.drawInteger(1, 1_200),
    unitPrice: drawAmount(simulation),
    discountPercent: random.drawElement([0, 0, 0, 0, 3, 10, 33, 100]),
    vatRate: random.drawElement(VAT_RATES),
  };
}

function toLineInput({ quantityHundredths, unitPrice, discountPercent, vatRate }: Line) {
  return {
    description: 'Consulting',
    quantity: String(quantityHundredths / 100),
    unitPrice: formatCentimes(unitPrice),
    discountPct: String(discountPercent),
    vatRate,
  };
}

export function drawDraft(simulation: Simulation): DrawnCommand<'createInvoice'> {
  const { random } = simulation;
  const customerId = random.drawElement(Object.keys(simulation.model.customers));
  const lines = Array.from({ length: random.drawInteger(1, 4) }, () => drawLine(simulation));
  const issueDate = drawBoolean(simulation, 20) ? drawRecentDate(simulation) : null;
  return {
    name: 'createInvoice',
    input: { contactId: customerId, issueDate, lines: lines.map(toLineInput) },
    getErrors: () => ({}),
    applyTo(model, { id }) {
      model.invoices[id] = createInvoice({ id, customerId, issueDate, ...sumLines(lines) });
      return describeInvoice(model.invoices[id], model.today);
    },
  };
}

export function drawSend(simulation: Simulation): DrawnCommand<'sendInvoice'> {
  const { invoices, today } = simulation.model;
  const draft = drawRecord(
    simulation,
    invoices,
    ({ state, total, issueDate }) =>
      state === 'draft' && total >= 0 && !isLocked(simulation.model, issueDate ?? today),
  );
  return draft && createSendCommand(draft.id, draft.issueDate ?? today);
}

export function createSendCommand(id: string, issueDate: string): Command<'sendInvoice'> {
  return {
    name: 'sendInvoice',
    input: { id },
    getErrors: model => ({
      invoice_locked: model.invoices[id].state !== 'draft',
      negative_total: model.invoices[id].total < 0,
      period_locked: isLocked(model, issueDate),
    }),
    applyTo(model, { reference }) {
      const invoice = model.invoices[id];
      model.issuedCount += 1;
      invoice.state = 'issued';
      invoice.number = `SIM-${String(model.issuedCount).padStart(5, '0')}`;
      invoice.reference = reference;
      invoice.dueDate = shiftDate(issueDate, model.customers[invoice.customerId].paymentTermDays);
      postEntry(model, toSaleBalances(invoice), issueDate);
      return { ...describeInvoice(invoice, model.today), issueDate, dueDate: invoice.dueDate };
    },
  };
}

export function drawCarryOver(simulation: Simulation): DrawnCommand<'carryOverInvoice'> {
  const { random } = simulation;
  const customerId = random.drawElement(Object.keys(simulation.model.customers));
  const amounts = sumGrossAmounts(drawGrossAmounts(simulation));
  const openAmount = random.drawElement([amounts.total, random.drawInteger(1, amounts.total)]);
  const issueDate = drawRecentDate(simulation);
  const number = `OLD-${random.drawInteger(1, 999_999_999)}`;
  const header = { number, issueDate, dueDate: shiftDate(issueDate, 30) };
  return {
    name: 'carryOverInvoice',
    input: {
      ...header,
      contactId: customerId,
      grossByRate: amounts.grossByRate.map(row => ({ ...row, gross: formatCentimes(row.gross) })),
      openAmount: formatCentimes(openAmount),
    },
    getErrors: () => ({}),
    applyTo(model, { id }) {
      model.invoices[id] = createInvoice({
        ...header,
        ...amounts,
        id,
        customerId,
        state: 'issued',
        paidAmount: amounts.total - openAmount,
        carriedOverAmount: openAmount,
      });
      const date = getFirstUnlockedDate(model, issueDate);
      postEntry(model, { 1100: openAmount, 9100: -openAmount }, date);
      return describeInvoice(model.invoices[id], model.today);
    },
  };
}
