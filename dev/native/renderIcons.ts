import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { lightTheme } from '../../app/src/theme/themes';
import { APP_DIRECTORY } from './reactNativeCli';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Treuva/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
/** Equals the logo in <SessionGate>, which replaces the launch screen. */
const LAUNCH_LOGO_POINTS = 96;

const { brand, onBrand } = lightTheme.colors;

/** The strokes of app/src/assets/Logo.tsx. */
const GLYPH = `
  <g stroke="${onBrand}" stroke-linecap="round">
    <path d="M16 19h32M32 19v28" stroke-width="7"/>
    <path d="M15 31h7M42 39h7" stroke-width="4.5" opacity="0.6"/>
  </g>`;

function renderSvg(content: string, viewBox: string, pixels: number): Sharp {
  const attributes = `viewBox="${viewBox}" width="${pixels}" height="${pixels}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

function renderTile(cornerRadius: number, pixels: number): Sharp {
  const tile = `<rect width="64" height="64" rx="${cornerRadius}" fill="${brand}"/>`;
  return renderSvg(tile + GLYPH, '0 0 64 64', pixels);
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writePng(`${mipmapDirectory}/ic_launcher.png`, renderTile(16, 48 * scale));
  await writePng(`${mipmapDirectory}/ic_launcher_round.png`, renderTile(32, 48 * scale));
  // A launcher shows only the central two thirds of an adaptive icon.
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    renderSvg(GLYPH, '-16 -16 96 96', 108 * scale),
  );
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    renderTile(16, LAUNCH_LOGO_POINTS * scale),
  );
}

// Xcode derives the other sizes. The App Store rejects an icon with an alpha channel.
await writePng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, renderTile(0, 1024).removeAlpha());
for (const scale of IOS_SCALES) {
  await writePng(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderTile(16, LAUNCH_LOGO_POINTS * scale),
  );
}
