const MIN_SAMPLE_COUNT = 3;
const ROUNDING_STEP_CENTS = 50;

/** Returns the median in euros, rounded half up to €0.50, or null with too few samples. */
export function computeRecommendedPrice(pricesInCents: number[]): number | null {
  if (pricesInCents.length < MIN_SAMPLE_COUNT) return null;
  const sorted = pricesInCents.toSorted((left, right) => left - right);
  // One value for an odd count, two for an even count.
  const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
  const medianCents = middle.reduce((sum, price) => sum + price) / middle.length;
  return (Math.round(medianCents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS) / 100;
}
