import { beforeAll, describe, expect, test } from 'vitest';
import { createOwner } from '../../../../dev/accounts';
import { insertDocuments } from '../../../../dev/bulkDocuments';
import { readAllPages } from '../../../../dev/readAllPages';
import { createCustomer } from '../../../../dev/sampleRecords';
import { startTestServer } from '../../../test/testServer';
import { MAX_WORDS_PER_PROBE } from './dictionary';
import { SCAN_WINDOW_SIZE } from './scanWindow';

const server = await startTestServer();

/** Oldest first. */
const TEXTS = [
  'Druckerpapier A4 291.85',
  'Miete Zürich',
  'Parkhaus Zuerich',
  'Hotel Zurich',
  'École de musique',
  "Total 1'234.50",
  'Bäckerei Müller',
  'Büroeinrichtung',
  'Kaffeemaschine alt',
  'Kaffeemaschlne alt',
  'Kaffeemaschine neu',
  'Kaffeemasch1ne neu',
  'Vertrag eins',
  'Vertrag zwei',
];

describe.each([
  ['among the newest documents', 0],
  ['through the index', SCAN_WINDOW_SIZE],
])('search %s', (_description, newerDocumentCount) => {
  let owner;
  beforeAll(async () => {
    owner = await createOwner(server);
    await insertDocuments(server, await createOwner(server), TEXTS);
    await insertDocuments(server, owner, [...TEXTS, ...Array(newerDocumentCount).fill('Quittung')]);
  });

  async function searchTexts(q, filter = {}) {
    const { items } = await owner.call('listDocuments', { q, ...filter });
    return items.map(({ snippet }) => snippet.text);
  }

  async function updateFirstHit(q, changes) {
    const { items } = await owner.call('listDocuments', { q });
    await owner.call('updateDocument', { id: items[0].id, ...changes });
  }

  test.each([
    ['papier', 'Druckerpapier A4 291.85'],
    ['dr', 'Druckerpapier A4 291.85'],
    ['291,85', 'Druckerpapier A4 291.85'],
    ['ecole', 'École de musique'],
    ['1234.50', "Total 1'234.50"],
    ['1’234.50', "Total 1'234.50"],
    ['Mueller', 'Bäckerei Müller'],
    ['Muller', 'Bäckerei Müller'],
    ['Einrichtung', 'Büroeinrichtung'],
    ['zürich miete', 'Miete Zürich'],
    ['Parkhuas', 'Parkhaus Zuerich'],
  ])('"%s" finds only "%s"', async (q, expected) => {
    expect(await searchTexts(q)).toEqual([expected]);
  });

  test.each(['Zurich', 'Zuerich', 'Zürich'])(
    '%s finds all three spellings, newest first',
    async q => {
      expect(await searchTexts(q)).toEqual(['Hotel Zurich', 'Parkhaus Zuerich', 'Miete Zürich']);
    },
  );

  test.each(['%', '_', '\\', "' & !", 'miete papier', 'x'.repeat(200)])(
    '%j finds nothing',
    async q => {
      expect(await searchTexts(q)).toEqual([]);
    },
  );

  test.each([1, 2, 3, 50])(
    'pages of %i list the exact hits before those with one error',
    async limit => {
      const texts = [];
      let cursor;
      do {
        const page = await owner.call('listDocuments', { q: 'Kaffeemaschine', limit, cursor });
        texts.push(...page.items.map(({ snippet }) => snippet.text));
        cursor = page.nextCursor;
      } while (cursor);
      expect(texts).toEqual([
        'Kaffeemaschine neu',
        'Kaffeemaschine alt',
        'Kaffeemasch1ne neu',
        'Kaffeemaschlne alt',
      ]);
    },
  );

  test('a name with a decomposed umlaut is found', async () => {
    await updateFirstHit('zwei', { fileName: 'Ku\u0308ndigung' });
    expect(await searchTexts('Kündigung')).toEqual(['Kündigung']);
  });

  test('a tag is found until it is removed', async () => {
    await updateFirstHit('zwei', { tags: ['Leasing'] });
    expect(await searchTexts('leasing')).toEqual(['Leasing']);
    await updateFirstHit('zwei', { tags: [] });
    expect(await searchTexts('leasing')).toEqual([]);
  });

  test("a removed tag's word is still found in another document", async () => {
    await updateFirstHit('zwei', { tags: ['Hotel'] });
    await updateFirstHit('zwei', { tags: [] });
    expect(await searchTexts('hotel')).toEqual(['Hotel Zurich']);
  });

  test('the tag filter narrows the hits', async () => {
    await updateFirstHit('eins', { tags: ['Wichtig'] });
    expect(await searchTexts('vertrag', { tag: 'Wichtig' })).toEqual(['Vertrag eins']);
  });

  test('the folder filter narrows the hits', async () => {
    const { id: folderId } = await owner.call('createFolder', { name: 'Ablage' });
    await updateFirstHit('eins', { folderId });
    expect(await searchTexts('vertrag', { folderId })).toEqual(['Vertrag eins']);
  });

  test('the contact filter narrows the hits', async () => {
    const { id: contactId } = await createCustomer(owner);
    await updateFirstHit('eins', { linkedContactId: contactId });
    expect(await searchTexts('vertrag', { contactId })).toEqual(['Vertrag eins']);
  });

  test('a malformed cursor gets 400', async () => {
    await expect(searchTexts('miete', { cursor: 'abc' })).rejects.toMatchObject({ status: 400 });
  });
});

