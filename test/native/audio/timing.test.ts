import { createInstrument } from '../../../src/instrument/instrument';
import { createMetronome } from '../../../src/instrument/metronome';
import { createChordQualityStore } from '../../../src/settings/chord-quality-store';
import { createSettingsStore } from '../../../src/settings/settings-store';
import { createBeatGrid } from '../../../src/timing/beat-grid';
import { createPulseSoundBank } from '../../fakes/fake-audio-bank';
import { buildPhoneCore, PHONE_CORE_TIMEOUT_MS, SAMPLE_RATE } from './phone-core';
import { createPhoneSession } from './phone-session';
import { findOnsetFrames, getFrameIndex, getPeak, sliceStereo } from './signal-analysis';

const INPUT_ID = 'finger';

jest.setTimeout(PHONE_CORE_TIMEOUT_MS);
beforeAll(buildPhoneCore);

async function createInstrumentSession(settingChanges, sessionOptions) {
  const session = createPhoneSession(sessionOptions);
  const { clock, engine } = session;
  const settings = createSettingsStore();
  settings.updateSettings(settingChanges);
  const beatGrid = createBeatGrid(clock, settings.getSettings().tempo);
  const context = { clock, random: () => 0, output: engine, settings, beatGrid };
  const instrument = createInstrument(context, createChordQualityStore());
  createMetronome({ clock, settings, beatGrid, clickOutput: engine });
  await engine.retainPrograms(0, [0]);
  return {
    ...session,
    settings,
    pressPad: (degree: number) => instrument.chordPads.pressPad(INPUT_ID, degree, 100),
    releasePad: () => instrument.releaseInput(INPUT_ID),
  };
}

/** Returns each onset's distance from an even grid that starts at the first. */
function getOnsetErrors(onsetFrames: number[], intervalMs: number) {
  return onsetFrames.map((frame, index) =>
    Math.abs(frame - onsetFrames[0] - (index * intervalMs * SAMPLE_RATE) / 1000),
  );
}

describe.each([256, 1024])('with a buffer of %d frames', (bufferFrameCount) => {
  test.each([240, 97])(
    'arpeggio onsets at %d BPM stay within 1 sample while JavaScript blocks for 400 ms at a time',
    async (tempo) => {
      const session = await createInstrumentSession(
        { arpOn: true, arpRate: '1/16', tempo },
        { bufferFrameCount, soundBank: createPulseSoundBank() },
      );
      const intervalMs = 60_000 / tempo / 4;
      session.advanceToMs(103);

      session.pressPad(1);
      for (let blockIndex = 0; blockIndex < 10; blockIndex++) {
        session.clock.advanceByMs(200);
        session.clock.blockForMs(400);
      }
      session.clock.advanceByMs(80);
      const onsetFrames = findOnsetFrames(session.render());

      expect(onsetFrames).toHaveLength(Math.ceil(6080 / intervalMs));
      expect(Math.max(...getOnsetErrors(onsetFrames, intervalMs))).toBeLessThanOrEqual(1);
    },
  );

  test.each([
    { tempo: 120, warmUpMs: 0 },
    { tempo: 120, warmUpMs: 45 },
    { tempo: 120, warmUpMs: 300 },
    { tempo: 40, warmUpMs: 45 },
  ])(
    'the first metronome gap equals the others at $tempo BPM when the device starts after $warmUpMs ms',
    async ({ tempo, warmUpMs }) => {
      const session = await createInstrumentSession({ tempo }, { bufferFrameCount, warmUpMs });
      const intervalMs = 60_000 / tempo;

      session.settings.updateSettings({ metronomeOn: true });
      session.advanceToMs(5.5 * intervalMs);
      const onsetFrames = findOnsetFrames(session.render());

      expect(onsetFrames.length).toBeGreaterThanOrEqual(5);
      expect(Math.max(...getOnsetErrors(onsetFrames, intervalMs))).toBeLessThanOrEqual(1);
    },
  );

  test('a live note starts in the next buffer', async () => {
    const session = await createInstrumentSession({}, { bufferFrameCount });
    session.advanceToMs(103);

    session.holdNote({});
    session.advanceToMs(200);
    const [onsetFrame] = findOnsetFrames(session.render());

    expect(onsetFrame - getFrameIndex(103)).toBeLessThan(bufferFrameCount);
  });
});

test.each([5, 30, 60])(
  'an arpeggio that is cancelled %d ms before a step is silent from then on',
  async (leadMs) => {
    const session = await createInstrumentSession(
      { arpOn: true, arpRate: '1/16', tempo: 120 },
      { soundBank: createPulseSoundBank() },
    );
    session.advanceToMs(100);
    session.pressPad(1);
    const releaseMs = 100 + 8 * 125 - leadMs;

    session.advanceToMs(releaseMs);
    session.releasePad();
    session.advanceToMs(2500);
    const rendering = session.render();

    expect(findOnsetFrames(rendering)).toHaveLength(8);
    expect(getPeak(sliceStereo(rendering, releaseMs, 2500))).toBe(0);
  },
);

test('a cancelled piano arpeggio decays to silence without a new attack', async () => {
  const session = await createInstrumentSession({ arpOn: true, arpRate: '1/16' }, {});
  session.advanceToMs(100);
  session.pressPad(1);

  session.advanceToMs(1000);
  session.releasePad();
  session.advanceToMs(2500);
  const rendering = session.render();

  const peaks = [1000, 1100, 1200, 1300, 1400].map((startMs) =>
    getPeak(sliceStereo(rendering, startMs, startMs + 100)),
  );
  expect(peaks).toEqual(peaks.toSorted((first, second) => second - first));
  expect(getPeak(sliceStereo(rendering, 2000, 2500))).toBe(0);
});
