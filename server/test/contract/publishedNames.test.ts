// Outside clients depend on these names, so this file spells them out and imports no contract.
import { describe, expect, it, vi } from 'vitest';
import { generateEmail } from '../../../dev/accounts';
import { createCamtFile } from '../../../dev/camtFile';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { STATIONERY_RECEIPT } from '../../../dev/sampleDocuments';
import { startTestServer, TEST_DATE } from '../testServer';
import { createClient, createForm, expectFields } from './outsideClient';

const server = await startTestServer({ runsJobs: true });

const ADDRESS = { street: 'Bahnhofstrasse 1', zip: '8001', city: 'Zürich' };
const LINE = {
  description: 'Consulting',
  quantity: '2',
  unitPrice: '150.00',
  discountPct: '10',
  vatRate: '8.1',
};

async function signIn(email = generateEmail()) {
  const anonymous = createClient(server);
  expect(await anonymous.send('POST /auth/code', { email })).toEqual({ status: 204, body: '' });
  const [code] = /\b\d{6}\b/.exec(server.getMailsTo(email)[0].text);
  return anonymous.call('POST /auth/verify', { email, code });
}

const { send, call } = createClient(server, (await signIn()).token);
const [registerRecord] = (await call('GET /register/search?q=CHE-123.456.789')).items;
const company = await call('POST /companies', {
  ...registerRecord,
  address: ADDRESS,
  vatRegistered: true,
  vatNumber: 'CHE-123.456.789 MWST',
  fiscalYearStart: 1,
  iban: 'CH93 0076 2011 6238 5295 7',
  reminderFeeChf: '20.00',
});
const customer = await call('POST /contacts', {
  name: 'Keller AG',
  email: 'keller@example.test',
  address: ADDRESS,
});
const receipt = { fileName: 'receipt.pdf', bytes: await renderReceiptPdf(STATIONERY_RECEIPT) };

function createDraft(overrides = {}) {
  return call('POST /invoices', { contactId: customer.id, lines: [LINE], ...overrides });
}

async function createSentInvoice(overrides) {
  return call(`POST /invoices/${(await createDraft(overrides)).id}/send`);
}

describe('accounts', () => {
  it('reports its health', async () => {
    expect(await createClient(server).send('GET /health')).toMatchObject({ status: 200 });
  });

  it('refreshes a session', async () => {
    const { refreshToken, user } = await signIn();
    const tokens = await createClient(server).call('POST /auth/refresh', { refreshToken });
    expect(tokens).toEqual({ token: expect.any(String), refreshToken: expect.any(String) });
    expect(await createClient(server, tokens.token).call('GET /me')).toMatchObject({
      user,
      memberships: [],
    });
    expectFields(user, 'user');
  });

  it('reads and changes the company named in X-Company-Id', async () => {
    const headers = { 'X-Company-Id': company.id };
    const changed = await call('PATCH /company', { invoicePrefix: 'M-' }, headers);
    expect(changed).toMatchObject({ legalName: 'Muster AG', seat: 'Zürich', invoicePrefix: 'M-' });
    expectFields(await call('GET /company'), 'company');
  });

  it('invites, lists, changes and removes a member', async () => {
    const invite = await call('POST /team/invites', { email: generateEmail(), role: 'viewer' });
    expectFields(invite, 'membership');
    expect((await call('GET /team/members')).items).toContainEqual(invite);
    const path = `/team/members/${invite.id}`;
    expect(await call(`PATCH ${path}`, { role: 'admin' })).toMatchObject({ role: 'admin' });
    expect(await call(`DELETE ${path}`)).toMatchObject({ status: 'removed' });
  });
});

