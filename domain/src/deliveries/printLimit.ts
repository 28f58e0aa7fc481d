import type { InvoiceLineValues } from '../contract/invoices';
import { ApiError } from '../errors/apiError';

export type LineTexts = Partial<Pick<InvoiceLineValues, 'name' | 'variantName' | 'description'>>;

/** The limits per line alone would allow an invoice that exceeds the rendering timeout. */
const MAX_PRINTED_CHARACTERS = 100_000;

export function assertPrintable(lines: readonly LineTexts[]): void {
  const texts = lines.flatMap(line => [line.name, line.variantName, line.description]);
  if (texts.join('').length > MAX_PRINTED_CHARACTERS) {
    throw new ApiError('invoice_text_too_long', { maxCharacters: MAX_PRINTED_CHARACTERS });
  }
}
