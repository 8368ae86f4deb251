import { createFakeClock } from '../../test/fakes/fake-clock';
import { createAudioTimeMap } from './audio-time-map';

/** Monotonic time 1000 ms is audio time 5 s. */
function createFixture() {
  const clock = createFakeClock(1000);
  const context = { currentTime: 5, sampleRate: 48_000 };
  return {
    timeMap: createAudioTimeMap(context, clock),
    advanceClocks(monotonicMs, audioMs) {
      clock.advanceByMs(monotonicMs);
      context.currentTime += audioMs / 1000;
    },
  };
}

test('the offset ignores a buffer of jitter while a note is pending', () => {
  const { timeMap, advanceClocks } = createFixture();
  timeMap.mapStartTime(1, 1200, 1400);

  advanceClocks(100, 120);

  expect(timeMap.mapStartTime(2, 1450, 1650)).toBeCloseTo(5.45, 6);
});

test.each([
  ['has ended', ({ advanceClocks }) => advanceClocks(400, 400)],
  ['is cancelled', ({ timeMap }) => timeMap.removeNote(1)],
  ['predates a reset', ({ timeMap }) => timeMap.resetOffset()],
])('the offset is measured again when the only note %s', (_description, endNote) => {
  const fixture = createFixture();
  fixture.timeMap.mapStartTime(1, 1200, 1400);
  fixture.advanceClocks(100, 120);

  endNote(fixture);

  expect(fixture.timeMap.mapStartTime(2, 2000, 2200)).toBeCloseTo(6.02, 6);
});

test('the offset is measured again when audio time has stalled', () => {
  const { timeMap, advanceClocks } = createFixture();
  timeMap.mapStartTime(1, 1200, 1400);

  advanceClocks(100, 0);

  expect(timeMap.mapStartTime(2, 1450, 1650)).toBeCloseTo(5.35, 6);
});

test('a pattern that began 3 ms ago keeps its first interval', () => {
  const { timeMap } = createFixture();

  const firstTime = timeMap.mapStartTime(1, 997, 1222);
  const secondTime = timeMap.mapStartTime(2, 1247, 1472);

  expect(secondTime - firstTime).toBeCloseTo(0.25, 6);
});

test('a past start time maps to the current audio time', () => {
  expect(createFixture().timeMap.mapStartTime(1, 500, 1500)).toBeCloseTo(5, 6);
});
