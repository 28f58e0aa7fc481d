import { expect, it } from 'vitest';
import { createOwner, createUserClient } from '../../../dev/accounts';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();

it('makes the creator of a company its Owner', async () => {
  const client = await createUserClient(server);
  const { id } = await client.call('createCompany', { legalName: 'Roth Gartenbau' });
  expect((await client.call('getProfile')).memberships).toMatchObject([
    { companyId: id, role: 'owner' },
  ]);
});

it.each([
  [{ iban: 'CH44 3199 9123 0008 8901 2' }, { iban: 'unexpected_qr_iban' }],
  [{ qrIban: 'CH93 0076 2011 6238 5295 7' }, { qrIban: 'expected_qr_iban' }],
  [{ iban: 'CH93 0076 2011 6238 5295 8' }, { iban: 'invalid_iban' }],
])('rejects the bank details %o', async (input, fields) => {
  const owner = await createOwner(server);
  await expect(owner.call('updateCompany', input)).rejects.toMatchObject({ fields });
});

it('keeps the address parts that a change leaves out', async () => {
  const owner = await createOwner(server);
  const { address } = await owner.call('updateCompany', { address: { zip: '8002' } });
  expect(address).toEqual({ ...owner.company.address, zip: '8002' });
});

it('continues a former number series', async () => {
  const owner = await createOwner(server);
  await owner.call('updateCompany', { invoicePrefix: '2027/', nextInvoiceNo: 118 });
  expect((await createSentInvoice(owner)).number).toBe('2027/00118');
});

it('rejects a next number that was already used', async () => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);
  await expect(owner.call('updateCompany', { nextInvoiceNo: 1 })).rejects.toMatchObject({
    status: 409,
  });
});

it('adds VAT to drafts but not to sent invoices after registering', async () => {
  const owner = await createOwner(server, { vatRegistered: false });
  await createSentInvoice(owner);
  await createDraft(owner);
  await owner.call('updateCompany', { vatRegistered: true });
  expect((await owner.call('listInvoices')).items).toMatchObject([
    { status: 'draft', total: '291.85' },
    { status: 'sent', total: '270.00' },
  ]);
});

it('rejects a PDF as logo', async () => {
  const owner = await createOwner(server);
  const { fileId } = await owner.upload('uploadFile', {
    fileName: 'logo.pdf',
    bytes: await renderReceiptPdf(['Logo']),
  });
  await expect(owner.call('updateCompany', { logoFileId: fileId })).rejects.toMatchObject({
    code: 'logo_not_an_image',
  });
});
