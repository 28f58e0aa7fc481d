import { formatAddressLines } from '@treuva/domain/address';
import type { QrBill, QrBillParty } from '@treuva/domain/qrBill/qrBill';
import { formatIban } from '@treuva/domain/swiss/iban';
import { formatReference } from '@treuva/domain/swiss/reference';
import { FONTS, type FontName } from '../fonts';
import type { Paragraph, TextStyle } from '../text';
import type { SlipLabels } from './labels';

interface Section {
  heading: string;
  values: string[];
}

const MIN_FONT_SIZE = 6;

export function createSlipStyle(font: FontName, size: number, lineHeight = size + 1): TextStyle {
  return { font, size, lineHeight, color: 'black' };
}

/** Headings are 2 points smaller than values, and a blank line separates the sections. */
export function styleSections(sections: Section[], valueSize: number): Paragraph[] {
  const valueStyle = createSlipStyle(FONTS.slipRegular, valueSize);
  const headingSize = Math.max(valueSize - 2, MIN_FONT_SIZE);
  const headingStyle = createSlipStyle(FONTS.slipBold, headingSize, valueStyle.lineHeight);
  return sections
    .flatMap(({ heading, values }) => [
      { text: '', style: valueStyle },
      { text: heading, style: headingStyle },
      ...values.map(text => ({ text, style: valueStyle })),
    ])
    .slice(1);
}

function listSections(
  bill: QrBill,
  labels: SlipLabels,
  { showsStreets = true, showsMessage = false } = {},
): Section[] {
  const formatParty = ({ name, address }: QrBillParty) => [
    name,
    ...formatAddressLines(showsStreets ? address : { ...address, street: '', buildingNumber: '' }),
  ];
  return [
    { heading: labels.account, values: [formatIban(bill.iban), ...formatParty(bill.creditor)] },
    bill.reference !== null && {
      heading: labels.reference,
      values: [formatReference(bill.reference)],
    },
    showsMessage && {
      heading: labels.additionalInformation,
      values: [bill.message, bill.billingInformation].filter(text => text !== null),
    },
    bill.debtor
      ? { heading: labels.payableBy, values: formatParty(bill.debtor) }
      : { heading: labels.payableByBlank, values: [] },
  ].filter(section => section !== false);
}

/** From the standard layout to the most compact. The receipt alone may leave out the streets. */
export function listReceiptVariants(bill: QrBill, labels: SlipLabels): Paragraph[][] {
  const shortSections = listSections(bill, labels, { showsStreets: false });
  return [
    styleSections(listSections(bill, labels), 8),
    ...[8, 7, MIN_FONT_SIZE].map(size => styleSections(shortSections, size)),
  ];
}

/** From the standard layout to the most compact. */
export function listPaymentPartVariants(bill: QrBill, labels: SlipLabels): Paragraph[][] {
  const sections = listSections(bill, labels, { showsMessage: true });
  return [10, 9, 8, 7, MIN_FONT_SIZE].map(size => styleSections(sections, size));
}
