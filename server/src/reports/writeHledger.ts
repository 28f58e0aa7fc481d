import { Readable } from 'node:stream';
import {
  isExpenseAccount,
  isOtherIncomeAccount,
  isRevenueAccount,
} from '@treuva/domain/books/accounts';
import { formatEntryText } from '@treuva/domain/books/descriptions';
import type { Account, JournalListRow } from '@treuva/domain/contract/books';
import type { Language } from '@treuva/domain/languages';

/** In hledger, `;` starts a comment, `:` a subaccount, and two spaces end an account name. */
function sanitizeText(text: string): string {
  return text.replace(/[\s\p{Cc};:]+/gu, ' ').trim();
}

function getAccountType(account: string): string {
  if (isRevenueAccount(account) || isOtherIncomeAccount(account)) return 'Revenue';
  if (isExpenseAccount(account)) return 'Expense';
  if (account.startsWith('1')) return 'Asset';
  return /^2[0-7]/.test(account) ? 'Liability' : 'Equity';
}

/** Streams one transaction per entry. The rows of an entry must be adjacent in `batches`. */
export function streamHledger(
  chart: Account[],
  batches: AsyncIterable<JournalListRow[]>,
  language: Language,
): Readable {
  const labels = new Map(
    chart.map(({ number, names }) => [number, sanitizeText(`${number} ${names[language]}`)]),
  );
  const formatPosting = (account: string, amount: string) =>
    `    ${labels.get(account) ?? account}  ${amount} CHF\n`;
  const formatHeader = (row: JournalListRow) =>
    `\n${row.date} (${row.entryNo}) ${sanitizeText(formatEntryText(row, language))}\n`;

  async function* generateChunks() {
    yield 'commodity 1000.00 CHF\n\n';
    for (const [number, label] of labels) {
      yield `account ${label}  ; type: ${getAccountType(number)}\n`;
    }
    let currentEntryId: string | undefined;
    for await (const rows of batches) {
      let chunk = '';
      for (const row of rows) {
        if (row.entryId !== currentEntryId) chunk += formatHeader(row);
        currentEntryId = row.entryId;
        chunk += formatPosting(row.debitAccount, row.amount);
        chunk += formatPosting(row.creditAccount, `-${row.amount}`);
      }
      yield chunk;
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
