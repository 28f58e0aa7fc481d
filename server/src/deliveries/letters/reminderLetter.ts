import { addDays, formatDate } from '@treuva/domain/dates';
import type { ReminderContent } from '@treuva/domain/deliveries/content';
import { formatChf, negateMoney, subtractMoney, sumMoney } from '@treuva/domain/money';
import { createQrBill } from '@treuva/domain/qrBill/qrBill';
import { REMINDER_INTERVAL_DAYS } from '@treuva/domain/reminders/reminders';
import type { Letter } from '../../pdf/letter/letter';
import type { DocumentTexts } from '../texts/documentTexts';
import { TEXTS_BY_LANGUAGE } from '../texts/textsByLanguage';
import type { DocumentSource, MailableDocument, PrintedInvoice } from './documentSource';
import { composePaymentBlock, toParagraphBlocks } from './mailBlocks';
import { composeParties } from './parties';
import { formatAmounts, formatFeeLabel, omitZeroAmounts } from './subtotals';

/** Returns the rows that add up to the open amount. */
function listBalanceRows(invoice: PrintedInvoice, content: ReminderContent, texts: DocumentTexts) {
  const { number, issueDate, dueDate, total } = invoice;
  const payments = negateMoney(content.paidAmount);
  const otherCredits = subtractMoney(
    content.openAmount,
    sumMoney([total, content.feeTotal, payments]),
  );
  return omitZeroAmounts([
    [texts.reminder.formatInvoice(number, formatDate(issueDate), formatDate(dueDate)), total],
    [formatFeeLabel(invoice, texts), content.feeTotal],
    [texts.reminder.payments, payments],
    [texts.reminder.otherCredits, otherCredits],
  ]);
}

export function composeReminder(
  { invoice, supplier }: DocumentSource,
  content: ReminderContent,
): MailableDocument {
  const { customer, date, openAmount } = content;
  const texts = TEXTS_BY_LANGUAGE[customer.language];
  const { labels, reminder } = texts;
  const levelTexts = reminder.levels[content.level - 1];
  if (!levelTexts) throw new RangeError(`No texts for reminder level ${content.level}`);

  const title = `${levelTexts.title} ${invoice.number}`;
  const deadline = formatDate(addDays(date, REMINDER_INTERVAL_DAYS));
  const request = levelTexts.formatRequest(deadline);
  const letter: Letter = {
    ...composeParties({ supplier, customer, language: customer.language }),
    facts: [
      [labels.date, formatDate(date)],
      [labels.invoiceNumber, invoice.number],
      [labels.invoiceDate, formatDate(invoice.issueDate)],
      [labels.payableBy, deadline],
    ],
    title,
    openingParagraphs: [texts.greeting, request],
    table: null,
    subtotals: formatAmounts(listBalanceRows(invoice, content, texts)),
    total: [reminder.openAmount, formatChf(openAmount)],
    closingParagraphs: [reminder.disregardIfPaid, `${texts.signOff}\n${supplier.name}`],
    watermark: null,
    qrBill: createQrBill({ supplier, customer, invoice, amount: openAmount, message: title }),
  };
  const mailBlocks = [
    ...toParagraphBlocks([request]),
    composePaymentBlock(letter, texts),
    ...toParagraphBlocks([`${reminder.mailAttachmentNote} ${reminder.disregardIfPaid}`]),
  ];
  return { letter, logoFileId: supplier.logoFileId, date, mailBlocks };
}
