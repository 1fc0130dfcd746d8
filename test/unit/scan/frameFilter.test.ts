import { createFrameFilter, RELEASE_DELAY_MS } from '../../../src/features/scan/frameFilter';

const FRAME_MS = 100;
const LONG_ABSENCE = '.'.repeat(RELEASE_DELAY_MS / FRAME_MS);

/** Each character of `frames` is one frame: a code, or a dot for none. Returns the accepted codes. */
function readFrames(frames: string, filter = createFrameFilter()) {
  return [...frames]
    .flatMap((code, index) => filter.readFrame(code === '.' ? [] : [code], index * FRAME_MS))
    .join('');
}

test('a code in 10 consecutive frames is accepted once', () => {
  expect(readFrames('AAAAAAAAAA')).toBe('A');
});

test('a misread in one or two frames is never accepted', () => {
  expect(readFrames('XAAXX.AAA')).toBe('A');
});

test('a brief blur does not accept the same code again', () => {
  expect(readFrames('AAA.....AAA.....AAA.....AAA')).toBe('A');
});

test('a code is accepted again after it has left the view', () => {
  expect(readFrames(`AAA${LONG_ABSENCE}AAA`)).toBe('AA');
});

test('going back to the previous disc accepts it at once', () => {
  expect(readFrames('AAABBBAAA')).toBe('ABA');
});

test('a saved disc that stays in view does not hide the next one', () => {
  const filter = createFrameFilter();
  filter.reset(['A']);

  const accepted = [0, 1, 2, 3, 4, 5].flatMap((timeMs) => filter.readFrame(['A', 'B'], timeMs));

  expect(accepted).toEqual(['B']);
});
