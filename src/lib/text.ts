/** Joins the parts that are present with a middle dot: "2021 · Warner". */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Groups a stored barcode as it is printed on a case: "3 459379 419178". */
export function formatBarcode(ean: string): string {
  return ean.length === 8
    ? `${ean.slice(0, 4)} ${ean.slice(4)}`
    : `${ean.slice(0, 1)} ${ean.slice(1, 7)} ${ean.slice(7)}`;
}
