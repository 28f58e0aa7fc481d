import { formatIban } from '@treuva/domain/swiss/iban';
import { formatReference } from '@treuva/domain/swiss/reference';
import type { MailBlock } from '../../mail/mailBody';
import type { LabeledValue, Letter } from '../../pdf/letter/letter';
import type { DocumentTexts } from '../texts/documentTexts';

export function toParagraphBlocks(paragraphs: string[]): MailBlock[] {
  return paragraphs.map(text => ({ type: 'paragraph', text }));
}

/** Lists what the customer needs to pay without opening the attachment. */
export function composePaymentBlock(
  { facts, total, qrBill }: Letter,
  { labels }: DocumentTexts,
): MailBlock {
  const rows: LabeledValue[] = [...facts, total];
  if (qrBill) rows.push([labels.account, formatIban(qrBill.iban)]);
  if (qrBill?.reference) rows.push([labels.reference, formatReference(qrBill.reference)]);
  return { type: 'table', rows };
}
