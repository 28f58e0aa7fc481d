import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { startTestServer } from '../../test/testServer';

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

const server = await startTestServer();

function createCsv(...lines) {
  return { fileName: 'contacts.csv', bytes: Buffer.from(lines.join('\r\n')) };
}

function generateRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `Name ${index};${index}@example.ch`);
}

async function listContacts(client) {
  return (await client.call('listContacts', {})).items;
}

it.each(readdirSync(FIXTURES_DIRECTORY))('imports the same contacts from %s', async fileName => {
  const owner = await createOwner(server);
  const bytes = readFileSync(path.join(FIXTURES_DIRECTORY, fileName));
  const summary = await owner.upload('importContacts', { fileName, bytes });

  expect(summary).toMatchObject({ imported: 3, skipped: 1, failed: 0 });
  expect(await listContacts(owner)).toMatchObject([
    {
      kind: 'person',
      name: 'Anna Müller',
      firstName: 'Anna',
      lastName: 'Müller',
      email: 'anna.mueller@example.ch',
      phone: '+41 79 000 00 01',
      importSource: fileName,
      address: { street: 'Bahnhofstrasse', buildingNumber: '12a', zip: '8001', city: 'Zürich' },
    },
    {
      kind: 'company',
      name: 'Café de l’Étoile Sàrl',
      address: { street: 'Rue du 31-Décembre', buildingNumber: '8', country: 'CH' },
    },
    {
      name: 'Rossi, Bianchi & Co.',
      firstName: 'Luca',
      lastName: 'Rossi',
      address: { street: 'Via Nassa 5, Casella postale 12' },
    },
  ]);
});

it('reports each skipped and failed row with its number and reason', async () => {
  const owner = await createOwner(server);
  await owner.call('createContact', { name: 'Keller AG', uid: 'CHE-123.456.788' });
  const file = createCsv(
    'Name;E-Mail;UID',
    'Anna Frei;anna@example.ch;',
    '',
    'A. Frei; ANNA@example.ch ;',
    'Keller;;che123456788 MWST',
    ';nameless@example.ch;',
    'Beat Huber;beat at example.ch;',
    'Meier; Söhne;;meier@example.ch',
  );
  expect(await owner.upload('importContacts', file)).toMatchObject({
    imported: 1,
    skipped: 3,
    failed: 2,
    problems: [
      { row: 4, reason: 'duplicate_email', duplicateOf: { name: 'Anna Frei', row: 2 } },
      { row: 5, reason: 'duplicate_uid', duplicateOf: { name: 'Keller AG', row: null } },
      { row: 6, reason: 'missing_name' },
      { row: 7, reason: 'invalid_value', invalidValues: [{ code: 'invalid_email' }] },
      { row: 8, reason: 'malformed_row' },
    ],
  });
});

it('previews a similar name as a hint, not as a duplicate', async () => {
  const owner = await createOwner(server);
  await owner.call('createContact', { name: 'Keller Bau GmbH' });
  const { rows } = await owner.upload(
    'previewContactImport',
    createCsv('Name', 'Keler Bau AG', 'Huber AG'),
  );
  expect(rows).toMatchObject([
    { reason: null, duplicate: false, similarName: 'Keller Bau GmbH' },
    { similarName: null },
  ]);
});

it.each(['Cimmermann', 'Zimmermanm'])(
  'hints at the name that %s misspells at one end',
  async name => {
    const owner = await createOwner(server);
    await owner.call('createContact', { name: 'Zimmermann' });
    const { rows } = await owner.upload('previewContactImport', createCsv('Name', name));
    expect(rows).toMatchObject([{ similarName: 'Zimmermann' }]);
  },
);

it('saves nothing in a preview', async () => {
  const owner = await createOwner(server);
  await owner.upload('previewContactImport', createCsv('Name', 'Keller AG'));
  expect(await listContacts(owner)).toEqual([]);
});

it('follows the mapping that the user chose', async () => {
  const owner = await createOwner(server);
  const file = createCsv('Wer;Telefon;Wo', 'Keller AG;031 000 00 00;Bern');
  await owner.upload('importContacts', file, { mapping: ['company', null, 'city'] });
  expect(await listContacts(owner)).toMatchObject([
    { name: 'Keller AG', phone: null, address: { city: 'Bern' } },
  ]);
});

