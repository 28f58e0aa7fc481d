import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { create as createFont, type Font } from 'fontkit';
import { addLayoutCache } from './layoutCache';

/** Pass these to `document.font()`. The QR-bill standard does not allow Inter on the slip. */
export const FONTS = {
  regular: 'Inter',
  bold: 'Inter-SemiBold',
  slipRegular: 'LiberationSans',
  slipBold: 'LiberationSans-Bold',
} as const;
export type FontName = (typeof FONTS)[keyof typeof FONTS];

const { resolve } = createRequire(import.meta.url);
// server/src and server/dist are equally deep, so this path holds for both.
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets/fonts');

const FONT_PATHS: Record<FontName, string> = {
  [FONTS.regular]: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [FONTS.bold]: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [FONTS.slipRegular]: path.join(ASSET_DIRECTORY, 'LiberationSans-Regular.ttf'),
  [FONTS.slipBold]: path.join(ASSET_DIRECTORY, 'LiberationSans-Bold.ttf'),
};

const loadedFonts: Partial<Record<FontName, Font>> = {};

/** Parses each font once per process, because parsing costs more than drawing an invoice. */
export function loadFont(name: FontName): Font {
  return (loadedFonts[name] ??= addLayoutCache(createFont(readFileSync(FONT_PATHS[name])) as Font));
}
