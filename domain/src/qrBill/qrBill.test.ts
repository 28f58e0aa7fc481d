import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatBillingInformation } from './billingInformation';
import { toQrBillText } from './characterSet';
import { formatQrBillPayload } from './payload';
import { createQrBill } from './qrBill';

const PERMITTED_TEXT = /^[\u0020-\u007E\u00A0-\u017F\u0218-\u021B€]*$/;
const QR_IBAN = 'CH4431999123000889012';

const address = { street: 'Bahnhofstrasse', zip: '8001', city: 'Zürich', country: 'CH' };
const supplier = {
  name: 'Muster AG',
  address,
  iban: 'CH9300762011623852957',
  vatNumber: 'CHE-123.456.788',
};
const invoice = {
  number: 'RE-00001',
  reference: 'RF84RE00001',
  issueDate: '2027-01-07',
  dueDate: '2027-02-06',
  serviceDateFrom: null,
  serviceDateTo: null,
  vatByRate: [{ rate: '8.1', net: '270.00', vat: '21.85' }],
  total: '291.85',
};

function createBill(overrides = {}) {
  const customer = { name: 'Keller Bau GmbH', address };
  return createQrBill({
    supplier,
    customer,
    invoice,
    amount: '291.85',
    message: 'Rechnung',
    ...overrides,
  });
}

describe('toQrBillText', () => {
  it.each([
    ['Đorđević Șahin €', 'Đorđević Șahin €'],
    ['L’Atelier – Genève', "L'Atelier - Genève"],
    ['Café ☕ Central', 'Café Central'],
    ['Muster\r\nAG', 'Muster AG'],
    ['Mu\u0308ller', 'Müller'],
    ['Nguyễn', 'Nguyen'],
  ])('maps %j to %j', (text, expected) => {
    expect(toQrBillText(text, 70)).toBe(expected);
  });

  it('returns only permitted characters, within the length', () => {
    const property = fc.property(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      fc.integer({ min: 1, max: 70 }),
      (text, maxLength) => {
        const result = toQrBillText(text, maxLength);
        expect(result).toMatch(PERMITTED_TEXT);
        expect(result.length).toBeLessThanOrEqual(maxLength);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('createQrBill', () => {
  it.each(['-5.00', '0.00', 'NaN', '1000000000.00'])('creates no slip over %s', amount => {
    expect(createBill({ amount })).toBeNull();
  });

  it.each(['0.01', '999999999.99'])('creates a slip over %s', amount => {
    expect(createBill({ amount })).toMatchObject({ amount });
  });

  it.each([
    [supplier.iban, '210000000003139471430009017'],
    [supplier.iban, 'RF85RE00001'],
    [supplier.iban, ''],
    [QR_IBAN, 'RF84RE00001'],
    [QR_IBAN, '0'.repeat(27)],
    [QR_IBAN, null],
    [null, 'RF84RE00001'],
  ])('creates no slip for the account %s with the reference %j', (iban, reference) => {
    expect(
      createBill({ supplier: { ...supplier, iban }, invoice: { ...invoice, reference } }),
    ).toBeNull();
  });

  it.each([
    ['an address without a town', { name: 'Keller', address: { ...address, city: '' } }],
    ['a name outside the character set', { name: '株式会社', address }],
  ])('leaves the payer blank for %s', (_, customer) => {
    expect(createBill({ customer }).debtor).toBeNull();
  });

  it('gives any creditor name a valid, non-empty form', () => {
    const property = fc.property(fc.string({ unit: 'binary', minLength: 1 }), name => {
      const { creditor } = createBill({ supplier: { ...supplier, name } });
      expect(creditor.name).toMatch(PERMITTED_TEXT);
      expect(creditor.name).not.toBe('');
    });
    fc.assert(property, { seed: 1 });
  });

  it('treats a null building number as empty', () => {
    const customer = { name: 'Keller', address: { ...address, buildingNumber: null } };
    expect(createBill({ customer }).debtor.address.buildingNumber).toBe('');
  });

  it('drops billing information that does not fit beside the message', () => {
    expect(createBill({ message: 'x'.repeat(100) }).billingInformation).toBeNull();
  });
});

describe('formatBillingInformation', () => {
  function formatInformation(overrides, amount = overrides.total ?? invoice.total) {
    return formatBillingInformation({ ...invoice, ...overrides }, supplier.vatNumber, amount);
  }

  it('escapes a slash in the invoice number', () => {
    expect(formatInformation({ number: '2027/00001' })).toContain('/10/2027\\/00001/11/');
  });

  it('joins the dates of a service period', () => {
    const period = { serviceDateFrom: '2026-12-01', serviceDateTo: '2026-12-31' };
    expect(formatInformation(period)).toContain('/31/261201261231/');
  });

  it('lists several rates that add up to the amount', () => {
    const vatByRate = [
      { rate: '8.1', net: '100.00' },
      { rate: '2.6', net: '50.00' },
    ];
    expect(formatInformation({ vatByRate, total: '159.40' })).toContain(
      '/32/8.1:100.00;2.6:50.00/',
    );
  });

  it('omits rates that rounding keeps from adding up', () => {
    const vatByRate = [
      { rate: '8.1', net: '270.00' },
      { rate: '2.6', net: '50.00' },
    ];
    expect(formatInformation({ vatByRate, total: '343.15' })).not.toContain('/32/');
  });

  it('omits the rate if the amount is not the invoice total', () => {
    expect(formatInformation({}, '311.85')).not.toContain('/32/');
  });

  it('has no VAT tags without a VAT number', () => {
    expect(formatBillingInformation(invoice, null, invoice.total)).toBe(
      '//S1/10/RE-00001/11/270107/40/0:30',
    );
  });
});

describe('formatQrBillPayload', () => {
  const listPayloadLines = bill => formatQrBillPayload(bill).split('\n');

  it('marks a bill without a reference as NON', () => {
    const bill = createBill({ invoice: { ...invoice, reference: null } });
    expect(listPayloadLines(bill).slice(27, 29)).toEqual(['NON', '']);
  });

  it('ends with the trailer if there is no billing information', () => {
    const bill = createBill({ message: 'x'.repeat(140) });
    expect(listPayloadLines(bill).slice(30)).toEqual(['EPD']);
  });

  it('stays within 997 bytes for any length of the names', () => {
    const wideAddress = { ...address, street: '€'.repeat(70), city: '€'.repeat(35) };
    const byteCounts = Array.from({ length: 70 }, (_, index) => {
      const bill = createBill({
        supplier: { ...supplier, iban: QR_IBAN, name: '€'.repeat(50), address: wideAddress },
        customer: { name: 'x'.repeat(index + 1), address: wideAddress },
        invoice: { ...invoice, reference: '210000000003139471430009017' },
        amount: '999999999.99',
      });
      return Buffer.byteLength(formatQrBillPayload(bill));
    });
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(997);
  });
});
