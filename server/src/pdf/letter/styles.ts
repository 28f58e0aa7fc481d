import { PDF_COLORS } from '../document';
import { FONTS } from '../fonts';
import type { TextStyle } from '../text';

const body: TextStyle = { font: FONTS.regular, size: 9, lineHeight: 13, color: PDF_COLORS.text };
const strong: TextStyle = { ...body, font: FONTS.bold };
const secondary: TextStyle = { ...body, color: PDF_COLORS.secondaryText };

// PDFKit caches no layout for text with explicit features, so the costly defaults are turned off.
// It accepts this object form, which @types/pdfkit omits.
const TABULAR_FIGURES = {
  tnum: true,
  calt: false,
  ccmp: false,
  kern: false,
  mark: false,
  mkmk: false,
} as unknown as TextStyle['features'];

export const STYLES = {
  body,
  strong,
  secondary,
  figure: { ...body, features: TABULAR_FIGURES },
  recipient: { ...body, size: 10, lineHeight: 14 },
  total: { ...strong, size: 10.5 },
  totalFigure: { ...strong, size: 10.5, features: TABULAR_FIGURES },
  title: { ...strong, size: 16, lineHeight: 21 },
  wordmark: { ...strong, size: 17, lineHeight: 21, color: PDF_COLORS.brand },
  columnHeading: { ...strong, size: 8, lineHeight: 11, color: PDF_COLORS.secondaryText },
  footer: { ...secondary, size: 7.5, lineHeight: 10 },
  watermark: { ...strong, size: 84, lineHeight: 100, color: PDF_COLORS.brand },
} satisfies Record<string, TextStyle>;
