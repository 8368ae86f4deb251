import { createTapTempo } from './tap-tempo';

function addTaps(timesMs) {
  const tapTempo = createTapTempo();
  return timesMs.map((timeMs) => tapTempo.addTap(timeMs));
}

test('gives a tempo from the second tap on', () => {
  expect(addTaps([0, 600, 1200])).toEqual([null, 100, 100]);
});

test('averages uneven taps', () => {
  expect(addTaps([0, 480, 1030, 1500]).at(-1)).toBe(120);
});

test('follows a new tempo after five more taps', () => {
  expect(addTaps([0, 1000, 2000, 2400, 2800, 3200, 3600, 4000]).at(-1)).toBe(150);
});

test('starts a new series after a pause of over 2 s', () => {
  expect(addTaps([0, 500, 2501, 3501])).toEqual([null, 120, null, 60]);
});

test.each([
  [0, 240],
  [100, 240],
  [1900, 40],
])('clamps taps %i ms apart to %i BPM', (intervalMs, expectedBpm) => {
  expect(addTaps([0, intervalMs]).at(-1)).toBe(expectedBpm);
});
