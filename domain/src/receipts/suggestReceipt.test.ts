import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatAmount, sumMoney } from '../money';
import { suggestReceipt } from './suggestReceipt';

const company = {
  legalName: 'Alpenblick Treuhand GmbH',
  uid: 'CHE-123.456.788',
  vatNumber: null,
  iban: 'CH9300762011623852957',
  qrIban: null,
};
const context = { today: '2027-01-08', company };

/** `|` separates the lines of both texts. */
function suggestFromText(text, alternativeText = '') {
  return suggestReceipt(
    {
      text: text.replaceAll('|', '\n'),
      alternativeText: alternativeText.replaceAll('|', '\n'),
      qrPayloads: [],
    },
    context,
  );
}

test('a till receipt yields supplier, date, total, currency, VAT and UID', () => {
  const text = [
    'Papeterie Müller AG',
    'Bahnhofstrasse 1, 8001 Zürich',
    'Druckerpapier A4 24.90',
    'Ordner 29.15',
    'Total CHF 54.05',
    'TWINT 54.05',
    'MWST 8.1% 4.05',
    'CHE-102.673.831 MWST',
    '05.01.2027 14:32',
  ].join('|');
  expect(suggestFromText(text)).toEqual({
    supplier: 'Papeterie Müller AG',
    date: '2027-01-05',
    total: '54.05',
    currency: 'CHF',
    vat: [{ rate: '8.1', gross: '54.05' }],
    supplierUid: 'CHE-102.673.831',
    iban: null,
    reference: null,
    dueDate: null,
    source: 'text',
    doubtfulFields: [],
  });
});

