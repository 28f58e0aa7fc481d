import { ACCOUNTS } from '@treuva/domain/books/accounts';
import { addDays, type CalendarDate } from '@treuva/domain/dates';
import { sumMoney, ZERO } from '@treuva/domain/money';
import { createCamtFile, sumBookedEntries, type CamtEntry } from '../camtFile';
import type { DemoTeam } from './demoTeam';

/**
 * Pays one invoice and leaves three lines to review. Call it after everything else that posts to
 * account 1020, so that those lines explain the closing balance.
 */
export async function importDemoStatement(
  { operator }: DemoTeam,
  today: CalendarDate,
): Promise<void> {
  const { items: invoices } = await operator.call('listInvoices', { status: 'sent' });
  const [withReference, withoutReference] = invoices.toReversed();
  if (!withReference || !withoutReference) throw new Error('The demo needs two sent invoices');
  const entries: CamtEntry[] = [
    { date: addDays(today, -2), direction: 'debit', amount: '15.00', text: 'Kontoführungsgebühr' },
    {
      date: addDays(today, -1),
      direction: 'debit',
      amount: '186.40',
      counterparty: 'Druckerei Limmat AG',
      text: 'Visitenkarten',
    },
    {
      amount: withReference.openAmount,
      counterparty: withReference.contactName,
      reference: withReference.reference,
    },
    {
      amount: withoutReference.openAmount,
      counterparty: withoutReference.contactName,
      text: 'Ihre Rechnung, besten Dank',
    },
  ];

  const { iban } = await operator.call('getCompany');
  const { items: balances } = await operator.call('getBalances', { to: today });
  const bookBalance = balances.find(row => row.account === ACCOUNTS.bank)?.balance ?? ZERO;
  const closingBalance = sumMoney([bookBalance, sumBookedEntries(entries)]);
  const file = createCamtFile(entries, { date: today, iban: iban ?? undefined, closingBalance });
  await operator.upload('importBankStatement', file);
}
