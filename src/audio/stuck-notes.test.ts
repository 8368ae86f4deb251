import * as fc from 'fast-check';
import { createFakeAudioPlatform } from '../../test/fakes/fake-audio-platform';
import { createFakeClock } from '../../test/fakes/fake-clock';
import { createNoteId } from '../midi/events';
import { createSoundEngine } from './create-sound-engine';

function createFixture(startDelayMs) {
  const clock = createFakeClock();
  const platform = createFakeAudioPlatform(clock);
  platform.setStartDelayMs(startDelayMs);
  const notifier = { showNotification: () => {} };
  const engine = createSoundEngine({ platform, clock, notifier, latencyMode: 'low' });
  const heldAttacks = [];
  const scheduledNoteIds = [];
  const createAttack = (note) => ({
    ...{ noteId: createNoteId(), channel: 0, part: 'strip', note, velocity: 100, program: 0 },
  });
  const sendEvent = (type, attack) =>
    engine.sendEvent({ type, timeMs: clock.getTimeMs(), ...attack });

  const actions = {
    holdNote(note) {
      heldAttacks.push(createAttack(note));
      sendEvent('noteOn', heldAttacks.at(-1));
    },
    releaseNote: () => heldAttacks.splice(0, 1).forEach((attack) => sendEvent('noteOff', attack)),
    scheduleNote(delayMs) {
      const attack = createAttack(60);
      scheduledNoteIds.push(attack.noteId);
      engine.scheduleNote({ ...attack, startTimeMs: clock.getTimeMs() + delayMs, durationMs: 90 });
    },
    cancelNote: () => scheduledNoteIds.splice(-1).forEach(engine.cancelNote),
    async advanceTime(durationMs) {
      clock.advanceByMs(durationMs);
      await new Promise((resolve) => setImmediate(resolve));
    },
    changeLatency: (value) => engine.setLatencyMode(value % 2 === 0 ? 'low' : 'normal'),
    interruptOutput: platform.interruptOutput,
    endInterruption: platform.endInterruption,
    changeRoute: platform.changeRoute,
    suspendOutput: engine.suspendOutput,
    resumeOutput: engine.resumeOutput,
  };
  return { platform, actions, heldAttacks };
}

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(createFixture(0).actions)),
  fc.integer({ min: 0, max: 127 }),
);

test('after any sequence of notes and disturbances, only the next touch sounds', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(0, 50),
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (startDelayMs, steps) => {
      const { platform, actions, heldAttacks } = createFixture(startDelayMs);
      for (const [name, value] of steps) await actions[name](value);
      while (heldAttacks.length > 0) actions.releaseNote();

      actions.resumeOutput();
      actions.holdNote(72);
      for (const durationMs of [0, 100, 1000]) await actions.advanceTime(durationMs);

      expect(platform.getSoundingNotes().map(({ note }) => note)).toEqual([72]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
}, 60_000);
