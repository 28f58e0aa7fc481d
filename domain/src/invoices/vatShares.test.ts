import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateBalances } from '../books/postings';
import { negateMoney } from '../money';
import { VAT_RATES } from '../vatRates';
import { calculateTotals } from './totals';
import { createChargePostings } from './vatShares';

const amountArbitrary = fc
  .integer({ min: 5, max: 10_000_000 })
  .map(centimes => (centimes / 100).toFixed(2));
const totalsArbitrary = fc
  .array(fc.record({ unitPrice: amountArbitrary, vatRate: fc.constantFrom(...VAT_RATES) }), {
    minLength: 1,
  })
  .map(lines =>
    calculateTotals(
      lines.map(line => ({ ...line, quantity: '1', discountPct: '0' })),
      true,
    ),
  );

function calculateChargeBalances(totals, amount) {
  return calculateBalances(createChargePostings(totals, { kind: 'fee', account: '3600', amount }));
}

it('splits any amount over the VAT rates without losing a centime', () => {
  const property = fc.property(totalsArbitrary, amountArbitrary, (totals, amount) => {
    expect(calculateChargeBalances(totals, amount)['1100']).toBe(amount);
  });
  fc.assert(property, { seed: 1 });
});

it("splits an invoice's total into exactly the VAT that it charged", () => {
  const property = fc.property(totalsArbitrary, totals => {
    const vatBalance = calculateChargeBalances(totals, totals.total)['2200'] ?? '0.00';
    expect(negateMoney(vatBalance)).toBe(totals.vatTotal);
  });
  fc.assert(property, { seed: 2 });
});

it.each([
  { deposit: '1000.00', amount: '20.00', expectedVat: '-1.50' },
  { deposit: '1080.00', amount: '20.00', expectedVat: '-1.50' },
  { deposit: '1000.00', amount: '81.00', expectedVat: '-6.07' },
])(
  'gives a deducted deposit of $deposit no share of $amount',
  ({ deposit, amount, expectedVat }) => {
    const totals = calculateTotals(
      [
        { quantity: '1', unitPrice: '1000.00', discountPct: '0', vatRate: '8.1' },
        { quantity: '-1', unitPrice: deposit, discountPct: '0', vatRate: '0' },
      ],
      true,
    );
    expect(calculateChargeBalances(totals, amount)['2200']).toBe(expectedVat);
  },
);
