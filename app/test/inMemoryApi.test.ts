import { beforeEach, expect, jest, test } from '@jest/globals';
import { createTestEnvironment } from './support/testEnvironment';

let api, company;

/** Net 270.00, VAT 21.85, total 291.85. */
async function sendInvoice(issueDate = null) {
  const lines = [{ itemId: company.item.id, quantity: '2' }];
  const { id } = await company.call('createInvoice', {
    contactId: company.customer.id,
    issueDate,
    lines,
  });
  return company.call('sendInvoice', { id });
}

function uploadFile(callName, file) {
  return api.upload(callName, {}, file, { companyId: company.id });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-07T09:00:00Z') });
  ({ api, company } = await createTestEnvironment());
});

test('a sent invoice counts on the dashboard and in the forecast', async () => {
  await sendInvoice('2027-02-01');

  expect(await company.call('getDashboard')).toMatchObject({
    revenue: '270.00',
    overdueTotal: '291.85',
  });
  expect((await company.call('getForecast')).months[0].expectedRevenue).toBe('90.00');
});

test('a full payment settles the invoice', async () => {
  const { id } = await sendInvoice();

  expect(await company.call('recordPayment', { id, amount: '291.85' })).toMatchObject({
    status: 'paid',
  });
});

test('a second reminder on the same day is rejected', async () => {
  const { id } = await sendInvoice('2027-02-01');
  await company.call('sendReminder', { id });

  await expect(company.call('sendReminder', { id })).rejects.toMatchObject({
    failure: { code: 'reminder_too_soon' },
  });
});

test('cancelling reverses the revenue', async () => {
  const { id } = await sendInvoice();
  await company.call('cancelInvoice', { id });

  expect(await company.call('getDashboard')).toMatchObject({ revenue: '0.00', hasFigures: true });
});

test("a Viewer's write is forbidden", async () => {
  company.records.membership.role = 'viewer';

  await expect(sendInvoice()).rejects.toMatchObject({ failure: { code: 'forbidden' } });
});

test('an import skips a row with a known e-mail address', async () => {
  const csv = `Name;E-Mail\nAebi AG;aebi@example.test\nKeller;${company.customer.email}`;
  const file = { name: 'contacts.csv', uri: `data:text/csv,${encodeURIComponent(csv)}` };

  expect(await uploadFile('importContacts', file)).toMatchObject({ imported: 1, skipped: 1 });
});

test('an uploaded document is found by its name', async () => {
  const { fileId } = await uploadFile('uploadFile', {
    name: 'Büro.pdf',
    mimeType: 'application/pdf',
  });
  await company.call('createDocument', { fileId });

  expect(await company.call('listDocuments', { q: 'buro' })).toMatchObject({ items: [{ fileId }] });
});

test('an invite is listed with the team', async () => {
  await company.call('inviteMember', { email: 'luca@muster.example', role: 'member' });

  expect(await company.call('listMembers')).toMatchObject({
    items: [{ status: 'active' }, { status: 'invited' }],
  });
});
