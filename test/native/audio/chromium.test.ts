import { chromium } from '@playwright/test';
import { getBrowserLaunchOptions } from '../../../scripts/browser-launch-options';
import { createNoteId } from '../../../src/midi/events';
import type { GraphCommand } from '../../fakes/recording-audio-graph';
import { buildPhoneCore, PHONE_CORE_TIMEOUT_MS, SAMPLE_RATE } from './phone-core';
import { createPhoneSession } from './phone-session';
import { getEnvelopeDb, getMeanErrorDb, sliceStereo } from './signal-analysis';

/** The first program of each General MIDI family. */
const PROGRAMS = Array.from({ length: 16 }, (_, familyIndex) => 8 * familyIndex);
const SLOT_MS = 1600;
const HELD_MS = 400;
const COMPARED_MS = 1400;

jest.setTimeout(PHONE_CORE_TIMEOUT_MS);
beforeAll(buildPhoneCore);

async function renderInChromium(commands: GraphCommand[]) {
  const browser = await chromium.launch(getBrowserLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ path: require.resolve('./replay/replay-in-browser.js') });
    const serializedCommands = commands.map(({ frames, ...command }) => ({
      ...command,
      base64Frames: frames && Buffer.from(frames.buffer).toString('base64'),
    }));
    const channels = await page.evaluate(
      (replayArguments) => globalThis.replayCommands(...replayArguments),
      [serializedCommands, SAMPLE_RATE],
    );
    const [left, right] = channels.map(
      (base64) => new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer),
    );
    return { left, right };
  } finally {
    await browser.close();
  }
}

function playLiveNote({ clock, holdNote }, program: number) {
  clock.startTimeout(holdNote({ program }), HELD_MS);
}

function playScheduledNote({ clock, engine }, program: number) {
  const attack = { noteId: createNoteId(), channel: 0, part: 'chord', note: 67, velocity: 50 };
  const startTimeMs = clock.getTimeMs() + 100;
  engine.scheduleNote({ ...attack, program, startTimeMs, durationMs: HELD_MS });
}

test.each([
  ['live', playLiveNote],
  ['scheduled', playScheduledNote],
])('%s notes have the same envelope in Chromium as on the phone core', async (_kind, playNote) => {
  const session = createPhoneSession();
  await session.engine.retainPrograms(0, PROGRAMS);
  session.setModulation(64);
  PROGRAMS.forEach((program, index) => {
    session.advanceToMs((index + 1) * SLOT_MS);
    playNote(session, program);
    session.clock.advanceByMs(COMPARED_MS);
    session.silenceNotes();
  });

  const renderings = [await renderInChromium(session.getCommands()), session.render()];

  const deviations = PROGRAMS.flatMap((program, index) => {
    const startMs = (index + 1) * SLOT_MS;
    const [chromiumDb, phoneDb] = renderings.map((rendering) =>
      getEnvelopeDb(sliceStereo(rendering, startMs, startMs + COMPARED_MS), 50),
    );
    const errorDb = getMeanErrorDb(chromiumDb, phoneDb);
    return errorDb <= 1 ? [] : [{ program, errorDb }];
  });
  expect(deviations).toEqual([]);
});