describe('total', () => {
  test.each([
    ['the cash tendered', 'Total 18.40|Bar 50.00|Rückgeld 31.60', '18.40'],
    ['the subtotal', 'Sous-total 100.00|TVA 8.1% 8.10|Total TTC 108.10', '108.10'],
    ['a net total with the same label', 'Total 100.00|MWST 8.1% 8.10|Total 108.10', '108.10'],
    ['the total before a discount', 'Totale 100.00|Sconto 10.00|Totale 90.00', '90.00'],
    ['the total before rounding', 'Total 12.02|Rundung -0.02|Total 12.00|Karte 12.00', '12.00'],
    ['the VAT total', 'Summe 54.05|Total MWST 4.05', '54.05'],
    ['savings', 'Total 12.00|Sie sparen total 30.00', '12.00'],
    ['a euro conversion', 'Total in Euro 58.00|Total CHF 54.50', '54.50'],
    ['the tip on the card slip', 'Total CHF 68.50|Trinkgeld 6.50|Total-EFT CHF 75.00', '68.50'],
  ])('is not confused with %s', (_, text, expectedTotal) => {
    expect(suggestFromText(text).total).toBe(expectedTotal);
  });

  test.each(["1'234.00", '1’234.00', '1 234,00', '1.234,00', '1,234.00', '1234.–', '1234, 00'])(
    'is read from %s',
    amount => {
      expect(suggestFromText(`Total CHF ${amount}`).total).toBe('1234.00');
    },
  );

  test.each([
    'T0TAL CHF 9.80',
    'Tota1 9.80',
    'TOTALCHF9.80',
    'ZUZAHLEN 9,80',
    'Total 980|Kaffee 9.80',
  ])('survives the OCR error in %s', text => {
    expect(suggestFromText(text)).toMatchObject({
      total: '9.80',
      doubtfulFields: expect.not.arrayContaining(['total']),
    });
  });

  test('is taken from the line below its label', () => {
    expect(suggestFromText('Menü 17.00|Total CHF|** 31.50 **').total).toBe('31.50');
  });

  test('is found in a column of amounts that follows a column of labels', () => {
    const text = 'Zwischensumme|MWST 8.1%|Total|1000.00|81.00|1081.00';
    expect(suggestFromText(text).total).toBe('1081.00');
  });

  test('is the sum of net and VAT when no label is recognized', () => {
    expect(suggestFromText('HT TVA TTC|100,00 20,00 120,00').total).toBe('120.00');
  });

  test('is the sum of the VAT table, and doubtful, when its own amount is illegible', () => {
    const text = 'Total 7#.5|MWST Netto Brutto|8.1% 4.05 50.00 54.05|2.6% 0.52 20.00 20.52';
    expect(suggestFromText(text)).toMatchObject({
      total: '74.57',
      doubtfulFields: expect.arrayContaining(['total']),
    });
  });

  test('is taken from the alternative reading when the first lost the label', () => {
    expect(suggestFromText('Tcfal 31.50', 'Total 31.50').total).toBe('31.50');
  });

  test('is cash minus change, and doubtful, when no total is printed', () => {
    expect(suggestFromText('Bar 20.00|Rückgeld 5.50')).toMatchObject({
      total: '14.50',
      doubtfulFields: ['total'],
    });
  });

  test('is doubtful when it is negative', () => {
    expect(suggestFromText('Total CHF -20.00').doubtfulFields).toContain('total');
  });

  test('is left out of a letter that only mentions an amount', () => {
    const paragraph = 'Wir bestätigen Ihnen die besprochene Änderung des Vertrags.|'.repeat(20);
    expect(suggestFromText(`${paragraph}Das Depot von CHF 4'500.00 bleibt.`).total).toBeNull();
  });

  test('is read exactly for any amount', () => {
    const centimes = fc.bigInt({ min: 1n, max: 99_999_999_999n });
    const property = fc.property(centimes, value => {
      const total = `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;
      expect(suggestFromText(`Total CHF ${formatAmount(total)}`).total).toBe(total);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('date', () => {
  test.each([
    '04.03.2026',
    '4.3.26',
    '04/03/2026',
    '04-03-2026',
    '2026-03-04',
    '4. März 2026',
    '4 mars 2026',
    '4 marzo 2026',
    '04-Mar-26',
    'March 4th, 2026',
    '04.03.2614:44',
    '14:4404.03.2026',
  ])('is read from %s', text => {
    expect(suggestFromText(text).date).toBe('2026-03-04');
  });

  test('has the month first on a receipt in US dollars', () => {
    expect(suggestFromText('03/04/2026|Total $12.00').date).toBe('2026-03-04');
  });

  test.each(['31.02.2026', '09.01.2027', 'Tel. 01.02.03.04.05', '01.01.1999'])(
    'is not read from %s',
    text => {
      expect(suggestFromText(text).date).toBeNull();
    },
  );

  test('is the invoice date, not the delivery or due date', () => {
    const text = 'Lieferdatum 01.11.2026|Fällig am 15.12.2026|Rechnungsdatum 15.11.2026';
    expect(suggestFromText(text)).toMatchObject({ date: '2026-11-15', dueDate: '2026-12-15' });
  });

  test('is doubtful when the two readings disagree', () => {
    expect(suggestFromText('10.02.2026', '18.02.2026').doubtfulFields).toEqual(['date']);
  });

  test('gives the due date together with the longest payment term', () => {
    const text = 'Datum 01.12.2026|Zahlbar innert 10 Tagen mit 2% Skonto, 30 Tage netto';
    expect(suggestFromText(text).dueDate).toBe('2026-12-31');
  });
});

describe('currency', () => {
  test.each([
    ['Total Fr. 12.00', 'CHF'],
    ['Total 12,00 €', 'EUR'],
    ['Total £12.00', 'GBP'],
    ['CHE-102.673.831|Total EUR 12.00', 'EUR'],
    ['Total 12.00', null],
  ])('of %s is %s', (text, expectedCurrency) => {
    expect(suggestFromText(text).currency).toBe(expectedCurrency);
  });

  test('is a doubtful CHF on a Swiss receipt that names only the converted euros', () => {
    expect(suggestFromText('Total 14.50|Euro 15.80|CHE-102.673.831')).toMatchObject({
      total: '14.50',
      currency: 'CHF',
      doubtfulFields: ['currency'],
    });
  });
});

describe('VAT', () => {
  test.each([
    ['gross amounts', 'MWST% Total MWST|1 2.60 20.52 0.52|2 8.10 54.05 4.05'],
    ['net amounts', 'TVA 2,6% sur 20.00 0.52|TVA 8,1% sur 50.00 4.05'],
    ['VAT amounts', 'IVA 2.6% 0.52|IVA 8.1% 4.05'],
  ])('is split by rate from %s', (_, table) => {
    expect(suggestFromText(`Total CHF 74.57|${table}`).vat).toEqual([
      { rate: '8.1', gross: '54.05' },
      { rate: '2.6', gross: '20.52' },
    ]);
  });

  test('omits a rate that is printed with a zero amount', () => {
    const { vat } = suggestFromText('Total CHF 54.05|MWST 8.1% 4.05|MWST 2.6% 0.00');
    expect(vat).toEqual([{ rate: '8.1', gross: '54.05' }]);
  });

  test('is left out when the printed amounts do not fit the total', () => {
    expect(suggestFromText('Total CHF 100.00|MWST 8.1% 4.05').vat).toEqual([]);
  });

  test('is left out on a foreign receipt', () => {
    expect(suggestFromText('Total EUR 108.00|VAT 8% 8.00').vat).toEqual([]);
  });
});

describe('supplier', () => {
  test.each(['Alpenblick Treuhand GmbH', 'ALPENBLICK TREUHAND', 'A1penblickTreuhard GmbH'])(
    'is not the own company, printed as %s',
    ownName => {
      const text = `${ownName}|Seeweg 2|6003 Luzern|Rechnung|Garage Rochat SA - 1003 Lausanne`;
      expect(suggestFromText(text).supplier).toBe('Garage Rochat SA');
    },
  );

  test('does not get the own UID or IBAN', () => {
    const text =
      'CHE-123.456.788|CH93 0076 2011 6238 5295 7|CHE-102.673.831|CH58 0079 1123 0008 8901 2';
    expect(suggestFromText(text)).toMatchObject({
      supplierUid: 'CHE-102.673.831',
      iban: 'CH5800791123000889012',
    });
  });

  test('does not get a UID with a wrong check digit', () => {
    expect(suggestFromText('CHE-102.673.832 MWST').supplierUid).toBeNull();
  });
});

describe('any input', () => {
  const tokens = fc.oneof(
    fc.constantFrom('Total', 'MWST', 'Bar', 'Rückgeld', 'Rabatt', 'CHF', '€', 'AG', '|', '|', '|'),
    fc.constantFrom(
      '8.1%',
      '2.6%',
      '0%',
      '54.05',
      '4.05',
      '20.52',
      '74.57',
      '0.00',
      '999999999.99',
    ),
    fc.constantFrom('05.01.2027', '31.12.99', 'Fällig', '999 Tage netto'),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  const texts = fc.array(tokens, { maxLength: 60, size: 'max' }).map(parts => parts.join(' '));

  test('gives VAT shares that sum to the total, or none', () => {
    const property = fc.property(texts, texts, (text, alternativeText) => {
      const { vat, total } = suggestFromText(text, alternativeText);
      return vat.length === 0 || sumMoney(vat.map(share => share.gross)) === total;
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  test('never gives a future date', () => {
    const property = fc.property(
      texts,
      text => (suggestFromText(text).date ?? '') <= context.today,
    );
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  test('is examined only at both ends, which bounds the work', () => {
    const property = fc.property(texts, text => {
      const filler = `${text.replaceAll('|', ' ').repeat(5)} .|`.repeat(200);
      const suggestion = suggestFromText(`${filler}${'Grand total 7.77|'.repeat(50_000)}${filler}`);
      expect(suggestion).toEqual(suggestFromText(filler + filler));
    });
    fc.assert(property, { seed: 4, numRuns: 5 });
  });
});
