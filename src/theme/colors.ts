import { getTitleHue } from '../lib/domain';

export type ColorScheme = 'dark' | 'light';

const dark = {
  background: '#0a0a0c',
  surface: '#131317',
  elevated: '#1d1d23',
  border: '#2a2a31',
  text: '#f3f3f5',
  textSecondary: '#a2a2ad',
  accentFill: '#7450f0',
  accent: '#b3a0ff',
  accentTint: '#292047',
  onAccent: '#ffffff',
  success: '#4cc98a',
  successTint: '#1a2925',
  favorite: '#f2b544',
  warning: '#f2b544',
  warningTint: '#2e261c',
  error: '#ff7a70',
  errorTint: '#2f1f22',
  dvd: '#ff9a85',
  bluray: '#62b5ff',
  uhd4k: '#e9d38c',
  switchTrack: '#4a4a55',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  background: '#f7f7fa',
  surface: '#ffffff',
  elevated: '#ececf2',
  border: '#dedee6',
  text: '#141418',
  textSecondary: '#5c5c68',
  accentFill: '#6540e6',
  accent: '#5a35d8',
  accentTint: '#e4defa',
  onAccent: '#ffffff',
  success: '#12753f',
  successTint: '#e6f4ec',
  favorite: '#b87a00',
  warning: '#8a5a00',
  warningTint: '#fbf1dc',
  error: '#c0281e',
  errorTint: '#fcebe9',
  dvd: '#b23c22',
  bluray: '#0b62b8',
  uhd4k: '#7a6010',
  switchTrack: '#b9b9c4',
  scrim: 'rgba(20, 20, 24, 0.45)',
  shadow: 'rgba(20, 20, 24, 0.18)',
  transparent: 'transparent',
};

export const palettes: Record<ColorScheme, Palette> = { dark, light };

/** For content drawn over a cover or the camera, which looks the same in both schemes. */
export const overlayColors = {
  fill: 'rgba(10, 10, 12, 0.88)',
  buttonFill: 'rgba(10, 10, 12, 0.6)',
  hairline: 'rgba(255, 255, 255, 0.14)',
  glyph: 'rgba(255, 255, 255, 0.13)',
  text: '#ffffff',
};

/** TMDB's brand colors, for its attribution. */
export const tmdbColors = {
  background: '#0d253f',
  text: '#90cea1',
  gradient: 'linear-gradient(90deg, #3cbec9, #01b4e4)',
};

/** Returns `hexColor` (#rrggbb) with an opacity from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

/** Returns a dark gradient whose hue depends only on `title`. */
export function getTitleGradient(title: string): string {
  const hue = getTitleHue(title);
  return `linear-gradient(160deg, hsl(${hue}, 44%, 29%), hsl(${(hue + 24) % 360}, 46%, 11%))`;
}

export const BRAND_GRADIENT = 'linear-gradient(135deg, #7450f0, #3d8bfd)';

/** The slices of a chart, from the largest. Neighbours differ in lightness as well as in hue. */
export const chartColors: Record<ColorScheme, string[]> = {
  dark: ['#8f74ff', '#d9d0ff', '#e06ad0', '#42c6bb', '#f2b544'],
  light: ['#6540e6', '#b3a0ff', '#b8359f', '#13918a', '#e0a02a'],
};
