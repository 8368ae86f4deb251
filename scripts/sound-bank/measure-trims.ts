import { SpessaSynthProcessor, type BasicSoundBank } from 'spessasynth_core';
import { clampNumber } from '../../src/base/clamp-number';
import { getElement } from '../../src/base/get-element';
import { DEFAULT_VELOCITY } from '../../src/midi/events';
import { PROGRAM_COUNT } from '../../src/audio/sound-bank-format';

const SAMPLE_RATE = 44_100;
const BLOCK_FRAME_COUNT = 128;
/** About 200 ms, over which the ear sums loudness. */
const WINDOW_BLOCK_COUNT = 70;
const WINDOW_COUNT = 5;
const MEASURED_NOTES = [55, 64, 72];
/** A larger boost would bring a percussive sound's peak into the soft clipper. */
const MAX_TRIM_DB = 9;

/** Returns the mean power of the loudest window in the first second of `note`. */
function measureNotePower(synthesizer: SpessaSynthProcessor, note: number): number {
  const left = new Float32Array(BLOCK_FRAME_COUNT);
  const right = new Float32Array(BLOCK_FRAME_COUNT);
  let maxEnergy = 0;
  synthesizer.noteOn(0, note, DEFAULT_VELOCITY);
  for (let windowIndex = 0; windowIndex < WINDOW_COUNT; windowIndex++) {
    let energy = 0;
    for (let blockIndex = 0; blockIndex < WINDOW_BLOCK_COUNT; blockIndex++) {
      synthesizer.process(left.fill(0), right.fill(0));
      for (const frame of left) energy += frame * frame;
      for (const frame of right) energy += frame * frame;
    }
    maxEnergy = Math.max(maxEnergy, energy);
  }
  synthesizer.stopAll(true);
  return maxEnergy / (WINDOW_BLOCK_COUNT * BLOCK_FRAME_COUNT);
}

/** Returns, by program, the decibels that bring each preset to the median loudness. */
export async function measureTrimsDb(bank: BasicSoundBank): Promise<number[]> {
  const synthesizer = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false });
  synthesizer.soundBankManager.addSoundBank(bank, 'main');
  await synthesizer.ready;

  const levelsDb = Array.from({ length: PROGRAM_COUNT }, (_, program) => {
    synthesizer.programChange(0, program);
    const powers = MEASURED_NOTES.map((note) => measureNotePower(synthesizer, note));
    return 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
  });
  const sortedLevelsDb = [...levelsDb].sort((first, second) => first - second);
  const medianDb = getElement(sortedLevelsDb, PROGRAM_COUNT / 2);
  return levelsDb.map((levelDb) =>
    Number(clampNumber(medianDb - levelDb, -MAX_TRIM_DB, MAX_TRIM_DB).toFixed(1)),
  );
}
