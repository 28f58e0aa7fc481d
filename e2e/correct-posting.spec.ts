import { addMember, createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import {
  expectText,
  expectToast,
  fillFields,
  getButton,
  openTab,
  selectOption,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openJournal(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Books');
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
