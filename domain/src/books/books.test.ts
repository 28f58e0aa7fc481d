import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Decimal, sumMoney, toMoney } from '../money';
import { carryResultsForward } from '../reports/balances';
import { buildBalanceSheet, buildIncomeStatement } from '../reports/statements';
import { VAT_RATES } from '../vatRates';
import { listMovableAccounts, planAccountMove } from './corrections';
import { createCostPostings } from './inputVat';
import { createManualPostings, toManualRows } from './manualEntries';
import { calculateBalances } from './postings';

const REGISTERED = { vatRegistered: true, vatRegisteredFrom: null, vatMethod: 'effective' };
const amountArbitrary = fc
  .bigInt(1n, 10n ** 11n)
  .map(centimes => toMoney(new Decimal(String(centimes)).dividedBy(100)));

function createPostings(accounts, { amount = '108.10', date = '2027-01-07', ...options } = {}) {
  const [debitAccount, creditAccount] = accounts.split('/');
  const row = { debitAccount, creditAccount, amount, vatRate: '8.1', ...options.row };
  return createManualPostings([row], { company: { ...REGISTERED, ...options.company }, date });
}

const formatPostings = postings =>
  postings.map(row => `${row.debitAccount}/${row.creditAccount} ${row.amount}`).join(', ');

describe('manual rows', () => {
  it.each([
    ['1020/3400', '1020/3400 100.00, 1020/2200 8.10'],
    ['3800/1020', '3800/1020 100.00, 2200/1020 8.10'],
    ['4000/1020', '4000/1020 100.00, 1170/1020 8.10'],
    ['6500/1020', '6500/1020 100.00, 1171/1020 8.10'],
    ['1520/1020', '1520/1020 100.00, 1171/1020 8.10'],
    ['1020/6500', '1020/6500 100.00, 1020/1171 8.10'],
  ])('splits 108.10 on %s into %s', (accounts, expected) => {
    expect(formatPostings(createPostings(accounts))).toBe(expected);
  });

  it.each([
    ['1020/3400', { vatRegistered: false }],
    ['6500/1020', { vatRegisteredFrom: '2027-02-01' }],
    ['6500/1020', { vatMethod: 'net_tax_rate' }],
  ])('posts %s gross for a company with %o', (accounts, company) => {
    expect(createPostings(accounts, { company })).toMatchObject([
      { amount: '108.10', vatRate: null },
    ]);
  });

  it('requires a VAT choice on a revenue account', () => {
    expect(() => createPostings('1020/3400', { row: { vatRate: undefined } })).toThrow(
      'rows[0].vatRate is required',
    );
  });

  it.each(['1000/1020', '3200/3400', '6500/6570', '1020/6950', '1020/1530', '1171/6500'])(
    'rejects a rate on %s',
    accounts => {
      expect(() => createPostings(accounts)).toThrow('rows[0].vatRate is not valid');
    },
  );

  it('rejects a rate before its validity', () => {
    expect(() => createPostings('1020/3400', { date: '2023-12-31' })).toThrow(
      'vatRate is not valid',
    );
  });

  it('recovers the entered row from its postings', () => {
    const accountsArbitrary = fc.constantFrom('1020/3400', '3800/1000', '4000/1020', '1000/6500');
    fc.assert(
      fc.property(
        accountsArbitrary,
        amountArbitrary,
        fc.constantFrom(null, ...VAT_RATES),
        (accounts, amount, vatRate) => {
          const [debitAccount, creditAccount] = accounts.split('/');
          const postings = createPostings(accounts, { amount, row: { vatRate } });
          expect(toManualRows(postings)).toEqual([
            { debitAccount, creditAccount, amount, vatRate },
          ]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('moving an account', () => {
  const expenseRows = createCostPostings({
    account: '6500',
    counterAccount: '2000',
    gross: '108.10',
    vatRate: '8.1',
  }).map(posting => ({ ...posting, sourceType: 'expense' }));

  it.each([
    ['6570', '6570/2000 100.00'],
    ['4000', '4000/2000 100.00, 1170/2000 8.10'],
  ])('re-enters an expense on %s as %s', (toAccount, expected) => {
    const { postings } = planAccountMove(expenseRows, expenseRows, {
      fromAccount: '6500',
      toAccount,
    });
    expect(formatPostings(postings)).toBe(expected);
  });

  it('offers no account of a payment', () => {
    const payment = { sourceType: 'payment', debitAccount: '1020', creditAccount: '1100' };
    expect(listMovableAccounts([payment])).toEqual([]);
  });
});

describe('statements of arbitrary accounts', () => {
  const accountArbitrary = fc
    .oneof(fc.integer({ min: 1000, max: 2999 }), fc.integer({ min: 3000, max: 9999 }))
    .map(String);
  const postingsArbitrary = fc.array(
    fc.record({
      debitAccount: accountArbitrary,
      creditAccount: accountArbitrary,
      amount: amountArbitrary,
    }),
  );
  const toBalanceMap = postings => new Map(Object.entries(calculateBalances(postings)));
  const sumPositions = lines =>
    sumMoney(
      lines.filter(({ type }) => type === 'position' || type === 'result').map(line => line.amount),
    );

  it('balances across a year end', () => {
    fc.assert(
      fc.property(postingsArbitrary, postingsArbitrary, (lastYear, thisYear) => {
        const previous = toBalanceMap(lastYear);
        const current = carryResultsForward(toBalanceMap([...lastYear, ...thisYear]), previous);
        const { assets, liabilitiesAndEquity } = buildBalanceSheet({ current, previous });
        expect(assets.at(-1).amount).toBe(liabilitiesAndEquity.at(-1).amount);
      }),
      { seed: 1 },
    );
  });

  it('has positions that add up to each total', () => {
    fc.assert(
      fc.property(postingsArbitrary, postings => {
        const balances = { current: toBalanceMap(postings), previous: new Map() };
        const { assets, liabilitiesAndEquity } = buildBalanceSheet(balances);
        for (const lines of [assets, liabilitiesAndEquity, buildIncomeStatement(balances).lines]) {
          expect(sumPositions(lines)).toBe(lines.at(-1).amount);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
