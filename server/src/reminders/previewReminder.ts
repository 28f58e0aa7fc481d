import type { Input, Output } from '@treuva/domain/contract/endpoints';
import { createReminderContent, planReminder } from '@treuva/domain/reminders/reminders';
import { getCompany } from '../company/queries';
import { getContact } from '../contacts/queries';
import type { MemberContext } from '../context';
import { previewCustomerDocument } from '../deliveries/previews';
import { getInvoiceRow } from '../invoices/invoiceRows';

export async function previewReminder(
  context: MemberContext,
  { id, ...pageOptions }: Input<'previewReminder'>,
): Promise<Output<'previewReminder'>> {
  const invoice = await getInvoiceRow(context, id);
  const plan = planReminder(invoice, await getCompany(context), context.today);
  const contact = await getContact(context, { id: invoice.contactId });
  const content = createReminderContent(plan, contact);
  const preview = await previewCustomerDocument(context, id, content, pageOptions);
  const { level, fee: feeChf, openAmount } = content;
  return { ...preview, reminder: { invoice, level, feeChf, openAmount, recipient: contact.email } };
}
