import { execFileSync } from 'node:child_process';
import { readStereoFile, SAMPLE_RATE } from '../audio/phone-core';
import { exportSketch } from './export-sketch';

const SOUND_BANK_PATH = require.resolve('generaluser/GeneralUser.sf2');
const FLUTE_PROGRAM = 73;
const CANDIDATE_NOTES = Array.from({ length: 13 }, (_, semitones) => 60 + semitones);

/** Returns the left channel. */
function renderFile(filePath: string): Float32Array {
  const outputPath = `${filePath}.raw`;
  const format = ['-r', String(SAMPLE_RATE), '-T', 'raw', '-O', 'float', '-F', outputPath];
  execFileSync('fluidsynth', ['-niq', '-R0', '-C0', ...format, SOUND_BANK_PATH, filePath]);
  return readStereoFile(outputPath).left;
}

/** Returns the amplitude at `note`'s fundamental over the 200 ms from `startSeconds`. */
function getAmplitude(samples: Float32Array, note: number, startSeconds: number): number {
  const radiansPerSample = (2 * Math.PI * 440 * 2 ** ((note - 69) / 12)) / SAMPLE_RATE;
  const window = samples.subarray(startSeconds * SAMPLE_RATE, (startSeconds + 0.2) * SAMPLE_RATE);
  let real = 0;
  let imaginary = 0;
  window.forEach((sample, index) => {
    real += sample * Math.cos(radiansPerSample * index);
    imaginary += sample * Math.sin(radiansPerSample * index);
  });
  return Math.hypot(real, imaginary) / window.length;
}

/** Returns the candidate notes that are at least a quarter as strong as the strongest. */
function detectNotes(samples: Float32Array, startSeconds: number): number[] {
  const amplitudes = CANDIDATE_NOTES.map((note) => getAmplitude(samples, note, startSeconds));
  return CANDIDATE_NOTES.filter((_note, index) => amplitudes[index] > Math.max(...amplitudes) / 4);
}

test('acceptance check 7: FluidSynth plays five notes at their pitches and times', async () => {
  const filePath = await exportSketch((app) => {
    app.settings.updateSettings({ instrumentPreset: FLUTE_PROGRAM, tempo: 97 });
    app.playNotes([64, 65, 67, 69, 71], 1000);
  });

  const samples = renderFile(filePath);

  const detectedNotes = [0.7, 1.7, 2.7, 3.7, 4.7].map((seconds) => detectNotes(samples, seconds));
  expect(detectedNotes).toEqual([[64], [65], [67], [69], [71]]);
});

test.each(['singleTrack', 'separateTracks'] as const)(
  'FluidSynth plays melody and chord together through a tempo change (%s)',
  async (layout) => {
    const filePath = await exportSketch(
      (app) => {
        app.settings.updateSettings({ instrumentPreset: FLUTE_PROGRAM });
        app.holdChord([64, 67]);
        app.playNotes([69], 1000);
        app.settings.updateSettings({ tempo: 50 });
        app.playNotes([71, 69], 1000);
      },
      { layout },
    );

    const samples = renderFile(filePath);

    expect([0.7, 1.7, 2.7].map((seconds) => detectNotes(samples, seconds))).toEqual([
      [64, 67, 69],
      [64, 67, 71],
      [64, 67, 69],
    ]);
  },
);

test('a note that was held when recording stopped ends in FluidSynth', async () => {
  const filePath = await exportSketch((app) => {
    app.settings.updateSettings({ instrumentPreset: FLUTE_PROGRAM });
    app.holdNote(69);
    app.clock.advanceByMs(600);
  });

  const samples = renderFile(filePath);

  expect(getAmplitude(samples, 69, 1.7)).toBeLessThan(getAmplitude(samples, 69, 0.3) / 1000);
});
