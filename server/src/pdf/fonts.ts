import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont, type Font } from 'fontkit';

/**
 * Pass these to `document.font()`. Slip Sans is Liberation Sans, which the QR-bill standard allows on
 * the slip. The files have no hinting and no layout tables, because processing those doubles a PDF's
 * CPU time. docs/third-party.md shows how they are made.
 */
export const FONTS = {
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  slipRegular: 'SlipSans-Regular',
  slipBold: 'SlipSans-Bold',
} as const;
export type FontName = (typeof FONTS)[keyof typeof FONTS];

// server/src and server/dist are equally deep, so this path holds for both.
const FONT_DIRECTORY = path.join(import.meta.dirname, '../../assets/fonts');

const loadedFonts: Partial<Record<FontName, Font>> = {};

/** Parses each font once per process, because parsing costs more than drawing an invoice. */
export function loadFont(name: FontName): Font {
  loadedFonts[name] ??= createFont(readFileSync(path.join(FONT_DIRECTORY, `${name}.ttf`))) as Font;
  return loadedFonts[name];
}
