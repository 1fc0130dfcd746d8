/** Renders the launcher icons of both native projects from the SVG files in assets/branding/. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_PATH = 'ios/Cinerayon/Images.xcassets/AppIcon.appiconset/icon.png';
const IOS_ICON_PIXELS = 1024;

/** The disc's share of the visible icon. */
const LOGO_RATIO = 0.7;
const LEGACY_ICON_DP = 48;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_LAYER_DP = 108;
const ADAPTIVE_VISIBLE_DP = 72;

function renderSvg(name: string, pixels: number): Promise<Buffer> {
  return sharp(`assets/branding/${name}.svg`).resize(pixels).png().toBuffer();
}

/** Centers the logo on a transparent square. */
async function renderLogoLayer(name: string, pixels: number, logoRatio: number): Promise<Buffer> {
  const margin = Math.round((pixels * (1 - logoRatio)) / 2);
  return sharp(await renderSvg(name, pixels - 2 * margin))
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#00000000' })
    .toBuffer();
}

async function renderSquareIcon(pixels: number): Promise<Buffer> {
  // App Store Connect rejects an icon that has an alpha channel.
  return sharp(await renderSvg('icon-background', pixels))
    .composite([{ input: await renderLogoLayer('logo', pixels, LOGO_RATIO) }])
    .removeAlpha()
    .toBuffer();
}

async function renderRoundIcon(pixels: number): Promise<Buffer> {
  const circle = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return sharp(await renderSquareIcon(pixels))
    .composite([{ input: Buffer.from(circle), blend: 'dest-in' }])
    .toBuffer();
}

async function writeAndroidIcons(density: string, scale: number): Promise<void> {
  const layerPixels = ADAPTIVE_LAYER_DP * scale;
  const logoRatio = (LOGO_RATIO * ADAPTIVE_VISIBLE_DP) / ADAPTIVE_LAYER_DP;
  const imagesByName = {
    ic_launcher: await renderRoundIcon(LEGACY_ICON_DP * scale),
    ic_launcher_background: await renderSvg('icon-background', layerPixels),
    ic_launcher_foreground: await renderLogoLayer('logo', layerPixels, logoRatio),
    ic_launcher_monochrome: await renderLogoLayer('logo-monochrome', layerPixels, logoRatio),
  };
  const outputDirectory = path.join(ANDROID_RESOURCES, `mipmap-${density}`);
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    await writeFile(path.join(outputDirectory, `${name}.png`), image);
  }
}

async function generateIcons(): Promise<void> {
  await writeFile(IOS_ICON_PATH, await renderSquareIcon(IOS_ICON_PIXELS));
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidIcons(density, scale);
  }
}

void generateIcons();
