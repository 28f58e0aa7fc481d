import { PDF_COLORS } from './document';
import { FONTS } from './fonts';
import type { TextStyle } from './text';

const body: TextStyle = { font: FONTS.regular, size: 9, lineHeight: 13, color: PDF_COLORS.text };
const strong: TextStyle = { ...body, font: FONTS.bold };
const secondary: TextStyle = { ...body, color: PDF_COLORS.secondaryText };

const REPORT_SIZE = { size: 8.5, lineHeight: 12 };

export const STYLES = {
  body,
  strong,
  secondary,
  recipient: { ...body, size: 10, lineHeight: 14 },
  total: { ...strong, size: 10.5 },
  title: { ...strong, size: 16, lineHeight: 21 },
  wordmark: { ...strong, size: 15, lineHeight: 20, color: PDF_COLORS.brand },
  columnHeading: { ...strong, size: 8, lineHeight: 11, color: PDF_COLORS.secondaryText },
  footer: { ...secondary, size: 7.5, lineHeight: 10 },
  reportBody: { ...body, ...REPORT_SIZE },
  reportStrong: { ...strong, ...REPORT_SIZE },
  reportDetail: { ...secondary, ...REPORT_SIZE },
  reportHeading: { ...strong, size: 10.5, lineHeight: 18, color: PDF_COLORS.brand },
} satisfies Record<string, TextStyle>;
