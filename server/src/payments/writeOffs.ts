import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { planWriteOff, planWriteOffReversal } from '@treuva/domain/payments/writeOffs';
import type { WriteContext } from '../context';
import { adjustInvoice } from '../invoices/adjustInvoice';

export function writeOffInvoice(
  context: WriteContext,
  { id, account, reason }: Input<'writeOffInvoice'>,
): Promise<Invoice> {
  return adjustInvoice(context, id, (invoice, rows) =>
    planWriteOff(invoice, { rows, account, reason }, context.today),
  );
}

export function undoWriteOff(
  context: WriteContext,
  { id }: Input<'undoWriteOff'>,
): Promise<Invoice> {
  return adjustInvoice(context, id, (invoice, rows) =>
    planWriteOffReversal(invoice, rows, context.today),
  );
}
