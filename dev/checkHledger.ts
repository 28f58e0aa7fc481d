// Usage: node --import tsx dev/checkHledger.ts
// Builds the demo company through the real server and has hledger recompute its books.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays, toZurichDate, type DateRange } from '@treuva/domain/dates';
import { getFiscalYear, getFiscalYearRange } from '@treuva/domain/fiscalYear';
import { isZero, negateMoney, sumMoney, toMoney, type Money } from '@treuva/domain/money';
import Papa from 'papaparse';
import type { ApiClient } from './apiClient';
import { createDatabase, dropDatabase, generateDatabaseName } from './databases';
import { seedDemoCompany } from './demo/demoCompany';
import { startLocalServer, type LocalServer } from './localServer';

/** Returns the balances other than zero by account number. `--strict` rejects undeclared accounts. */
function readHledgerBalances(journal: Buffer, query: string[] = []): Record<string, Money> {
  const options = ['--file=-', '--strict', '--no-total', '--output-format=csv'];
  const csv = execFileSync('hledger', ['balance', ...options, ...query], {
    input: journal,
    encoding: 'utf8',
    // hledger decodes its input by the locale.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const { data } = Papa.parse<{ account: string; balance: string }>(csv.trim(), { header: true });
  return Object.fromEntries(
    data.map(row => [row.account.slice(0, 4), toMoney(row.balance.replace(' CHF', ''))]),
  );
}

async function postEntryWithHledgerSyntax(client: ApiClient): Promise<void> {
  await client.call('createAccount', { number: '6501', name: '(Büro): "A" ; type: Asset = 5 CHF' });
  await client.call('createManualEntry', {
    note: '* (1) | Đorđević ; date:1999-01-01',
    rows: [{ debitAccount: '6501', creditAccount: '1020', amount: '1234567.05', vatRate: '8.1' }],
  });
}

async function compareStatements(client: ApiClient, journal: Buffer, { from, to }: DateRange) {
  const sumBalances = (...query: string[]) =>
    sumMoney(Object.values(readHledgerBalances(journal, [...query, `--end=${addDays(to, 1)}`])));

  const { result } = await client.call('getIncomeStatement', { from, to });
  assert.equal(result, negateMoney(sumBalances('type:RX', `--begin=${from}`)));

  const { assets, liabilitiesAndEquity } = await client.call('getBalanceSheet', { to });
  const expectedTotal = sumBalances('type:A');
  assert.equal(assets.at(-1)?.amount, expectedTotal);
  assert.equal(liabilitiesAndEquity.at(-1)?.amount, expectedTotal);
}

async function compareBooks(server: LocalServer): Promise<void> {
  const { owner } = await seedDemoCompany(server);
  await postEntryWithHledgerSyntax(owner);
  const journal = await owner.download('exportJournal', { format: 'hledger' });

  const balances = (await owner.call('getBalances')).items.filter(row => !isZero(row.balance));
  assert.deepEqual(
    readHledgerBalances(journal),
    Object.fromEntries(balances.map(row => [row.account, row.balance])),
  );

  const { fiscalYearStart } = await owner.call('getCompany');
  const currentYear = getFiscalYear(toZurichDate(server.clock.now()), fiscalYearStart);
  for (const year of [currentYear - 2, currentYear - 1, currentYear]) {
    await compareStatements(owner, journal, getFiscalYearRange(year, fiscalYearStart));
  }

  const { difference, rowCount } = await owner.call('verifyBooks');
  assert.equal(difference, null);
  console.log(`hledger agrees on ${balances.length} balances and 3 years from ${rowCount} rows.`);
}

const databaseName = generateDatabaseName('treuva_hledger');
const databaseUrl = await createDatabase(databaseName);
const filesDirectory = await mkdtemp(path.join(tmpdir(), 'treuva-hledger-'));
try {
  const server = await startLocalServer({ databaseUrl, filesDirectory, runsJobs: false });
  await compareBooks(server).finally(() => server.stop());
} finally {
  await dropDatabase(databaseName);
  await rm(filesDirectory, { recursive: true, force: true });
}
