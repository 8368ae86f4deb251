import { createNoteId } from '../../../src/midi/events';
import { createSeededRandom } from '../../fakes/seeded-random';
import { buildPhoneCore, PHONE_CORE_TIMEOUT_MS } from './phone-core';
import { createPhoneSession } from './phone-session';
import { getPeak, sliceStereo } from './signal-analysis';

const PIANO = 0;
const CHURCH_ORGAN = 19;
const STRINGS = 48;
const BRASS = 61;
const WOOD_BLOCK = 115;
/** Between them they have each kind of LFO, a pitch envelope, a delay and an unlooped sample. */
const VARIED_PROGRAMS = [PIANO, 11, 40, STRINGS, 78, 88, 95, 102, WOOD_BLOCK, 123, 125];

jest.setTimeout(PHONE_CORE_TIMEOUT_MS);
beforeAll(buildPhoneCore);

/** Plays and cancels notes at random, then leaves time for every tail to end. */
async function renderDensePlay(durationMs: number) {
  const session = createPhoneSession();
  const { clock, engine } = session;
  const random = createSeededRandom(7);
  const pickIndex = (count: number) => Math.floor(random() * count);
  await engine.retainPrograms(0, VARIED_PROGRAMS);

  while (clock.getTimeMs() < durationMs) {
    clock.advanceByMs(20);
    session.setModulation(pickIndex(128));
    const fields = {
      program: VARIED_PROGRAMS[pickIndex(VARIED_PROGRAMS.length)],
      note: 48 + pickIndex(36),
    };
    clock.startTimeout(session.holdNote(fields), pickIndex(400));

    const noteId = createNoteId();
    const startTimeMs = clock.getTimeMs() + pickIndex(500);
    const attack = { ...fields, noteId, channel: 0, part: 'chord', velocity: 100 } as const;
    engine.scheduleNote({ ...attack, startTimeMs, durationMs: 100 });
    clock.startTimeout(() => engine.cancelNote(noteId), pickIndex(600));
  }
  clock.advanceByMs(20_000);
  return session.render();
}

test.each([PIANO, CHURCH_ORGAN, BRASS, WOOD_BLOCK])(
  '32 notes of program %d struck at full velocity never reach full scale',
  async (program) => {
    const session = createPhoneSession({ maxVoiceCount: 64 });
    await session.engine.retainPrograms(0, [program]);
    session.setModulation(127);
    session.advanceToMs(100);

    for (let note = 48; note < 80; note++) session.holdNote({ program, note, velocity: 127 });
    session.advanceToMs(1000);
    const peak = getPeak(session.render());

    expect(peak).toBeGreaterThan(0.5);
    expect(peak).toBeLessThanOrEqual(0.951);
  },
);

test('a tablet’s 64 voices started within one buffer lose no command', async () => {
  const session = createPhoneSession({ maxVoiceCount: 64 });
  await session.engine.retainPrograms(0, [STRINGS]);
  session.advanceToMs(100);

  for (let note = 36; note < 100; note++) session.holdNote({ program: STRINGS, note })();
  session.advanceToMs(200);

  expect(session.render().droppedCommandCount).toBe(0);
});

describe('after dense play', () => {
  let shortRendering;

  beforeAll(async () => {
    shortRendering = await renderDensePlay(10_000);
  });

  test('the output is silent', () => {
    expect(getPeak(sliceStereo(shortRendering, 29_000, 30_000))).toBe(0);
  });

  test('the core holds no more nodes after 30 s than after 10 s', async () => {
    const longRendering = await renderDensePlay(30_000);

    expect(longRendering.liveNodeCount).toBeLessThanOrEqual(shortRendering.liveNodeCount);
  });
});
