import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import http from 'node:http';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { afterEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { postManualEntry, uploadReceipt } from '../../test/books';
import { startTestServer } from '../../test/testServer';
import { createDiskFileStore } from '../files/fileStore';
import { getFileKey } from '../files/storedFiles';
import { createPathAllocator } from './archivePaths';
import { MAX_CONCURRENT_EXPORTS } from './exportCompany';

const server = await startTestServer();
const fileStore = createDiskFileStore(server.filesDirectory);

/** More than the socket buffers hold, so an export stalls until its body is read. */
const LARGE_FILE_BYTES = randomBytes(32 * 1024 * 1024);

const readText = bytes => new TextDecoder().decode(bytes);
const parseCsv = bytes => Papa.parse(readText(bytes), { header: true, skipEmptyLines: true }).data;
const downloadArchive = async client => unzipSync(await client.download('exportCompany'));
const listPaths = (archive, prefix) => Object.keys(archive).filter(path => path.startsWith(prefix));

async function createLargeCompany() {
  const client = await createOwner(server);
  const { fileId } = await uploadReceipt(client);
  await fileStore.write(getFileKey({ companyId: client.companyId, id: fileId }), LARGE_FILE_BYTES);
  return client;
}

/** Returns the unread response. Unlike fetch(), destroying it opens no replacement connection. */
async function startStalledExport({ token }) {
  const options = { agent: false, headers: { Authorization: `Bearer ${token}` } };
  const [response] = await once(http.get(`${server.url}/exports/company`, options), 'response');
  return response;
}

async function countOpenTransactions() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and xact_start is not null and pid <> pg_backend_pid()
  `.execute(server.db);
  return rows.length;
}

function waitUntilReleased() {
  return expect.poll(countOpenTransactions, { timeout: 20_000 }).toBe(0);
}

afterEach(waitUntilReleased);

describe('records', () => {
  it('has a file for every table with company data, except derived ones', async () => {
    const { rows } = await sql`
      select replace(table_name, '_', '') as name
      from information_schema.columns join information_schema.tables using (table_schema, table_name)
      where column_name = 'company_id' and table_type = 'BASE TABLE' order by 1
    `.execute(server.db);
    const archive = await downloadArchive(await createOwner(server));
    const paths = Object.keys(archive).map(path => path.toLowerCase());
    const omittedTables = rows.filter(({ name }) => !paths.includes(`records/${name}.csv`));
    expect(omittedTables.map(({ name }) => name)).toEqual([
      'accountmonths',
      'invoicegroups',
      'journalheads',
      'journalrows',
      'searchentries',
      'searchwords',
    ]);
  });

  it("holds the company's records and none of another company", async () => {
    await createSentInvoice(await createOwner(server));
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    const archive = await downloadArchive(owner);
    expect(parseCsv(archive['records/invoices.csv'])).toMatchObject([{ id, total: '291.85' }]);
    expect(parseCsv(archive['records/users.csv'])).toMatchObject([{ email: owner.user.email }]);
    expect(parseCsv(archive['journal.csv']).map(row => row.amount)).toEqual(['270.00', '21.85']);
  });

  it('reads a table beyond its first batch', async () => {
    const owner = await createOwner(server);
    const names = Array.from({ length: 400 }, (_, index) => `Firma ${index}`);
    const bytes = Buffer.from(['Company', ...names].join('\n'));
    await owner.upload('importContacts', { fileName: 'contacts.csv', bytes });
    expect(parseCsv((await downloadArchive(owner))['records/contacts.csv'])).toHaveLength(400);
  });

  it('keeps a name that looks like a formula as text', async () => {
    const owner = await createOwner(server);
    await createCustomer(owner, { name: '=SUM(A1)' });
    const [contact] = parseCsv((await downloadArchive(owner))['records/contacts.csv']);
    expect(contact.name).toBe("'=SUM(A1)");
  });
});

describe('files', () => {
  it('renders the missing PDFs of issued invoices, with the bytes that later downloads get', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { issueDate: '2026-10-01' });
    await owner.call('sendReminder', { id });
    await createDraft(owner);
    const archive = await downloadArchive(owner);
    expect(listPaths(archive, 'invoices/')).toEqual([
      'invoices/2026-10/RE-00001.pdf',
      'invoices/2026-10/RE-00001 reminder 1.pdf',
    ]);
    const pdf = await owner.download('downloadInvoicePdf', { id });
    expect(pdf.equals(archive['invoices/2026-10/RE-00001.pdf'])).toBe(true);
  });

  it('puts documents in their folders under unique names', async () => {
    const owner = await createOwner(server);
    const parent = await owner.call('createFolder', { name: '..' });
    const folder = await owner.call('createFolder', { name: 'Büro: 2027', parentId: parent.id });
    const { fileId } = await uploadReceipt(owner);
    await owner.call('createDocument', { fileId, folderId: folder.id });
    await owner.call('createDocument', { fileId, folderId: folder.id });
    expect(listPaths(await downloadArchive(owner), 'documents/')).toEqual([
      'documents/receipt.png',
      'documents/_/Büro- 2027/receipt.png',
      'documents/_/Büro- 2027/receipt (2).png',
    ]);
  });

  it('includes a stored file that is not a document', async () => {
    const owner = await createOwner(server);
    const { id } = await createDraft(owner);
    const bytes = await owner.download('downloadInvoicePdf', { id });
    await owner.upload('uploadFile', { fileName: 'Datenblatt.pdf', bytes });
    expect(bytes.equals((await downloadArchive(owner))['files/Datenblatt.pdf'])).toBe(true);
  });

  it('names a file whose bytes are gone instead of failing', async () => {
    const owner = await createOwner(server);
    const { fileId } = await uploadReceipt(owner);
    await fileStore.remove(getFileKey({ companyId: owner.companyId, id: fileId }));
    const archive = await downloadArchive(owner);
    expect(readText(archive['MISSING-FILES.txt'])).toBe('documents/receipt.png\n');
  });

  it('breaks off the download if a file cannot be read', async () => {
    const owner = await createOwner(server);
    const key = getFileKey({ companyId: owner.companyId, id: (await uploadReceipt(owner)).fileId });
    await fileStore.remove(key);
    await mkdir(`${server.filesDirectory}/${key}`);
    await expect(owner.download('exportCompany')).rejects.toThrow('terminated');
  });

  it('lists the SHA-256 of every other entry', async () => {
    const owner = await createOwner(server);
    await uploadReceipt(owner);
    const { SHA256SUMS: checksums, ...entries } = await downloadArchive(owner);
    const expectedLines = Object.entries(entries).map(
      ([path, bytes]) => `${hash('sha256', bytes)}  ${path}\n`,
    );
    expect(readText(checksums)).toBe(expectedLines.join(''));
  });

  it('gives any names safe paths that differ in more than case', () => {
    const nameArbitrary = fc.oneof(
      fc.constantFrom('a.pdf', 'A.PDF', 'a (2).pdf', '..', '../a', 'nul.txt', 'a. ', '.pdf', ''),
      fc.string({ unit: 'grapheme', maxLength: 255, size: 'max' }),
    );
    const property = fc.property(fc.array(nameArbitrary, { size: 'medium' }), names => {
      const allocatePath = createPathAllocator();
      const paths = names.map(name => allocatePath('files', name));
      expect(new Set(paths.map(path => path.toLowerCase())).size).toBe(names.length);
      for (const path of paths) {
        expect(path).toMatch(/^files\/(?!nul\.|\.)[^/\\:*?"<>|]+(?<![. ])$/);
        expect(Buffer.byteLength(path)).toBeLessThan(255);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('access and concurrency', () => {
  it('is refused to a Member', async () => {
    const member = await addMember(server, (await createOwner(server)).companyId, 'member');
    await expect(member.download('exportCompany')).rejects.toMatchObject({ status: 403 });
  });

  it('logs who exported', async () => {
    const owner = await createOwner(server);
    await owner.download('exportCompany');
    const { items } = await owner.call('listActivities', {});
    expect(items[0]).toMatchObject({ type: 'company_exported', createdBy: owner.user.id });
  });

  it('leaves out what is added during the download', async () => {
    const owner = await createLargeCompany();
    const response = await owner.sendRequest('exportCompany');
    await postManualEntry(owner, '2027-01-04', '1020/2800 100');
    await uploadReceipt(owner);
    const archive = unzipSync(new Uint8Array(await response.arrayBuffer()));
    expect(parseCsv(archive['journal.csv'])).toEqual([]);
    expect(listPaths(archive, 'documents/')).toHaveLength(1);
  });

  it('runs one export per company, and frees it when the client disconnects', async () => {
    const owner = await createLargeCompany();
    const response = await startStalledExport(owner);
    await expect(owner.download('exportCompany')).rejects.toMatchObject({ code: 'export_running' });
    response.destroy();
    await waitUntilReleased();
    expect(Object.keys(await downloadArchive(owner))).toContain('SHA256SUMS');
  });

  it('refuses further exports while all slots are taken, and answers other requests', async () => {
    const owners = await Promise.all(
      Array.from({ length: MAX_CONCURRENT_EXPORTS }, createLargeCompany),
    );
    const responses = await Promise.all(owners.map(startStalledExport));
    const lateOwner = await createOwner(server);
    await expect(lateOwner.download('exportCompany')).rejects.toMatchObject({ status: 429 });
    for (const response of responses) response.destroy();
  });
});
