import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestReceipt } from './suggestReceipt';

const company = {
  legalName: 'Alpenblick Treuhand GmbH',
  uid: null,
  vatNumber: null,
  iban: 'CH9300762011623852957',
  qrIban: null,
};
const EMPTY_ADDRESS = Array(7).fill('');

function createPayload({
  iban = 'CH4431999123000889012',
  creditor = ['S', 'Müller & Söhne AG', 'Seeweg', '2', '6003', 'Luzern', 'CH'],
  amount = '128.60',
  billingInformation = '',
} = {}) {
  return [
    ['SPC', '0200', '1', iban],
    creditor,
    EMPTY_ADDRESS,
    [amount, 'CHF'],
    EMPTY_ADDRESS,
    ['QRR', '210000000003139471430009017', '', 'EPD', billingInformation],
  ]
    .flat()
    .join('\r\n');
}

function suggestFromCodes(qrPayloads, text = '') {
  return suggestReceipt(
    { text, alternativeText: '', qrPayloads },
    { today: '2027-01-08', company },
  );
}

test('the values of a QR code take precedence over the text', () => {
  const billingInformation = '//S1/10/RE-1/11/261215/30/102673831/32/8.1/40/2:10;0:30';
  const text = 'Andere AG\nDatum 01.01.2026\nTotal EUR 5.00';
  expect(suggestFromCodes([createPayload({ billingInformation })], text)).toEqual({
    supplier: 'Müller & Söhne AG',
    date: '2026-12-15',
    total: '128.60',
    currency: 'CHF',
    vat: [{ rate: '8.1', gross: '128.60' }],
    supplierUid: 'CHE-102.673.831',
    iban: 'CH4431999123000889012',
    reference: '210000000003139471430009017',
    dueDate: '2027-01-14',
    source: 'qr',
    doubtfulFields: [],
  });
});

test('the text supplies what the code lacks', () => {
  expect(suggestFromCodes([createPayload()], 'Datum 15.12.2026').date).toBe('2026-12-15');
});

test('a creditor with a combined address is read', () => {
  const creditor = ['K', 'Rochat SA', 'Rue du Lac 1', '1003 Lausanne', '', '', 'CH'];
  expect(suggestFromCodes([createPayload({ creditor })]).supplier).toBe('Rochat SA');
});

test.each(['', '0.00', '-5.00', '1e5', 'NaN'])('the amount "%s" gives no total', amount => {
  expect(suggestFromCodes([createPayload({ amount })])).toMatchObject({
    source: 'qr',
    total: null,
  });
});

test('net amounts per rate become gross shares that sum to the rounded total', () => {
  const payload = createPayload({ billingInformation: '//S1/32/8.1:100;2.6:20.00' });
  expect(suggestFromCodes([payload]).vat).toEqual([
    { rate: '8.1', gross: '108.08' },
    { rate: '2.6', gross: '20.52' },
  ]);
});

test.each(['//S1/32/8.1:50', '//S1/32/19', '//S1/32/8.1/33/8.1:9.30'])(
  'VAT details that do not explain the total are left out: %s',
  billingInformation => {
    expect(suggestFromCodes([createPayload({ billingInformation })]).vat).toEqual([]);
  },
);

test('an escaped slash in a value does not start a tag', () => {
  const billingInformation = String.raw`//S1/10/A\/11\/250101/11/261215`;
  expect(suggestFromCodes([createPayload({ billingInformation })]).date).toBe('2026-12-15');
});

test('a bill payable to the own account has no supplier', () => {
  const suggestion = suggestFromCodes([createPayload({ iban: company.iban })], 'Rochat SA');
  expect(suggestion).toMatchObject({ supplier: null, iban: null, reference: null });
});

test('of several bills the largest is suggested, as doubtful', () => {
  const payloads = ['100.00', '300.00'].map(amount => createPayload({ amount }));
  expect(suggestFromCodes(payloads)).toMatchObject({ total: '300.00', doubtfulFields: ['total'] });
});

test.each([
  ['a URL', 'https://example.com'],
  ['a truncated payload', createPayload().slice(0, 80)],
  ['a payload with an invalid IBAN', createPayload({ iban: 'CH4431999123000889013' })],
])('%s is ignored', (_, payload) => {
  expect(suggestFromCodes([payload]).source).toBe('text');
});

test('a payload with any line replaced gives a well-formed total or none', () => {
  const billingTexts = fc
    .array(
      fc.constantFrom('/11/', '/30/', '/32/', '/40/', '261215', '8.1', '0', '.', ':', ';', '\\'),
    )
    .map(parts => `//S1${parts.join('')}`);
  const property = fc.property(
    fc.nat(31),
    fc.string({ unit: 'binary' }),
    billingTexts,
    (index, text, billingInformation) => {
      const lines = createPayload({ billingInformation }).split('\r\n').with(index, text);
      expect(suggestFromCodes([lines.join('\n')]).total ?? '0.00').toMatch(/^\d{1,9}\.\d\d$/);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
