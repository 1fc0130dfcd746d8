/** Joins the parts that are present with a middle dot: "2021 · Warner". */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
