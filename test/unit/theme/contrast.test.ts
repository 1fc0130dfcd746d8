import { palettes } from '../../../src/theme/colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'elevated'].map((background) => [foreground, background]),
  ),
  ...['accent', 'success', 'warning', 'error'].flatMap((tone) =>
    [tone, 'text', 'textSecondary'].map((foreground) => [foreground, `${tone}Tint`]),
  ),
  ['onAccent', 'accentFill'],
];

test.each(['dark', 'light'])(
  'every text color of the %s palette has a contrast of 4.5',
  (scheme) => {
    const palette = palettes[scheme];

    const lowContrastPairs = COLOR_PAIRS.filter(
      ([foreground, background]) =>
        getContrastRatio(palette[foreground], palette[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);
