import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import { formatDate, toZurichDate } from '@treuva/domain/dates';
import type { DocumentHeader } from '@treuva/domain/documents/document';
import { formatAmount } from '@treuva/domain/money';
import type { ReceiptSuggestion } from '@treuva/domain/receipts/suggestion';
import { i18n } from '../../i18n/i18n';

export function formatTotal(suggestion: ReceiptSuggestion | null): string | null {
  if (!suggestion?.total) return null;
  return [suggestion.currency, formatAmount(suggestion.total)].filter(Boolean).join(' ');
}

/** The date on the document, or else that of its upload, and the linked contact or supplier. */
export function describeDocument({
  suggestion,
  uploadedAt,
  linkedContactName,
}: DocumentHeader): string {
  const date = suggestion?.date ?? toZurichDate(new Date(uploadedAt));
  return [formatDate(date), linkedContactName ?? suggestion?.supplier].filter(Boolean).join(' · ');
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? i18n.t('files.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
    : i18n.t('files.megabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) });
}
