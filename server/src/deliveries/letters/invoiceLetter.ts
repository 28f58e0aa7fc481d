import { formatDate } from '@treuva/domain/dates';
import { listServiceDates } from '@treuva/domain/invoices/servicePeriod';
import { formatChf, isPositive } from '@treuva/domain/money';
import { createQrBill } from '@treuva/domain/qrBill/qrBill';
import type { LabeledValue, Letter } from '../../pdf/letter/letter';
import type { DocumentTexts } from '../texts/documentTexts';
import { TEXTS_BY_LANGUAGE } from '../texts/textsByLanguage';
import type {
  CustomerDocument,
  DocumentSource,
  DraftSource,
  MailableDocument,
} from './documentSource';
import { composeLineTable } from './lineTable';
import { composePaymentBlock, toParagraphBlocks } from './mailBlocks';
import { composeParties } from './parties';
import { formatAmounts, listSubtotals } from './subtotals';

function listDateFacts(invoice: DraftSource['invoice'], { labels }: DocumentTexts): LabeledValue[] {
  const facts: LabeledValue[] = [[labels.invoiceDate, formatDate(invoice.issueDate)]];
  const serviceDates = listServiceDates(invoice).map(formatDate);
  if (serviceDates.length > 0) {
    const label = serviceDates.length === 1 ? labels.serviceDate : labels.servicePeriod;
    facts.push([label, serviceDates.join(' – ')]);
  }
  if (isPositive(invoice.total)) facts.push([labels.payableBy, formatDate(invoice.dueDate)]);
  return facts;
}

/** The parts that a draft's preview shares with the issued invoice. */
function composeBody(
  source: DraftSource,
  texts: DocumentTexts,
): Omit<Letter, 'title' | 'watermark' | 'qrBill'> {
  const { invoice } = source;
  const totalLabel = isPositive(invoice.vatTotal) ? texts.totals.totalWithVat : texts.totals.total;
  const paymentTerms = isPositive(invoice.total)
    ? texts.invoice.formatPaymentTerms(formatDate(invoice.dueDate))
    : texts.invoice.nothingToPay;
  const subtotals = listSubtotals(invoice, texts);
  const subtotalRepeatsTotal = subtotals.length === 1 && !isPositive(invoice.discountTotal);
  return {
    ...composeParties(source),
    facts: listDateFacts(invoice, texts),
    openingParagraphs: invoice.message ? [invoice.message] : [],
    table: composeLineTable(invoice, texts),
    subtotals: subtotalRepeatsTotal ? [] : formatAmounts(subtotals),
    total: [totalLabel, formatChf(invoice.total)],
    closingParagraphs: [paymentTerms],
  };
}

export function composeDraft(source: DraftSource): CustomerDocument {
  const texts = TEXTS_BY_LANGUAGE[source.language];
  const letter: Letter = {
    ...composeBody(source, texts),
    title: texts.invoice.draftTitle,
    watermark: texts.invoice.draftWatermark,
    qrBill: null,
  };
  return { letter, logoFileId: source.supplier.logoFileId };
}

export function composeInvoice(source: DocumentSource): MailableDocument {
  const { invoice, supplier } = source;
  const texts = TEXTS_BY_LANGUAGE[source.language];
  const title = `${texts.invoice.title} ${invoice.number}`;
  const body = composeBody(source, texts);
  const letter: Letter = {
    ...body,
    facts: [[texts.labels.invoiceNumber, invoice.number], ...body.facts],
    title,
    watermark: null,
    qrBill: createQrBill({ ...source, amount: invoice.total, message: title }),
  };
  const mailBlocks = [
    ...toParagraphBlocks([texts.invoice.mailIntroduction, ...letter.openingParagraphs]),
    composePaymentBlock(letter, texts),
  ];
  return { letter, logoFileId: supplier.logoFileId, date: invoice.issueDate, mailBlocks };
}
