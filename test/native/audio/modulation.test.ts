import { convertRatioToCents } from '../../../src/audio/audio-units';
import { PROGRAM_COUNT } from '../../../src/audio/sound-bank-format';
import { buildPhoneCore, PHONE_CORE_TIMEOUT_MS } from './phone-core';
import { createPhoneSession } from './phone-session';
import {
  findStrongestPartialHz,
  getEnvelopeDb,
  getPowerSpectrum,
  sliceStereo,
} from './signal-analysis';

const ORGAN_PROGRAM = 16;
const SLOT_MS = 800;
const HELD_MS = 700;

jest.setTimeout(PHONE_CORE_TIMEOUT_MS);
beforeAll(buildPhoneCore);

async function renderEveryProgram(modulation: number) {
  const session = createPhoneSession();
  session.setModulation(modulation);
  for (let program = 0; program < PROGRAM_COUNT; program++) {
    await session.engine.retainPrograms(0, [program]);
    session.advanceToMs((program + 1) * SLOT_MS);
    session.holdNote({ program });
    session.clock.advanceByMs(HELD_MS);
    session.silenceNotes();
  }
  const rendering = session.render();
  return Array.from({ length: PROGRAM_COUNT }, (_, program) =>
    sliceStereo(rendering, (program + 1) * SLOT_MS, (program + 1) * SLOT_MS + HELD_MS),
  );
}

async function renderOrganNote(part: 'strip' | 'chord', modulation: number) {
  const session = createPhoneSession();
  await session.engine.retainPrograms(0, [ORGAN_PROGRAM]);
  session.advanceToMs(100);
  session.holdNote({ program: ORGAN_PROGRAM, note: 81, part });
  // A sliding finger sends far more changes than the library queues for one parameter.
  for (let step = 0; step <= 200; step++) {
    session.setModulation(Math.round((modulation * step) / 200));
    session.clock.advanceByMs(4);
  }
  session.advanceToMs(1500);
  return sliceStereo(session.render(), 1100, 1500);
}

function getPitchRangeCents(signal) {
  const meanHz = findStrongestPartialHz(getPowerSpectrum(signal));
  const frequenciesHz = Array.from({ length: 20 }, (_, index) => {
    const spectrum = getPowerSpectrum(sliceStereo(signal, index * 10, index * 10 + 30));
    return findStrongestPartialHz(spectrum, meanHz * 0.9, meanHz * 1.1);
  });
  return convertRatioToCents(Math.max(...frequenciesHz) / Math.min(...frequenciesHz));
}

// A change of about 1 dB is the least that can be heard.
test('full modulation moves the level of every sound over at least 3 dB while it is loud', async () => {
  const plainNotes = await renderEveryProgram(0);
  const modulatedNotes = await renderEveryProgram(127);

  const weakResults = plainNotes.flatMap((plainNote, program) => {
    const plainDb = getEnvelopeDb(plainNote, 20);
    const differencesDb = getEnvelopeDb(modulatedNotes[program], 20)
      .map((levelDb, index) => levelDb - plainDb[index])
      .filter((_, index) => plainDb[index] > Math.max(...plainDb) - 40);
    const rangeDb = Math.max(0, ...differencesDb) - Math.min(0, ...differencesDb);
    return rangeDb >= 3 ? [] : [{ program, rangeDb }];
  });

  expect(weakResults).toEqual([]);
});

test('full modulation varies the pitch of a strip note over about a semitone', async () => {
  const rangeCents = getPitchRangeCents(await renderOrganNote('strip', 127));

  expect(rangeCents).toBeGreaterThan(85);
  expect(rangeCents).toBeLessThan(115);
});

test('modulation leaves a chord note unchanged', async () => {
  const plainNote = await renderOrganNote('chord', 0);
  const modulatedNote = await renderOrganNote('chord', 127);

  expect(modulatedNote.left).toEqual(plainNote.left);
});
