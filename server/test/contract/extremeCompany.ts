import { createOwner } from '../../../dev/accounts';
import { createCustomer, createSentInvoice } from '../../../dev/sampleRecords';
import { importEntries } from '../bank';
import { parseRow, postManualEntry } from '../books';
import { createExpense } from '../expenses';
import { TEST_DATE } from '../testServer';

const MAX_AMOUNT = '9999999999.99';
const TEXT = '\u0301<\u0001\uFFFF&😀山مر\\';

async function postExtremeRecords(owner, contactId, date) {
  const line = { description: TEXT, unit: TEXT, unitPrice: '925000000', vatRate: '8.1' };
  await createSentInvoice(owner, { contactId, issueDate: date, lines: [line] });
  await createExpense(owner, {
    date,
    supplier: TEXT,
    amounts: [{ gross: MAX_AMOUNT, vatRate: '8.1' }],
    paymentMethod: 'unpaid',
  });
  const rows = Array(100).fill(parseRow(`1020/3200 ${MAX_AMOUNT} 8.1`));
  await owner.call('createManualEntry', { date, note: TEXT, rows });
  await importEntries(owner, [{ date, amount: MAX_AMOUNT }]);
}

/** Returns the Owner of a company with the largest amounts, oldest dates and oddest valid text. */
export async function createExtremeCompany(server) {
  const address = { street: TEXT, zip: TEXT, city: TEXT };
  const owner = await createOwner(server, { legalName: TEXT, address, reminderFeeChf: '20.00' });
  await owner.call('updateProfile', { displayName: TEXT });
  await owner.call('renameAccount', { number: '3200', name: TEXT });
  const customer = await createCustomer(owner, { name: TEXT, address });
  await postManualEntry(owner, '1900-01-01', `1020/3200 ${MAX_AMOUNT}`);
  await postExtremeRecords(owner, customer.id, '2026-11-30');
  await postExtremeRecords(owner, customer.id, TEST_DATE);
  return owner;
}
