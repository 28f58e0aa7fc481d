import { addMember, createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { postManualEntry, readBalances, uploadReceipt } from '../server/test/books';
import {
  expectText,
  expectToast,
  fillFields,
  getButton,
  openFromMore,
  selectOption,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openJournal(page) {
  await openFromMore(page, 'Books');
  await tapButton(page, 'Journal');
}

test('an Operator corrects a posting and a Member sees both entries', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);

  await openApp(await addMember(server, owner.companyId, 'operator'));
  await openJournal(page);
  await tapButton(page, /Invoice RE-00001/);
  await tapButton(page, 'Correct entry');
  await selectOption(page, 'New account', '3400 Sales of services');
  await fillFields(page, { Reason: 'Consulting is a service' });
  await tapButton(page, 'Post correction');
  await expectToast(page, 'Entry corrected');

  await openApp(await addMember(server, owner.companyId, 'member'));
  await openJournal(page);
  await expect(getButton(page, /Partly reversed Invoice RE-00001.*Credit 3200/)).toBeVisible();
  await expect(getButton(page, /Reversal.*Consulting is a service Debit 3200/)).toBeVisible();
  await tapButton(page, /Correction.*Credit 3400/);
  await expectText(page, 'Original entry');
  await expect(getButton(page, 'Correct entry')).toHaveCount(0);
});

test('wages are posted again from an earlier entry', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await postManualEntry(owner, '2026-03-25', '5000/1020 5616', '5000/2270 384');

  await openApp(owner);
  await openJournal(page);
  await tapButton(page, /Manual entry/);
  await tapButton(page, 'Enter a similar entry');
  await tapButton(page, 'Post');

  await expectToast(page, 'Posted');
  expect(await readBalances(owner, { from: '2026-04-01' })).toEqual({
    1020: '-5616.00',
    2270: '-384.00',
    5000: '6000.00',
  });
});

test('a manual entry gets a voucher and is replaced without its first row', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await uploadReceipt(owner);
  await postManualEntry(owner, '2026-03-02', '6000/1020 1800', '6500/1000 108.10 8.1');

  await openApp(owner);
  await openJournal(page);
  await tapButton(page, /Manual entry/);
  await tapButton(page, 'Attach voucher');
  await tapButton(page, /^receipt\.png/);
  await expect(getButton(page, 'receipt.png')).toBeVisible();

  await tapButton(page, 'Correct entry');
  await tapButton(page, 'Remove row 1');
  await fillFields(page, { Reason: 'Rent was posted twice', Amount: '216.20' });
  await expectText(page, 'CHF 200.00 net');
  await tapButton(page, 'Post');

  await expectText(page, 'Corrections');
  expect(await readBalances(owner)).toEqual({ 1000: '-216.20', 1171: '16.20', 6500: '200.00' });
});
