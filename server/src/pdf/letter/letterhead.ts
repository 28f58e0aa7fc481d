import { convertBoxToPoints, convertMmToPoints, type Box, type PdfDocument } from '../document';
import { drawFittedText, drawLines, wrapText, type Paragraph } from '../text';
import type { LabeledValue, Letter } from './letter';
import { STYLES } from './styles';

export const LOGO_BOX = convertBoxToPoints({ x: 20, y: 15, width: 64, height: 24 });
const WORDMARK_BOX = convertBoxToPoints({ x: 20, y: 14.5, width: 90, height: 28 });
const SENDER_BOX = convertBoxToPoints({ x: 122, y: 15, width: 70, height: 28 });
const FACTS_BOX = convertBoxToPoints({ x: 20, y: 56, width: 88, height: 28 });
/** Shows through the right-hand window of a Swiss C5 or C5/6 envelope. */
const RECIPIENT_BOX = convertBoxToPoints({ x: 122, y: 56, width: 70, height: 28 });
const FACT_LABEL_WIDTH = convertMmToPoints(36);

export const LETTERHEAD_BOTTOM = convertMmToPoints(90);

const FONT_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5];

function drawShrinkingText(document: PdfDocument, paragraphs: Paragraph[], box: Box): void {
  const variants = FONT_SCALES.map(scale =>
    paragraphs.map(({ text, style }) => ({
      text,
      style: { ...style, size: style.size * scale, lineHeight: style.lineHeight * scale },
    })),
  );
  drawFittedText(document, variants, box);
}

function drawFacts(document: PdfDocument, facts: LabeledValue[]): void {
  const { x, width } = FACTS_BOX;
  let { y } = FACTS_BOX;
  for (const [label, value] of facts) {
    const labelLines = wrapText(document, { text: label, style: STYLES.secondary }, width);
    const valueLines = wrapText(
      document,
      { text: value, style: STYLES.body },
      width - FACT_LABEL_WIDTH,
    );
    drawLines(document, labelLines, { x, y });
    y = drawLines(document, valueLines, { x: x + FACT_LABEL_WIDTH, y });
  }
}

/** Without a logo, the sender's name takes its position. */
export function drawLetterhead(document: PdfDocument, letter: Letter, logo: Buffer | null): void {
  const { senderName, senderLines, recipientLines } = letter;
  if (logo) {
    document.image(logo, LOGO_BOX.x, LOGO_BOX.y, { fit: [LOGO_BOX.width, LOGO_BOX.height] });
  } else {
    drawShrinkingText(document, [{ text: senderName, style: STYLES.wordmark }], WORDMARK_BOX);
  }
  const sender = [
    { text: senderName, style: STYLES.strong },
    ...senderLines.map(text => ({ text, style: STYLES.secondary })),
  ];
  const recipient = recipientLines.map(text => ({ text, style: STYLES.recipient }));
  drawShrinkingText(document, sender, SENDER_BOX);
  drawShrinkingText(document, recipient, RECIPIENT_BOX);
  drawFacts(document, letter.facts);
}
