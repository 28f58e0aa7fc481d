import type { Invoice } from '@treuva/domain/contract/invoices';
import type { EffectiveRow, InvoiceChange, InvoiceState } from '@treuva/domain/invoices/changes';
import { findEffectiveRows } from '../books/effectiveRows';
import { lockLedger } from '../books/ledger';
import type { WriteContext } from '../context';
import { lockInvoice } from './invoiceRows';
import { getInvoice } from './queries';
import { saveInvoiceChanges } from './saveChanges';

/** Carries out an action that has no record of its own besides its postings and history event. */
export async function adjustInvoice(
  context: WriteContext,
  id: string,
  planChange: (invoice: InvoiceState, rows: EffectiveRow[]) => InvoiceChange,
): Promise<Invoice> {
  const ledger = await lockLedger(context);
  const invoice = await lockInvoice(ledger, id);
  const change = planChange(invoice, await findEffectiveRows(ledger, { invoiceId: id }));
  await saveInvoiceChanges(ledger, [{ ...change, sourceId: crypto.randomUUID() }]);
  return getInvoice(ledger, { id });
}
