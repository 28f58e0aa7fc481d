import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readContactFile } from './readContactFile';
import { contactImportTasks } from './tasks';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 150 };
const HEADINGS = ['Firma', 'Strasse', 'Ort'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'abn üéàÖ’€,;:="\n&1'), maxLength: 40 })
  .map(text => `Müller${text}z`);
const rowsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary, textArbitrary), {
  minLength: 1,
  maxLength: 8,
});

async function readRecords(content) {
  const { table } = await readContactFile(Buffer.from(content));
  return table.rows.map(({ cells }) =>
    Object.fromEntries(table.headings.map((heading, index) => [heading, cells[index]])),
  );
}

async function planImport(...lines) {
  const bytes = Buffer.from(lines.join('\n'));
  const { parsedRows } = await contactImportTasks.parseContactFile({ bytes });
  return contactImportTasks.planContactImport({ parsedRows, existingContacts: [] });
}

function createCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

describe('the table reader', () => {
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be'),
    addBOM: fc.boolean(),
    titleRows: fc.constantFrom([], [['Kunden, Stand Januar'], ['']]),
    emptyRows: fc.constantFrom([], [['', '', '']], [['']]),
  });

  it('returns the same cells however a CSV file is saved', () =>
    fc.assert(
      fc.asyncProperty(rowsArbitrary, layoutArbitrary, async (rows, layout) => {
        const spacedRows = rows.flatMap(row => [row, ...layout.emptyRows]);
        const text = Papa.unparse([...layout.titleRows, HEADINGS, ...spacedRows], layout);
        const records = await readRecords(iconv.encode(text, layout.encoding, layout));
        expect(records).toEqual(rows.map(([Firma, Strasse, Ort]) => ({ Firma, Strasse, Ort })));
      }),
      PROPERTY_OPTIONS,
    ));

  it('returns the cells of the workbook sheet that holds contacts', () =>
    fc.assert(
      fc.asyncProperty(rowsArbitrary, async rows => {
        const sheets = [
          { sheet: 'Info', data: [['Export vom Januar']] },
          { sheet: 'Kontakte', data: [['Kunden'], [null], HEADINGS, ...rows] },
        ];
        const records = await readRecords(await writeXlsxFile(sheets).toBuffer());
        expect(records.map(Object.values)).toEqual(rows);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 15 },
    ));

  it('keeps a Windows-1252 name whole at its umlaut', async () => {
    const bytes = Buffer.concat([Buffer.from('Name\r\n'), Buffer.from('4DFC6C6C6572', 'hex')]);
    expect(await readRecords(bytes)).toEqual([{ Name: 'Müller' }]);
  });

  it('keeps the first row of a file without a header', async () => {
    const { table } = await readContactFile(Buffer.from('Anna;a@example.ch\nBeat;b@example.ch\n'));
    expect(table.rows.map(row => row.cells)).toEqual([
      ['Anna', 'a@example.ch'],
      ['Beat', 'b@example.ch'],
    ]);
  });
});

describe('the vCard reader', () => {
  const cardsProperty = createCardText =>
    fc.asyncProperty(rowsArbitrary, fc.integer({ min: 1, max: 75 }), async (rows, lineLength) => {
      const splitLine = line => line.match(new RegExp(`.{1,${lineLength}}`, 'g'));
      const records = await readRecords(rows.map(row => createCardText(row, splitLine)).join(''));
      expect(records).toMatchObject(
        rows.map(([company, street, city]) => ({ company, street, city })),
      );
    });

  it.each(['3.0', '4.0'])('unescapes %s values folded at any position', version =>
    fc.assert(
      cardsProperty((row, splitLine) => {
        const [company, street, city] = row.map(text =>
          text.replace(/[,;]/g, '\\$&').replace(/\n/g, '\\n'),
        );
        const lines = [`ORG:${company};Sales`, `item1.ADR;TYPE="work,pref":;;${street};${city};;;`];
        return createCard(version, ...lines.map(line => splitLine(line).join('\r\n ')));
      }),
      PROPERTY_OPTIONS,
    ),
  );

  it.each(['UTF-8', 'Windows-1252'])(
    'decodes quoted-printable %s broken at any position',
    charset =>
      fc.assert(
        cardsProperty((row, splitLine) => {
          const [company, street, city] = row.map(text => {
            const encoded = iconv.encode(text, charset).toString('hex').replace(/../g, '=$&');
            return splitLine(encoded.toUpperCase()).join('=\r\n');
          });
          const parameters = `CHARSET=${charset};ENCODING=QUOTED-PRINTABLE`;
          return createCard(
            '2.1',
            `ORG;${parameters}:${company}`,
            `ADR;WORK;${parameters}:;;${street};${city};;;`,
          );
        }),
        PROPERTY_OPTIONS,
      ),
  );

  it('joins a soft line break inside a character', async () => {
    const card = createCard('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCller');
    expect(await readRecords(card)).toMatchObject([{ name: 'Müller' }]);
  });

  it('never takes a fax number as the phone', async () => {
    const card = createCard('4.0', 'TEL;TYPE=fax;PREF=1:111', 'TEL;VALUE=uri:tel:+41-31-222;ext=1');
    expect(await readRecords(card)).toMatchObject([{ phone: '+41-31-222' }]);
  });

  it('fails only the card that is cut off', async () => {
    const { summary } = await planImport(createCard('3.0', 'FN:Anna'), 'BEGIN:VCARD', 'FN:Be');
    expect(summary).toMatchObject({ imported: 1, problems: [{ row: 2, reason: 'malformed_row' }] });
  });
});