describe.each([
  [
    'contact',
    async () => ({ kind: 'person', firstName: 'Eva', lastName: 'Frei' }),
    { phone: '044' },
  ],
  [
    'item',
    async () => ({ name: 'Chair', unitPriceChf: '80.00', variants: [{ name: 'Oak' }] }),
    { unit: 'pc' },
  ],
  ['invoice', async () => ({ contactId: customer.id, lines: [LINE] }), { issueDate: TEST_DATE }],
  ['document', () => call('POST /files', createForm(receipt)), { tags: ['office'] }],
  ['folder', async () => ({ name: 'Leasing' }), { name: 'Loans' }],
])('/%ss', (recordType, buildBody, change) => {
  it('creates, lists, changes and deletes a record', async () => {
    const { id } = await call(`POST /${recordType}s`, await buildBody());
    const path = `/${recordType}s/${id}`;
    const record = await call(`GET ${path}`);
    expectFields(record, recordType);
    expect(await call(`GET /${recordType}s`)).toEqual({
      items: expect.arrayContaining([expect.objectContaining({ id })]),
      nextCursor: null,
    });
    expect(await call(`PATCH ${path}`, { ...record, ...change })).toMatchObject(change);
    await call(`DELETE ${path}`);
    expect(await send(`GET ${path}`)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

it('/expenses books an expense, which then cannot be changed or deleted', async () => {
  const body = { supplier: 'Kiosk', amounts: [{ gross: '10.80', vatRate: '8.1' }] };
  const { id } = await call('POST /expenses', body);
  expectFields(await call(`GET /expenses/${id}`), 'expense');
  expect(await call('GET /expenses')).toMatchObject({ items: [{ id }], nextCursor: null });
  expect(await send(`PATCH /expenses/${id}`, body)).toMatchObject({ status: 409 });
  expect(await send(`DELETE /expenses/${id}`)).toMatchObject({ status: 409 });
});

describe('conventions', () => {
  it('names the invalid fields of a request', async () => {
    const lines = [{ ...LINE, vatRate: '7' }];
    expect(await send('POST /invoices', { lines })).toMatchObject({
      status: 400,
      body: {
        code: 'invalid_input',
        message: expect.any(String),
        fields: { contactId: 'required', 'lines[0].vatRate': 'invalid_choice' },
      },
    });
  });

  it.each(["1'250.50", '1250,50', '1250.5', 1250.5])('reads the amount %j', async unitPriceChf => {
    const item = await call('POST /items', { name: 'Desk', unitPriceChf, vatRate: 8.1 });
    expect(item).toMatchObject({ unitPriceChf: '1250.50', vatRate: '8.1' });
  });

  it('answers a repeated Idempotency-Key with the first response or 409', async () => {
    const headers = { 'Idempotency-Key': 'key-1' };
    const folder = await call('POST /folders', { name: 'Once' }, headers);
    expect(await call('POST /folders', { name: 'Once' }, headers)).toEqual(folder);
    expect(await send('POST /folders', { name: 'Twice' }, headers)).toMatchObject({ status: 409 });
  });

  it('pages by 50 and by at most 200', async () => {
    const rows = Array(51).fill({ debitAccount: '6500', creditAccount: '1000', amount: '1.00' });
    await call('POST /journal', { date: '2026-03-01', note: 'Stamps', rows });
    const route = 'GET /journal?account=1000&from=2026-03-01&to=2026-03-01';
    const { items, nextCursor } = await call(route);
    expect(items).toHaveLength(50);
    expect(await call(`${route}&cursor=${nextCursor}`)).toMatchObject({
      items: [{}],
      nextCursor: null,
    });
    expect((await call(`${route}&limit=200`)).items).toHaveLength(51);
    expect(await send(`${route}&limit=201`)).toMatchObject({ status: 400 });
  });

  it('pages folders like any other list', async () => {
    for (const name of ['Page 1', 'Page 2']) await call('POST /folders', { name });
    const { items } = await call('GET /folders');
    const firstPage = await call('GET /folders?limit=1');
    expect(firstPage.items).toEqual(items.slice(0, 1));
    expect((await call(`GET /folders?cursor=${firstPage.nextCursor}`)).items).toEqual(
      items.slice(1),
    );
  });

  it('treats an empty query parameter as absent', async () => {
    expect(await call('GET /invoices?status=&contactId=&q=&limit=&cursor=')).toHaveProperty(
      'items',
    );
  });
});

describe('invoices', () => {
  it('completes a line from its item and variant', async () => {
    const variants = [{ name: 'Senior', sku: 'S', priceOverrideChf: '150.00' }];
    const item = await call('POST /items', {
      name: 'Advice',
      unitPriceChf: '90.00',
      discountPct: '10',
      variants,
    });
    expectFields(item.variants[0], 'variant');
    const lines = [{ itemId: item.id, variantId: item.variants[0].id, quantity: '2' }];
    const invoice = await createSentInvoice({ id: crypto.randomUUID(), lines });
    expect(invoice).toMatchObject({
      subtotal: '270.00',
      vatTotal: '21.85',
      total: '291.85',
      dueDate: '2027-02-06',
    });
    expectFields(invoice.lines[0], 'line');
    const query = `status=sent&contactId=${customer.id}&itemId=${item.id}&q=Keller`;
    expect((await call(`GET /invoices?${query}`)).items).toMatchObject([{ id: invoice.id }]);
  });

  it('rejects a stale version with 409', async () => {
    const { id, version } = await createDraft();
    await call(`PATCH /invoices/${id}`, { version, lines: [LINE, LINE] });
    expect(await send(`PATCH /invoices/${id}`, { version })).toMatchObject({ status: 409 });
    expect(await send(`POST /invoices/${id}/send`, { version })).toMatchObject({ status: 409 });
  });

  it('shares the PDF for a contact without e-mail', async () => {
    const { id } = await createDraft({
      contactId: (await call('POST /contacts', { name: 'Roth' })).id,
    });
    expect(await send(`POST /invoices/${id}/send`)).toMatchObject({
      status: 409,
      body: { code: 'contact_has_no_email' },
    });
    await call(`POST /invoices/${id}/send`, { delivery: 'share' });
    expect(await call(`GET /invoices/${id}/pdf`)).toMatch(/^%PDF-/);
  });

  it('records and reverses a payment', async () => {
    const path = `/invoices/${(await createSentInvoice()).id}/payments`;
    const paid = await call(`POST ${path}`, {
      amount: '300.00',
      date: TEST_DATE,
      note: 'Cash',
      acceptOverpayment: true,
    });
    expect(paid).toMatchObject({ status: 'paid', openAmount: '0.00' });
    expectFields(paid.payments[0], 'payment');
    const reopened = await call(`POST ${path}/${paid.payments[0].id}/reverse`, { reason: 'Typo' });
    expect(reopened).toMatchObject({ status: 'sent', openAmount: '291.85' });
  });

  it('reminds once in ten days, at first without a fee to waive', async () => {
    const { id } = await createSentInvoice({ issueDate: '2026-10-01' });
    const reminded = await call(`POST /invoices/${id}/reminders`);
    expect(reminded).toMatchObject({ status: 'overdue', reminderLevel: 1 });
    expectFields(reminded.reminders[0], 'reminder');
    expect(await send(`POST /invoices/${id}/reminders`)).toMatchObject({ status: 409 });
    expect(await send(`POST /invoices/${id}/waive-fees`)).toMatchObject({ status: 409 });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['duplicate', 'draft'],
    ['write-off', 'paid'],
  ])('/%s needs no body and returns a %s invoice', async (action, status) => {
    const { id } = await createSentInvoice();
    expect(await call(`POST /invoices/${id}/${action}`)).toMatchObject({ status });
  });

  it('matches a bank payment by its reference', async () => {
    const { id, total: amount, reference } = await createSentInvoice();
    const statement = createCamtFile([{ amount, reference }], { date: TEST_DATE });
    await call('POST /bank/statements', createForm(statement, { acceptOtherAccount: 'false' }));
    expect((await call('GET /bank/transactions')).items).toMatchObject([
      { amount, direction: 'credit', reference, invoiceId: id },
    ]);
  });
});

describe('books', async () => {
  const { id } = await createSentInvoice({ issueDate: '2025-05-05' });
  const period = 'from=2025-04-01&to=2025-06-30';

  it('lists the postings of an invoice', async () => {
    const { items } = await call(`GET /journal?invoiceId=${id}&account=3200`);
    expect(items).toMatchObject([
      { sourceType: 'invoice', sourceId: id, debitAccount: '1100', amount: '270.00' },
    ]);
    expectFields(items[0], 'journalRow');
  });

  it('reports balances as debit minus credit', async () => {
    expect((await call(`GET /reports/balances?${period}`)).items).toMatchObject([
      { account: '1100', balance: '291.85' },
      { account: '2200', balance: '-21.85' },
      { account: '3200', balance: '-270.00' },
    ]);
  });

  it('reports the dashboard, the forecast and the VAT return', async () => {
    expectFields(await call('GET /dashboard'), 'dashboard');
    expectFields(await call('GET /forecast'), 'forecast');
    expect(await call('GET /dashboard?year=2025')).toMatchObject({ revenue: '270.00' });
    expect(await call(`GET /reports/vat?${period}`)).toMatchObject({ figures: { 200: '270.00' } });
  });

  it.each([
    ['journal?format=csv', /1100,3200,270\.00/],
    ['journal?format=xlsx', /^PK/],
    ['journal?format=hledger', /^ +3200 .* -270\.00 CHF$/m],
    [`vat?${period}`, /eCH-0217/],
  ])('exports %s', async (path, pattern) => {
    expect(await call(`GET /exports/${path}`)).toMatch(pattern);
  });
});

it('reads, finds and rereads a document', async () => {
  const { fileId } = await call('POST /files', createForm(receipt));
  const { id } = await call('POST /documents', { fileId, tags: ['paper'] });
  await vi.waitUntil(
    async () => (await call(`GET /documents/${id}`)).ocrStatus !== 'pending',
    100_000,
  );
  expect(await call(`GET /documents/${id}`)).toMatchObject({
    ocrStatus: 'done',
    ocrText: expect.stringContaining('Druckerpapier'),
    suggestion: {
      supplier: 'Papeterie Müller AG',
      date: '2026-01-05',
      total: '29.90',
      currency: 'CHF',
    },
  });
  const { text, highlights } = (await call('GET /documents?q=Druckerpapier')).items[0].snippet;
  expect(text.slice(highlights[0].start, highlights[0].end)).toBe('Druckerpapier');
  expect(await call(`POST /documents/${id}/ocr`)).toMatchObject({ id, ocrStatus: 'pending' });
});

it('previews and imports contacts', async () => {
  const rows = [
    'name,email',
    'Ammann,ammann@example.test',
    'Brun,brun@example.test',
    `Keller,${customer.email}`,
  ];
  const file = { fileName: 'contacts.csv', bytes: rows.join('\n') };
  const preview = await call('POST /contacts/import/preview', createForm(file));
  expect(preview).toMatchObject({ columns: [{}, {}], mapping: ['name', 'email'] });
  expect(preview.rows.map(row => row.duplicate)).toEqual([false, false, true]);
  const form = createForm(file, { mapping: JSON.stringify(preview.mapping), onDuplicate: 'skip' });
  expect(await call('POST /contacts/import', form)).toMatchObject({
    imported: 2,
    skipped: 1,
    failed: 0,
    problems: [{ row: 4 }],
  });
});
