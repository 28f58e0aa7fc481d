import { addMonths, getMonthRange, toMonth, toZurichDate } from '@treuva/domain/dates';
import { createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import {
  expectText,
  expectToast,
  fillFields,
  getText,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

function getFirstOfMonth(monthOffset) {
  return getMonthRange(addMonths(toMonth(toZurichDate(new Date())), monthOffset)).from;
}

test('the revenue card opens the accounts that add up to it', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);
  await openApp(owner);

  await expectText(page, 'Not enough data');
  await tapButton(page, 'Revenue, CHF 270.00');
  await expectText(page, 'CHF 270.00');
  await tapButton(page, /3200 270.00/);
  await expectText(page, 'RE-00001');
});

test('three months of books give a forecast with its explanation', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createSentInvoice(owner, { issueDate: getFirstOfMonth(-3) });
  await openApp(owner);

  await expect(page.getByRole('radio', { name: /^Forecast .*Revenue CHF 90.00/ })).toHaveCount(3);
  await tapButton(page, 'Next month');
  await expectText(page, 'Open invoices due');
  await tapButton(page, 'How this is worked out');
  await expectText(page, 'The last three complete months');
  await expectText(page, 'CHF 90.00');
});

test('a company that starts mid-year is led from opening balances to its open invoices', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server, { vatRegistered: false }));

  await tapButton(page, 'Opening balances');
  await fillFields(page, { '1020 Bank': '12500' });
  await tapButton(page, 'Post');
  await expectToast(page, 'Posted');
  await page.reload();
  await tapButton(page, 'Carry over an open invoice');
  await expectText(page, 'Invoice number');
});

for (const isOffline of [false, true]) {
  test(`switching company ${isOffline ? 'offline' : 'online'} shows only that company`, async ({
    page,
    context,
    server,
    openApp,
  }) => {
    const owner = await createOwner(server);
    await createSentInvoice(owner, { issueDate: getFirstOfMonth(-3) });
    const emptyCompany = await owner.call('createCompany', { legalName: 'Neu GmbH' });
    await openApp({ ...owner, companyId: emptyCompany.id });
    await expectText(page, 'Create first invoice');

    await tapButton(page, /switch company/);
    await tapOption(page, 'Muster AG CHF 291.85 overdue VAT return');
    await expectText(page, '291.85');

    await context.setOffline(isOffline);
    await tapButton(page, /switch company/);
    await tapOption(page, /Neu GmbH/);
    await expectText(page, 'Create first invoice');
    await expect(getText(page, '291.85')).toHaveCount(0);
  });
}
