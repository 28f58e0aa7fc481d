import { toZurichDate } from '@treuva/domain/dates';
import { getPreviousVatPeriod, getVatPeriod } from '@treuva/domain/vat/periods';
import { addMember, createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { sendInvoiceWithRates } from '../dev/sampleVatInvoice';
import {
  expectText,
  fillFields,
  getButton,
  tapButton,
  tapFilter,
  tapOption,
} from './support/actions';
import { createStatement, openBank } from './support/bank';
import { expect, test } from './support/fixtures';

test('the Operator reviews a statement until bank and books agree', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);
  await owner.call('createExpense', {
    supplier: 'Papeterie Müller AG',
    account: '6600',
    amounts: [{ gross: '54.05', vatRate: '8.1' }],
    paymentMethod: 'cash',
  });
  const statement = createStatement([
    { amount: '291.85', counterparty: 'KELLER BAU' },
    { amount: '108.10', direction: 'debit', counterparty: 'Papeterie Müller' },
    { amount: '5.00', direction: 'debit', text: 'Account fee' },
  ]);
  await owner.upload('importBankStatement', statement);
  await openApp(await addMember(server, owner.companyId, 'operator'));
  await openBank(page);

  await tapButton(page, /KELLER BAU/);
  await tapButton(page, 'Record as payment');

  await tapButton(page, /Papeterie Müller/);
  await tapButton(page, 'Book as a new expense');
  await expect(getButton(page, 'Category: Advertising')).toBeVisible();
  await expect(getButton(page, 'VAT rate: 8.1%')).toBeVisible();
  await tapButton(page, 'Book CHF 108.10');

  await tapButton(page, /Account fee/);
  await tapButton(page, 'Book to an account');
  await tapButton(page, /^Account: /);
  await page.getByPlaceholder('Search').fill('6940');
  await tapOption(page, /^6940/);
  await tapButton(page, 'Book CHF 5.00');

  await expectText(page, 'Nothing to review');
  await expectText(page, 'Bank and books agree');
});

test('a debit that equals the open VAT is booked as its payment unless it is already recorded', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const quarter = getPreviousVatPeriod(getVatPeriod('quarter', toZurichDate(new Date())));
  await sendInvoiceWithRates(owner, quarter.to, ['1000', '8.1']);
  await owner.call('fileVatReturn', quarter);
  await owner.call('createManualEntry', {
    rows: [{ debitAccount: '2201', creditAccount: '1020', amount: '40.50' }],
  });
  await owner.upload(
    'importBankStatement',
    createStatement([
      { amount: '40.50', direction: 'debit', text: 'First instalment' },
      { amount: '40.50', direction: 'debit', text: 'Second instalment' },
    ]),
  );
  await openApp(owner);
  await openBank(page);

  await tapButton(page, /First instalment/);
  await expect(getButton(page, 'Match to this posting')).toBeVisible();
  await expect(getButton(page, 'Book as VAT payment')).toBeHidden();
  await tapButton(page, 'Match to this posting');

  await tapButton(page, /Second instalment/);
  await tapButton(page, 'Book as VAT payment');

  await expectText(page, 'Nothing to review');
  const { items } = await owner.call('getBalances');
  expect(items.find(({ account }) => account === '2201').balance).toBe('0.00');
});

test('a payment moves to another invoice through review', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { reference } = await createSentInvoice(owner);
  const otherInvoice = await createSentInvoice(owner);
  await owner.upload('importBankStatement', createStatement([{ amount: '291.85', reference }]));
  await openApp(owner);
  await openBank(page);
  await tapFilter(page, 'Booked');
  await tapButton(page, /291\.85/);

  await tapButton(page, 'Return to review');
  await fillFields(page, { Reason: 'Paid with an old slip' });
  await tapButton(page, 'Reverse posting');
  await tapButton(page, 'Assign to an invoice');
  await tapButton(page, new RegExp(otherInvoice.number));

  await expectText(page, 'Bank and books agree');
  await tapButton(page, /291\.85/);
  await tapButton(page, 'Show invoice');
  await expectText(page, otherInvoice.number);
  await expectText(page, 'This invoice is settled and locked.');
});
