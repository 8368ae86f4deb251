import * as fc from 'fast-check';
import { createEngineFixture } from '../../test/fakes/audio-engine-fixture';

/** Each action takes at most one argument, an integer in 0..127. */
function createFixture(startDelayMs) {
  const { clock, platform, engine, holdNote, scheduleNote, advanceByMs } = createEngineFixture();
  platform.setStartDelayMs(startDelayMs);
  const releaseCallbacks = [];
  const scheduledNoteIds = [];

  const actions = {
    holdNote: (note) => releaseCallbacks.push(holdNote(note)),
    releaseOldestNote: () => releaseCallbacks.shift()?.(),
    scheduleNote: (delayMs) => scheduledNoteIds.push(scheduleNote(60, clock.getTimeMs() + delayMs)),
    cancelNewestNote() {
      if (scheduledNoteIds.length > 0) engine.cancelNote(scheduledNoteIds.pop());
    },
    advanceByMs,
    changeLatency: (value) => engine.setLatencyMode(value % 2 === 0 ? 'low' : 'normal'),
    interruptOutput: platform.interruptOutput,
    endInterruption: platform.endInterruption,
    changeRoute: platform.changeRoute,
    suspendOutput: engine.suspendOutput,
    resumeOutput: engine.resumeOutput,
  };
  return { platform, actions, releaseCallbacks };
}

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(createFixture(0).actions)),
  fc.integer({ min: 0, max: 127 }),
);

test('after any sequence of notes and output events, only the next note sounds', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(0, 50),
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (startDelayMs, steps) => {
      const { platform, actions, releaseCallbacks } = createFixture(startDelayMs);
      for (const [name, value] of steps) await actions[name](value);
      releaseCallbacks.forEach((releaseNote) => releaseNote());

      actions.resumeOutput();
      actions.holdNote(72);
      for (const durationMs of [0, 100, 1000]) await actions.advanceByMs(durationMs);

      expect(platform.getSoundingNotes().map(({ note }) => note)).toEqual([72]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
