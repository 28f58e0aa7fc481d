import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input, Output } from '@treuva/domain/contract/endpoints';
import type { DeliveryMethod, Invoice } from '@treuva/domain/contract/invoices';
import type { ReminderOutcome } from '@treuva/domain/contract/reminders';
import { assertDeliverable } from '@treuva/domain/deliveries/recipient';
import { ApiError, createNotFoundError } from '@treuva/domain/errors/apiError';
import type { InvoiceState } from '@treuva/domain/invoices/changes';
import {
  createReminderContent,
  planReminder,
  type ReminderPlan,
} from '@treuva/domain/reminders/reminders';
import { lockLedger, type LedgerContext } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { queueDelivery } from '../deliveries/queueDelivery';
import { lockInvoice, lockInvoices } from '../invoices/invoiceRows';
import { getInvoice } from '../invoices/queries';
import { saveInvoiceChanges } from '../invoices/saveChanges';

interface AddressedReminder extends ReminderPlan {
  sourceId: string;
  contact: Contact;
  method: DeliveryMethod;
}

/** Writes nothing, so a rejection leaves the transaction usable. */
async function prepareReminder(
  ledger: LedgerContext,
  invoice: InvoiceState,
  delivery?: DeliveryMethod,
): Promise<AddressedReminder> {
  const plan = planReminder(invoice, ledger.company, ledger.today);
  const contact = await getContact(ledger, { id: invoice.contactId });
  const method = delivery ?? (contact.email ? 'email' : 'share');
  assertDeliverable(method, contact);
  return { ...plan, sourceId: crypto.randomUUID(), contact, method };
}

async function saveReminders(ledger: LedgerContext, plans: AddressedReminder[]): Promise<void> {
  const { db, companyId, now } = ledger;
  await saveInvoiceChanges(ledger, plans);
  for (const plan of plans) {
    const { contact, method, reminder, sourceId: id } = plan;
    const invoiceId = plan.invoice.id;
    const content = createReminderContent(plan, contact);
    const { id: deliveryId } = await queueDelivery(ledger, {
      invoiceId,
      method,
      recipient: contact.email,
      content,
    });
    await db
      .insertInto('reminders')
      .values({ ...reminder, id, companyId, invoiceId, deliveryId, sentAt: now })
      .execute();
  }
}

export async function sendReminder(
  context: WriteContext,
  { id, delivery }: Input<'sendReminder'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const invoice = await lockInvoice(ledger, id);
  await saveReminders(ledger, [await prepareReminder(ledger, invoice, delivery)]);
  return getInvoice(ledger, { id });
}

export async function sendReminders(
  context: WriteContext,
  { invoiceIds }: Input<'sendReminders'>,
): Promise<Output<'sendReminders'>> {
  const ledger = await lockLedger(context);
  const invoices = await lockInvoices(ledger, invoiceIds);
  const plans: AddressedReminder[] = [];
  const outcomes: ReminderOutcome[] = [];
  for (const invoiceId of new Set(invoiceIds)) {
    const invoice = invoices.get(invoiceId);
    if (!invoice) throw createNotFoundError();
    try {
      plans.push(await prepareReminder(ledger, invoice, 'email'));
      outcomes.push({ invoiceId, error: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcomes.push({ invoiceId, error: error.toBody() });
    }
  }
  await saveReminders(ledger, plans);
  return { items: outcomes };
}
