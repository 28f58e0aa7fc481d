import type { Language } from '@treuva/domain/languages';
import type { QrBill } from '@treuva/domain/qrBill/qrBill';

export type LabeledValue = [label: string, value: string];

export interface LetterRow {
  position: string;
  title: string;
  /** Printed below the title. May be empty. */
  description: string;
  /** One per right-aligned column. The last is the amount. */
  figures: string[];
}

export interface LetterTable {
  headings: LetterRow;
  rows: LetterRow[];
}

/** Every text of a business letter, translated and formatted, in reading order. */
export interface Letter {
  language: Language;
  senderName: string;
  senderLines: string[];
  recipientLines: string[];
  facts: LabeledValue[];
  title: string;
  openingParagraphs: string[];
  table: LetterTable | null;
  subtotals: LabeledValue[];
  total: LabeledValue;
  closingParagraphs: string[];
  watermark: string | null;
  qrBill: QrBill | null;
}

/** Returns the letter as plain text for the search index. */
export function formatLetterText(letter: Letter): string {
  const formatValue = (labeledValue: LabeledValue) => labeledValue.join(' ');
  return [
    letter.title,
    letter.senderName,
    ...letter.senderLines,
    ...letter.recipientLines,
    ...letter.facts.map(formatValue),
    ...letter.openingParagraphs,
    ...(letter.table?.rows ?? []).flatMap(row => [
      row.title,
      row.description,
      row.figures.join(' '),
    ]),
    ...[...letter.subtotals, letter.total].map(formatValue),
    ...letter.closingParagraphs,
    letter.qrBill?.reference,
  ]
    .filter(Boolean)
    .join('\n');
}
