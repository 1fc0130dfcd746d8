/** Returns a hue from 0 to 359, so that a title with no cover has one color on every screen. */
export function getTitleHue(title: string): number {
  let hue = 0;
  for (const character of title) hue = (hue * 31 + character.charCodeAt(0)) % 360;
  return hue;
}

/** Groups the digits of a stored barcode as they are printed under its bars. */
export function formatBarcode(ean: string): string {
  return ean.length === 8
    ? `${ean.slice(0, 4)} ${ean.slice(4)}`
    : `${ean.slice(0, 1)} ${ean.slice(1, 7)} ${ean.slice(7)}`;
}
