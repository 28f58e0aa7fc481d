import fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractText } from '../../../dev/pdfInspection';
import { convertBoxToPoints, createPdfDocument, finishPdfDocument } from './document';
import { listPaymentPartVariants, listReceiptVariants } from './paymentSlip/information';
import { SLIP_LABELS } from './paymentSlip/labels';
import { STYLES } from './styles';
import { drawFittedText, truncateText, wrapText } from './text';

function wrapBodyText(text, maxWidth) {
  return wrapText(createPdfDocument(), { text, style: STYLES.body }, maxWidth);
}

it('keeps a letter extractable that an earlier document used only within an accented one', async () => {
  await finishPdfDocument(createPdfDocument().text('ŵŷž'));
  expect(await extractText(await finishPdfDocument(createPdfDocument().text('wyz')))).toBe('wyz');
});

it('wraps any text within the width without losing a character', () => {
  const texts = fc.string({ maxLength: 200, size: 'max' });
  const property = fc.property(texts, fc.integer({ min: 20, max: 400 }), (text, maxWidth) => {
    const lines = wrapBodyText(text, maxWidth);
    expect(lines.map(line => line.text).join('')).toBe(text);
    expect(Math.max(...lines.map(line => line.width))).toBeLessThanOrEqual(maxWidth);
  });
  fc.assert(property, { seed: 1 });
});

it('prints a question mark for a letter that the font lacks, and nothing for an emoji', () => {
  expect(wrapBodyText('東京🎉 AG', 400)).toMatchObject([{ text: '?? AG' }]);
});

it('keeps an amount on the line of its currency', () => {
  const lines = wrapBodyText('über CHF 1’250.00', 62);
  expect(lines.map(line => line.text)).toEqual(['über ', 'CHF 1’250.00']);
});

it('gives all digits the same width, so that columns of amounts align', () => {
  const widths = wrapBodyText([...'0123456789'].join('\n'), 400).map(line => line.width);
  expect(new Set(widths).size).toBe(1);
});

it('ends a truncated line with an ellipsis', () => {
  const paragraph = { text: 'Muster Holding AG', style: STYLES.body };
  expect(truncateText(createPdfDocument(), paragraph, 50)).toMatchObject([{ text: 'Muster…' }]);
});

it.each([
  ['receipt', listReceiptVariants, { width: 52, height: 55 }],
  ['payment part', listPaymentPartVariants, { width: 87, height: 85 }],
])('fits the longest permitted addresses into the %s', (_, listVariants, size) => {
  const createWideText = length => 'W'.repeat(length);
  const party = {
    name: createWideText(70),
    address: {
      street: createWideText(70),
      buildingNumber: createWideText(16),
      zip: createWideText(16),
      city: createWideText(35),
      country: 'LI',
    },
  };
  const bill = {
    iban: 'CH4431999123000889012',
    reference: '210000000003139471430009017',
    creditor: party,
    debtor: party,
    message: createWideText(140),
    billingInformation: null,
  };
  const box = convertBoxToPoints({ x: 0, y: 0, ...size });
  const bottom = drawFittedText(createPdfDocument(), listVariants(bill, SLIP_LABELS.fr), box);
  expect(bottom).toBeLessThanOrEqual(box.height);
});
