import { calculateBalanceGap } from '@treuva/domain/bank/statement';
import { Decimal, toMoney } from '@treuva/domain/money';
import { createQrReference } from '@treuva/domain/swiss/reference';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createCamtFile } from '../../../../dev/camtFile';
import { readCamtFile } from './readCamtFile';

const PROPERTY_OPTIONS = { seed: 20022, numRuns: 100 };
const BATCH = { payments: [{ amount: '291.85', counterparty: 'Müller' }, { amount: '100.00' }] };

function createXml(entries = [BATCH], options = {}) {
  return createCamtFile(entries, { date: '2027-01-05', ...options }).bytes.toString();
}

function readEntries(xml) {
  return readCamtFile(Buffer.from(xml)).statements.flatMap(statement => statement.entries);
}

const paymentArbitrary = fc.record({
  amount: fc.integer({ min: 1 }).map(centimes => toMoney(new Decimal(centimes).dividedBy(100))),
  reference: fc.option(fc.nat().map(number => createQrReference(String(number)))),
  counterparty: fc.option(fc.constantFrom('Müller & Söhne', "L'Été <Sàrl>", '007', '&amp;')),
});
const entryArbitrary = fc.record({
  direction: fc.constantFrom('credit', 'debit'),
  isPending: fc.boolean(),
  payments: fc.array(paymentArbitrary, { minLength: 1, maxLength: 4 }),
});
const optionsArbitrary = fc.record({
  messageType: fc.constantFrom('camt.053', 'camt.054'),
  version: fc.constantFrom('04', '08'),
});

describe('the camt reader', () => {
  it('returns exactly the booked payments of any message type and version', () => {
    const property = fc.property(fc.array(entryArbitrary), optionsArbitrary, (entries, options) => {
      const expected = entries
        .filter(entry => !entry.isPending)
        .flatMap(({ direction, payments }) => payments.map(payment => ({ ...payment, direction })));
      const details = readEntries(createXml(entries, options)).flatMap(entry => entry.details);
      expect(details).toMatchObject(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses a file truncated at any position', () => {
    const xml = createXml();
    const property = fc.property(fc.nat(xml.length - 1), length => {
      expect(() => readEntries(xml.slice(0, length))).toThrow(
        expect.objectContaining({ name: 'ApiError' }),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['a byte order mark', xml => `\uFEFF${xml}`],
    ['indentation and CRLF', xml => xml.replaceAll('><', '>\r\n\t<')],
    ['a namespace prefix', xml => xml.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:')],
    ['a character reference', xml => xml.replace('ü', '&#252;')],
    ['an amount without decimals', xml => xml.replace('100.00', '100')],
    [
      'a booking time',
      xml => xml.replace(/<BookgDt>.*?<\/Dt>/, '<BookgDt><DtTm>2027-01-05T23:30:00+01:00</DtTm>'),
    ],
    ['no booking date', xml => xml.replace(/<BookgDt>.*?<\/BookgDt>/, '')],
    [
      'an amount only in AmtDtls',
      xml => xml.replace(/<Amt Ccy="CHF">100.00<\/Amt>/, '<AmtDtls><TxAmt>$&</TxAmt></AmtDtls>'),
    ],
  ])('reads the same entries with %s', (_description, transformXml) => {
    const xml = createXml();
    expect(readEntries(transformXml(xml))).toEqual(readEntries(xml));
  });

  it('reads every notification of a file', () => {
    const xml = createXml([{ amount: '50.00' }], { messageType: 'camt.054' });
    expect(readEntries(xml.replace(/<Ntfctn>.*<\/Ntfctn>/, '$&$&'))).toHaveLength(2);
  });

  it('takes the currency from the entry if there is no account currency or balance', () => {
    const [entry] = readEntries(createXml([BATCH], { messageType: 'camt.054' }));
    expect(entry.currency).toBe('CHF');
  });

  it('keeps a batch whole if its details do not add up', () => {
    const [entry] = readEntries(createXml().replace('100.00', '101.50'));
    expect(entry.details).toMatchObject([{ amount: '391.85', defect: 'amount_mismatch' }]);
  });

  it('reports the gap between the entries and the balances', () => {
    const xml = createXml().replace('>0.00<', '>10.00<');
    expect(calculateBalanceGap(readCamtFile(Buffer.from(xml)).statements[0])).toBe('-10.00');
  });

  it.each([
    ['latin1', 'Hélène Müller'],
    ['windows-1252', 'L’Œuvre Sàrl'],
    ['utf-16', 'Dvořák & Müller'],
  ])('reads the same file from %s', (encoding, counterparty) => {
    const xml = createXml([{ amount: '50.00', counterparty }]);
    expect(readCamtFile(iconv.encode(xml, encoding))).toEqual(readCamtFile(Buffer.from(xml)));
  });

  it.each(['-100.00', '100,00', '100.005', '1e2', '.'])('refuses the amount %s', amount => {
    expect(() => readEntries(createXml().replace('100.00', amount))).toThrow(
      `invalid value "${amount}"`,
    );
  });

  it('refuses nesting past the limit', () => {
    const xml = createXml().replace('<BkTxCd/>', '<a>'.repeat(40) + '</a>'.repeat(40));
    expect(() => readEntries(xml)).toThrow('deeper than 32 levels');
  });

  it('refuses more payments than the limit', () => {
    const payments = Array.from({ length: 10_001 }, () => ({ amount: '1.00' }));
    expect(() => readEntries(createXml([{ payments }]))).toThrow('more than 10000 payments');
  });
});
