import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont, type Font } from 'fontkit';

/**
 * Pass these to `document.font()`. The QR-bill standard does not allow Inter on the slip. Our Inter
 * files keep only the `tnum` layout feature, because applying the others doubles a PDF's CPU time.
 */
export const FONTS = {
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  slipRegular: 'LiberationSans-Regular',
  slipBold: 'LiberationSans-Bold',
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
