import { convertBoxToPoints, convertMmToPoints, type Box, type PdfDocument } from '../document';
import { STYLES } from '../styles';
import { drawFittedText, drawLines, wrapText, type Paragraph } from '../text';
import type { LabeledValue, Letter } from './letter';

export const LOGO_BOX = convertBoxToPoints({ x: 20, y: 15, width: 64, height: 24 });
const SENDER_BOX = convertBoxToPoints({ x: 20, y: 14, width: 172, height: 35 });
const SENDER_BOX_BESIDE_LOGO = convertBoxToPoints({ x: 122, y: 14, width: 70, height: 35 });
const FACTS_BOX = convertBoxToPoints({ x: 20, y: 56, width: 88, height: 28 });
/** Shows through the right-hand window of a Swiss C5 or C5/6 envelope. */
const RECIPIENT_BOX = convertBoxToPoints({ x: 122, y: 56, width: 70, height: 30 });
const FACT_LABEL_WIDTH = convertMmToPoints(38);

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

/** Without a logo, the sender takes its position and the name is set as a wordmark. */
function drawSender(document: PdfDocument, letter: Letter, logo: Buffer | null): void {
  const paragraphs = [
    { text: letter.senderName, style: logo ? STYLES.strong : STYLES.wordmark },
    ...letter.senderLines.map(text => ({ text, style: STYLES.secondary })),
  ];
  if (logo) {
    document.image(logo, LOGO_BOX.x, LOGO_BOX.y, { fit: [LOGO_BOX.width, LOGO_BOX.height] });
  }
  drawShrinkingText(document, paragraphs, logo ? SENDER_BOX_BESIDE_LOGO : SENDER_BOX);
}

export function drawLetterhead(document: PdfDocument, letter: Letter, logo: Buffer | null): void {
  const recipient = letter.recipientLines.map(text => ({ text, style: STYLES.recipient }));
  drawSender(document, letter, logo);
  drawShrinkingText(document, recipient, RECIPIENT_BOX);
  drawFacts(document, letter.facts);
}
