import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';

/** The item and variant names, or the description of a free-text line. */
export function getLineTitle({ name, variantName, description }: InvoiceLineValues): string {
  return [name ?? description, variantName].filter(Boolean).join(', ');
}