it('answers arbitrary content with a plan or an ApiError', () => {
  const fragments = [
    'BEGIN:VCARD\n',
    'END:VCARD\n',
    'N:',
    'ADR;QUOTED-PRINTABLE:',
    'Name',
    'PK\x03\x04',
    ...'";,:=\\\n\0ü1 ',
  ];
  return fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 40, size: 'max' }),
      text =>
        planImport(text).then(
          () => true,
          error => error.name === 'ApiError',
        ),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

it.each([
  ['Nome;Cognome', 'Luca;Rossi', { name: 'Luca Rossi', firstName: 'Luca', kind: 'person' }],
  ['  PRÉNOM ;nom', 'Luc;Favre', { name: 'Luc Favre', lastName: 'Favre' }],
  ['Kunde;Name', 'x;Keller AG', { name: 'Keller AG' }],
  ['Name;Work City;Country', 'A;Wien;AT', { address: { city: 'Wien', country: 'AT' } }],
  ['Name', 'Favre S.A.', { kind: 'company' }],
  ['Firma;Name', 'Keller AG;Anna Frei', { name: 'Keller AG', lastName: 'Anna Frei' }],
  ['Name;E-Mail', 'A;Anna <Anna@Example.ch>', { email: 'anna@example.ch' }],
  ['Name;E-Mail', 'A;a@example.ch, b@example.ch', { email: 'a@example.ch' }],
  ['Name;E-Mail', 'A;n/a', { email: null }],
  ['Name;Tel. Nr.', "A;'+41 31 000 00 00", { phone: '+41 31 000 00 00' }],
  ['Name;Kategorie', 'A;Kunde, Lieferant', { type: 'both' }],
  ['Name;Sprache', 'A;Französisch', { language: 'fr' }],
  ['Name;Zahlungsfrist', 'A;10 Tage netto', { paymentTermDays: 10 }],
  ['Name;PLZ', 'A;8’001', { address: { zip: '8001' } }],
  ['Name;Ort;Land', 'A;Wien;Autriche', { address: { country: 'AT' } }],
  ['Name;PLZ/Ort', 'A;D-79576 Weil', { address: { zip: '79576', city: 'Weil', country: 'DE' } }],
  ['Name;Adresse', 'A;Weg 1, 3011 Bern', { address: { street: 'Weg', zip: '3011', city: 'Bern' } }],
  ['Name;Adresse', 'A;Postfach 12', { address: { street: 'Postfach 12' } }],
  ['Nr.;Name;Strasse;Nr.', '1001;A;Weg;7', { address: { buildingNumber: '7' } }],
  [
    'Name;Home Street;Home City;Work City',
    'A;Weg 1;Thun;Bern',
    { address: { street: '', city: 'Bern' } },
  ],
])('reads the columns %j from %j', async (header, row, expected) => {
  expect((await planImport(header, row)).newContacts).toMatchObject([expected]);
});

it('ignores a row of totals', async () => {
  const { summary } = await planImport('Name;Umsatz', 'Anna;100', 'Total;100');
  expect(summary).toMatchObject({ imported: 1, problems: [] });
});

it.each([
  ['Name;Ort;Land', 'A;Minas Tirith;Gondor', 'country', { address: { city: '' } }],
  ['Name;MWST-Nr.', 'A;DE123456789', 'uid', { uid: null }],
  ['Name;IBAN', 'A;DE89 3704 0044 0532 0130 00', 'iban', { iban: null }],
])('imports %j from %j with a warning about %s', async (header, row, field, expected) => {
  expect(await planImport(header, row)).toMatchObject({
    newContacts: [expected],
    summary: { warnings: [{ row: 2, invalidValues: [{ field }] }] },
  });
});
