import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { planFeeWaiver } from '@treuva/domain/reminders/reminders';
import type { WriteContext } from '../context';
import { adjustInvoice } from '../invoices/adjustInvoice';

export function waiveFees(context: WriteContext, { id }: Input<'waiveFees'>): Promise<Invoice> {
  return adjustInvoice(context, id, (invoice, rows) => planFeeWaiver(invoice, rows, context.today));
}