describe('a search over several scan windows', async () => {
  const owner = await createOwner(server);
  const createTexts = (count, getText) =>
    Array.from({ length: count }, (_, index) => getText(index));
  const deliveryNotes = createTexts(MAX_WORDS_PER_PROBE + 1, index => `Lieferung 9${index}`);
  const receipts = createTexts(2 * SCAN_WINDOW_SIZE, index =>
    index % 25 === 0 ? `Lieferung 1${index}` : `Quittung 1${index}`,
  );
  const texts = ['Liefenung 90', ...deliveryNotes, ...receipts];
  await insertDocuments(server, owner, texts);

  test.each([
    ['a word in each window and before them', 'lieferung', /Lieferung/, ['Liefenung 90']],
    ['a term that takes several probes', '9', / 9/, []],
    ['such a term beside a more common word', 'lieferung 9', /Lieferung 9/, ['Liefenung 90']],
    ['such a term beside a rarer word', 'efenung 9', /Liefenung/, []],
  ])('lists every hit once for %s', async (_description, q, exactPattern, misspeltTexts) => {
    const items = await readAllPages(({ cursor }) => owner.call('listDocuments', { q, cursor }));
    expect(items.map(({ snippet }) => snippet.text)).toEqual([
      ...texts.filter(text => exactPattern.test(text)).reverse(),
      ...misspeltTexts,
    ]);
  });
});

test('concurrent changes and deletions keep the dictionary equal to the indexed words', async () => {
  const owner = await createOwner(server);
  await insertDocuments(server, owner, [...TEXTS, ...TEXTS]);
  const { items } = await owner.call('listDocuments');
  const tags = ['alpha', 'beta', 'gamma', 'miete', 'vertrag'];

  await Promise.all(
    items.map(async ({ id }, index) => {
      await owner.call('updateDocument', { id, tags: index % 2 === 0 ? tags : tags.toReversed() });
      if (index % 3 === 0) await owner.call('updateDocument', { id, tags: tags.slice(3) });
      else await owner.call('deleteDocument', { id });
    }),
  );

  const [entries, dictionary] = await Promise.all(
    ['searchEntries', 'searchWords'].map(table =>
      server.db.selectFrom(table).selectAll().where('companyId', '=', owner.companyId).execute(),
    ),
  );
  expect(new Set(dictionary.map(({ word }) => word))).toEqual(
    new Set(entries.flatMap(({ words }) => words.split(' '))),
  );
});
