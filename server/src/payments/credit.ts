import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import type { CustomerCredit } from '@treuva/domain/contract/payments';
import { negateMoney, subtractMoney } from '@treuva/domain/money';
import { planCreditApplication, planCreditRefund } from '@treuva/domain/payments/credit';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { CompanyContext, WriteContext } from '../context';
import { lockInvoice } from '../invoices/invoiceRows';
import { getInvoice } from '../invoices/queries';
import { sumCustomerCredit } from './queries';
import { savePayments } from './recordPayments';

export async function getCredit(
  context: CompanyContext,
  input: Input<'getCredit'>,
): Promise<CustomerCredit> {
  const contact = await getContact(context, input);
  return { balance: await sumCustomerCredit(context, contact.id) };
}

export async function applyCredit(
  context: WriteContext,
  { id, amount }: Input<'applyCredit'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const invoice = await lockInvoice(ledger, id);
  const creditBalance = await sumCustomerCredit(ledger, invoice.contactId);
  const plan = planCreditApplication(invoice, { creditBalance, amount }, ledger.today);
  await savePayments(ledger, [plan]);
  return getInvoice(ledger, { id });
}

export async function refundCredit(
  context: WriteContext,
  { id: contactId, ...refund }: Input<'refundCredit'>,
): Promise<CustomerCredit> {
  const ledger = await lockLedger(context);
  const { db, companyId, today } = ledger;
  const { amount } = refund;
  const { name } = await getContact(ledger, { id: contactId });
  const creditBalance = await sumCustomerCredit(ledger, contactId);
  const entry = planCreditRefund(creditBalance, refund, today);

  const sourceId = crypto.randomUUID();
  await postEntry(ledger, { ...entry, sourceId, note: entry.note ?? name });
  await db
    .insertInto('creditMovements')
    .values({ companyId, contactId, sourceId, date: entry.date, amount: negateMoney(amount) })
    .execute();
  await recordActivity(ledger, { type: 'credit_refunded', subject: name, amount });
  return { balance: subtractMoney(creditBalance, amount) };
}
