import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { planWriteOff, planWriteOffReversal } from '@treuva/domain/payments/writeOffs';
import type { WriteContext } from '../context';
import { adjustInvoice } from '../invoices/adjustInvoice';

export function writeOffInvoice(
  context: WriteContext,
  input: Input<'writeOffInvoice'>,
): Promise<Invoice> {
  return adjustInvoice(context, input.id, invoice => planWriteOff(invoice, input, context.today));
}

export function undoWriteOff(
  context: WriteContext,
  { id }: Input<'undoWriteOff'>,
): Promise<Invoice> {
  return adjustInvoice(context, id, (invoice, rows) =>
    planWriteOffReversal(invoice, rows, context.today),
  );
}
