import { expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();

it('lists and sums the rows of a sent invoice', async () => {
  const owner = await createOwner(server);
  const { id: invoiceId } = await createSentInvoice(owner);
  expect((await owner.call('listJournal', { invoiceId, account: '3200' })).items).toMatchObject([
    { debitAccount: '1100', creditAccount: '3200', amount: '270.00', invoiceNumber: 'RE-00001' },
  ]);
  expect((await owner.call('getBalances', {})).items).toMatchObject([
    { account: '1100', balance: '291.85', credit: '0.00' },
    { account: '2200', balance: '-21.85' },
    { account: '3200', balance: '-270.00' },
  ]);
});