describe('merging', () => {
  async function mergeInto(contacts, ...lines) {
    const owner = await createOwner(server);
    for (const contact of contacts) await owner.call('createContact', contact);
    await owner.upload('importContacts', createCsv(...lines), { onDuplicate: 'merge' });
    return listContacts(owner);
  }

  const keller = { name: 'Keller AG', email: 'k@example.ch', phone: '031 111 11 11' };

  it('fills empty fields and overwrites none', async () => {
    const contacts = await mergeInto([keller], 'Name;E-Mail;Tel;Ort', 'K;k@example.ch;999;Bern');
    expect(contacts).toMatchObject([{ ...keller, address: { city: 'Bern' } }]);
  });

  it('combines duplicates within the file', async () => {
    const contacts = await mergeInto(
      [],
      'Name;E-Mail;Tel',
      'A;a@example.ch;',
      'B;a@example.ch;999',
    );
    expect(contacts).toMatchObject([{ name: 'A', phone: '999' }]);
  });

  it('does not mix two different addresses', async () => {
    const contacts = await mergeInto(
      [{ ...keller, address: { city: 'Bern' } }],
      'Name;E-Mail;PLZ;Ort',
      'K;k@example.ch;4051;Basel',
    );
    expect(contacts).toMatchObject([{ address: { zip: '', city: 'Bern' } }]);
  });

  it("does not copy another contact's UID", async () => {
    const uid = 'CHE-123.456.788';
    const contacts = await mergeInto(
      [keller, { name: 'Zaugg AG', uid }],
      'Name;E-Mail;UID',
      `K;k@example.ch;${uid}`,
    );
    expect(contacts.map(contact => contact.uid)).toEqual([null, uid]);
  });
});

it('creates each contact once when imports run concurrently', async () => {
  const owner = await createOwner(server);
  const file = createCsv('Name;E-Mail', ...generateRows(30));
  const summaries = await Promise.all([1, 2, 3].map(() => owner.upload('importContacts', file)));
  expect(summaries.map(summary => summary.imported).sort()).toEqual([0, 0, 30]);
});

it('saves nothing if the last batch cannot be written', async () => {
  const owner = await createOwner(server);
  await sql`alter table contacts add check (name <> 'Unwritable')`.execute(server.db);
  const file = createCsv('Name;E-Mail', ...generateRows(600), 'Unwritable;');
  await expect(owner.upload('importContacts', file)).rejects.toMatchObject({ status: 500 });
  expect(await listContacts(owner)).toEqual([]);
});

it('accepts exactly 5,000 rows', async () => {
  const owner = await createOwner(server);
  const file = createCsv('Title', 'Name;E-Mail', ...generateRows(5000));
  expect((await owner.upload('importContacts', file)).imported).toBe(5000);
});

describe('refusals', async () => {
  const owner = await createOwner(server);
  const createZip = xml => zipSync({ 'xl/worksheets/sheet1.xml': strToU8(xml) }, { level: 1 });

  it.each([
    ['more than 5 MB', 'file_too_large', 'x'.repeat(5 * 1024 * 1024 + 1)],
    ['5,001 rows', 'import_has_too_many_rows', `Name\n${'Anna\n'.repeat(5001)}`],
    ['5,001 cards', 'import_has_too_many_rows', 'BEGIN:VCARD\nFN:A\nEND:VCARD\n'.repeat(5001)],
    ['501 columns', 'import_has_too_many_columns', `Name${';x'.repeat(500)}\nAnna`],
    ['a header without rows', 'import_has_no_rows', 'Name;E-Mail\n'],
    ['an unclosed quotation mark', 'import_quotes_unbalanced', 'Name\n"Anna\nBeat\n'],
    ['a PDF', 'import_format_unsupported', '%PDF-1.7\n1 0 obj\n'],
    ['a ZIP that is no workbook', 'import_format_unsupported', createZip('<a/>')],
    ['a workbook of 51 MB', 'import_workbook_too_large', createZip(' '.repeat(51 * 1024 * 1024))],
    ['one distant cell', 'import_has_too_many_rows', createZip('<c r="KZ999999"><v>1</v></c>')],
  ])('refuses %s with %s', async (_description, code, content) => {
    const file = { fileName: 'contacts', bytes: Buffer.from(content) };
    await expect(owner.upload('importContacts', file)).rejects.toMatchObject({ code });
  });

  it.each(['["name","email"]', '["salary"]', '{"Name":"name"}', 'name'])(
    'refuses the mapping %s for one column',
    async mapping => {
      const request = owner.upload('importContacts', createCsv('Name', 'Anna'), { mapping });
      await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );

  it.each(['viewer', 'operator'])('refuses the role %s', async role => {
    const client = await addMember(server, owner.companyId, role);
    await expect(client.upload('importContacts', createCsv('Name', 'Anna'))).rejects.toMatchObject({
      status: 403,
    });
  });
});
