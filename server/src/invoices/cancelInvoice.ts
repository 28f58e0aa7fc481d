import type { Input } from '@treuva/domain/contract/endpoints';
import type { DeliveryMethod, Invoice } from '@treuva/domain/contract/invoices';
import { toAddressee } from '@treuva/domain/deliveries/content';
import { assertDeliverable } from '@treuva/domain/deliveries/recipient';
import { planCancellation } from '@treuva/domain/invoices/cancelling';
import type { InvoiceChange } from '@treuva/domain/invoices/changes';
import { ZERO } from '@treuva/domain/money';
import { findEffectiveRows } from '../books/effectiveRows';
import { lockLedger } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { queueDelivery } from '../deliveries/queueDelivery';
import { lockInvoice } from './invoiceRows';
import { getInvoice } from './queries';
import { saveInvoiceChanges } from './saveChanges';

async function queueNotice(
  context: WriteContext,
  { invoice, creditChange = ZERO }: InvoiceChange,
  method: DeliveryMethod,
) {
  const contact = await getContact(context, { id: invoice.contactId });
  assertDeliverable(method, contact);
  await queueDelivery(context, {
    invoiceId: invoice.id,
    method,
    recipient: contact.email,
    content: {
      kind: 'cancellation',
      date: context.today,
      feeTotal: invoice.feeTotal,
      paidAmount: creditChange,
      customer: toAddressee(contact),
    },
  });
}

export async function cancelInvoice(
  context: WriteContext,
  { id, reason, notice }: Input<'cancelInvoice'>,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const invoice = await lockInvoice(ledger, id);
  const rows = await findEffectiveRows(ledger, { invoiceId: id });
  const change = planCancellation(invoice, { rows, reason }, ledger.today);
  await saveInvoiceChanges(ledger, [{ ...change, sourceId: id }]);
  if (notice && invoice.status !== 'draft') await queueNotice(ledger, change, notice);
  return getInvoice(ledger, { id });
}
