import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont, type Font } from 'fontkit';

/**
 * Our Inter files have tabular digits and no OpenType layout tables, because applying those takes
 * most of a PDF's CPU time. docs/third-party.md shows how they are made.
 */
export const EMBEDDED_FONTS = {
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  slipExtendedLatin: 'LiberationSans-Regular',
} as const;
type EmbeddedFontName = (typeof EMBEDDED_FONTS)[keyof typeof EMBEDDED_FONTS];

/** The QR-bill standard does not allow Inter on the slip. Every PDF reader has Helvetica. */
export const FONTS = {
  ...EMBEDDED_FONTS,
  slipRegular: 'Helvetica',
  slipBold: 'Helvetica-Bold',
} as const;
export type FontName = (typeof FONTS)[keyof typeof FONTS];

// server/src and server/dist are equally deep, so this path holds for both.
const FONT_DIRECTORY = path.join(import.meta.dirname, '../../assets/fonts');

const loadedFonts: Partial<Record<EmbeddedFontName, Font>> = {};

/** Parses each font once per process, because parsing costs more than drawing an invoice. */
export function loadFont(name: EmbeddedFontName): Font {
  loadedFonts[name] ??= createFont(readFileSync(path.join(FONT_DIRECTORY, `${name}.ttf`))) as Font;
  return loadedFonts[name];
}
