import { formatDate } from '@treuva/domain/dates';
import type { CancellationContent } from '@treuva/domain/deliveries/content';
import { formatChf, isPositive, negateMoney, sumMoney } from '@treuva/domain/money';
import type { Letter } from '../../pdf/letter/letter';
import { TEXTS_BY_LANGUAGE } from '../texts/textsByLanguage';
import type { DocumentSource, MailableDocument } from './documentSource';
import { toParagraphBlocks } from './mailBlocks';
import { composeParties } from './parties';
import { formatAmounts, formatFeeLabel, listSubtotals, omitZeroAmounts } from './subtotals';

/** VAT Act art. 27 accepts a correction only if it names the original invoice and revokes it. */
export function composeCancellation(
  { invoice, supplier }: DocumentSource,
  content: CancellationContent,
): MailableDocument {
  const { customer, date, feeTotal, paidAmount } = content;
  const texts = TEXTS_BY_LANGUAGE[customer.language];
  const { labels, cancellation } = texts;

  const issueDate = formatDate(invoice.issueDate);
  const revocation = cancellation.formatRevocation(
    invoice.number,
    issueDate,
    formatChf(invoice.total),
  );
  const notes = [
    ...(isPositive(invoice.vatTotal) ? [cancellation.inputTaxNote] : []),
    isPositive(paidAmount)
      ? cancellation.formatCredit(formatChf(paidAmount))
      : cancellation.nothingToPay,
  ];
  const revokedRows = [
    ...listSubtotals(invoice, texts),
    ...omitZeroAmounts([[formatFeeLabel(invoice, texts), feeTotal]]),
  ];
  const letter: Letter = {
    ...composeParties({ supplier, customer, language: customer.language }),
    facts: [
      [labels.date, formatDate(date)],
      [labels.invoiceNumber, invoice.number],
      [labels.invoiceDate, issueDate],
    ],
    title: `${cancellation.title} ${invoice.number}`,
    openingParagraphs: [texts.greeting, revocation],
    table: null,
    subtotals: formatAmounts(revokedRows.map(([label, amount]) => [label, negateMoney(amount)])),
    total: [cancellation.total, formatChf(negateMoney(sumMoney([invoice.total, feeTotal])))],
    closingParagraphs: [...notes, `${texts.signOff}\n${supplier.name}`],
    watermark: null,
    qrBill: null,
  };
  const mailBlocks = toParagraphBlocks([revocation, ...notes]);
  return { letter, logoFileId: supplier.logoFileId, date, mailBlocks };
}
