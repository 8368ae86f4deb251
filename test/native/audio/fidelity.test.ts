import { convertRatioToCents } from '../../../src/audio/audio-units';
import { MASTER_GAIN } from '../../../src/audio/mixer';
import { PROGRAM_COUNT } from '../../../src/audio/sound-bank-format';
import { renderWithFluidSynth, type ReferenceNote } from './fluidsynth';
import { buildPhoneCore, PHONE_CORE_TIMEOUT_MS, type Stereo } from './phone-core';
import { createPhoneSession, diskSoundBank } from './phone-session';
import {
  findStrongestPartialHz,
  getEnvelopeDb,
  getMeanErrorDb,
  getMedian,
  getPowerSpectrum,
  getThirdOctaveLevelsDb,
  sliceStereo,
} from './signal-analysis';

const NOTES = [
  { note: 48, velocity: 100 },
  { note: 60, velocity: 60 },
  { note: 72, velocity: 100 },
];
const HELD_MS = 900;
const COMPARED_MS = 1400;
/** A whole number of output buffers, so that every note starts on time. */
const SLOT_MS = 1600;
const PROGRAMS_PER_RENDERING = 16;
/** Scales the mix by 1/4, which keeps it in the linear range of the soft clipper. */
const PLAYER_COUNT = 16;

const untrimmedSoundBank = {
  ...diskSoundBank,
  readPreset: async (program) => ({ ...(await diskSoundBank.readPreset(program)), trimDb: 0 }),
};

jest.setTimeout(PHONE_CORE_TIMEOUT_MS);
beforeAll(buildPhoneCore);

function createNotes(firstProgram: number): ReferenceNote[] {
  return Array.from({ length: PROGRAMS_PER_RENDERING * NOTES.length }, (_, index) => {
    const startMs = (index + 1) * SLOT_MS;
    return {
      ...NOTES[index % NOTES.length],
      program: firstProgram + Math.floor(index / NOTES.length),
      startMs,
      releaseMs: startMs + HELD_MS,
      silenceMs: startMs + COMPARED_MS + 50,
    };
  });
}

async function renderWithSampler(notes: ReferenceNote[]) {
  const session = createPhoneSession({ soundBank: untrimmedSoundBank });
  session.engine.setPlayerCount(PLAYER_COUNT);
  for (const { program, note, velocity, startMs, releaseMs, silenceMs } of notes) {
    await session.engine.retainPrograms(0, [program]);
    session.advanceToMs(startMs);
    const releaseNote = session.holdNote({ program, note, velocity });
    session.advanceToMs(releaseMs);
    releaseNote();
    session.advanceToMs(silenceMs);
    session.silenceNotes();
  }
  return session.render();
}

function compareNote(actual: Stereo, expected: Stereo) {
  const [actualSpectrum, expectedSpectrum] = [actual, expected].map((signal) =>
    getPowerSpectrum(sliceStereo(signal, 0, HELD_MS)),
  );
  const pitchRatio =
    findStrongestPartialHz(actualSpectrum) / findStrongestPartialHz(expectedSpectrum);
  return {
    pitchErrorCents: Math.abs(convertRatioToCents(pitchRatio)),
    envelopeErrorDb: getMeanErrorDb(getEnvelopeDb(actual, 50), getEnvelopeDb(expected, 50)),
    spectrumErrorDb: getMeanErrorDb(
      getThirdOctaveLevelsDb(actualSpectrum),
      getThirdOctaveLevelsDb(expectedSpectrum),
    ),
  };
}

function isWithinTolerance({ envelopeErrorDb, spectrumErrorDb }) {
  return envelopeErrorDb <= 3 && spectrumErrorDb <= 3;
}

describe('the sampler on the phone core, beside FluidSynth', () => {
  const results: (ReferenceNote & ReturnType<typeof compareNote>)[] = [];
  const getMedianOf = (name) => getMedian(results.map((result) => result[name]));
  const getDeviatingPrograms = () => [
    ...new Set(
      results.filter((result) => !isWithinTolerance(result)).map(({ program }) => program),
    ),
  ];

  beforeAll(async () => {
    for (let program = 0; program < PROGRAM_COUNT; program += PROGRAMS_PER_RENDERING) {
      const notes = createNotes(program);
      const actual = await renderWithSampler(notes);
      const expected = renderWithFluidSynth(notes, MASTER_GAIN / Math.sqrt(PLAYER_COUNT));
      for (const note of notes) {
        const sliceNote = (signal) => sliceStereo(signal, note.startMs, note.startMs + COMPARED_MS);
        results.push({ ...note, ...compareNote(sliceNote(actual), sliceNote(expected)) });
      }
    }
    console.info(
      `${results.length} notes, median errors: ${getMedianOf('pitchErrorCents').toFixed(2)} cents,`,
      `${getMedianOf('envelopeErrorDb').toFixed(2)} dB per 50 ms,`,
      `${getMedianOf('spectrumErrorDb').toFixed(2)} dB per third octave.`,
      `Programs over 3 dB: [${getDeviatingPrograms()}]`,
    );
  });

  test('the median pitch error is at most 0.5 cent', () => {
    expect(getMedianOf('pitchErrorCents')).toBeLessThanOrEqual(0.5);
  });

  test('at most 5 presets differ by more than 3 dB in envelope or spectrum', () => {
    expect(getDeviatingPrograms().length).toBeLessThanOrEqual(5);
  });
});
