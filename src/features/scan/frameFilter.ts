/** One frame can misread a code and still pass the check digit. */
const REQUIRED_FRAME_COUNT = 3;
/** Longer than the blur of a moving hand, so that a disc that stays in view is read once. */
export const RELEASE_DELAY_MS = 1500;

export interface FrameFilter {
  /** Returns the codes that this frame confirms, and suppresses them. */
  readFrame(codes: string[], timeMs: number): string[];
  /** Forgets all frames, and ignores `codes` until they have left the view. */
  reset(codes: string[]): void;
}

export function createFrameFilter(): FrameFilter {
  let frameCounts = new Map<string, number>();
  /** For each suppressed code, the time at which it left the view; null while it is in view. */
  let absenceTimes = new Map<string, number | null>();

  function suppressOnly(codes: string[]): void {
    absenceTimes = new Map(codes.map((code) => [code, null]));
  }

  return {
    readFrame(codes, timeMs) {
      for (const [code, absenceTime] of absenceTimes) {
        if (absenceTime !== null && timeMs - absenceTime >= RELEASE_DELAY_MS)
          absenceTimes.delete(code);
        else absenceTimes.set(code, codes.includes(code) ? null : (absenceTime ?? timeMs));
      }
      frameCounts = new Map(codes.map((code) => [code, (frameCounts.get(code) ?? 0) + 1]));
      const confirmedCodes = codes.filter(
        (code) => (frameCounts.get(code) ?? 0) >= REQUIRED_FRAME_COUNT && !absenceTimes.has(code),
      );
      // Earlier discs that are out of view are released, so that going back to one is never ignored.
      if (confirmedCodes.length > 0) {
        suppressOnly([...confirmedCodes, ...codes.filter((code) => absenceTimes.has(code))]);
      }
      return confirmedCodes;
    },
    reset(codes) {
      frameCounts = new Map();
      suppressOnly(codes);
    },
  };
}
