import Fft from 'fft.js';
import { SAMPLE_RATE, type Stereo } from './phone-core';

const FFT_SIZE = 65_536;
const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;
const LOWEST_BAND_HZ = 50;
/** Third octaves from 50 Hz to 12.8 kHz. */
const BAND_COUNT = 24;
/** Levels are compared down to this far below the reference's loudest window or band. */
const COMPARED_RANGE_DB = 40;

const fft = new Fft(FFT_SIZE);
// Reading a global in Jest's sandbox is too slow for a loop over frames.
const { abs, cos, log, max, PI } = Math;

export const getFrameIndex = (timeMs: number) => Math.round((timeMs * SAMPLE_RATE) / 1000);
const convertPowerToDb = (power: number) => 10 * Math.log10(power + 1e-20);
const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
export const getMedian = (values: number[]) =>
  values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];

export function sliceStereo({ left, right }: Stereo, startMs: number, endMs: number): Stereo {
  const range = [getFrameIndex(startMs), getFrameIndex(endMs)];
  return { left: left.subarray(...range), right: right.subarray(...range) };
}

export function getPeak({ left, right }: Stereo) {
  let peak = 0;
  for (const channel of [left, right]) {
    for (const frame of channel) peak = max(peak, abs(frame));
  }
  return peak;
}

function getLevelDb({ left, right }: Stereo) {
  let energy = 0;
  for (let index = 0; index < left.length; index++) energy += left[index] ** 2 + right[index] ** 2;
  return convertPowerToDb(energy / (2 * left.length));
}

/** Returns the level of each whole window of `windowMs`. */
export function getEnvelopeDb(signal: Stereo, windowMs: number) {
  const length = Math.floor(signal.left.length / getFrameIndex(windowMs));
  return Array.from({ length }, (_, index) =>
    getLevelDb(sliceStereo(signal, index * windowMs, (index + 1) * windowMs)),
  );
}

/** Returns the mean difference where either level is within the compared range. */
export function getMeanErrorDb(actualLevelsDb: number[], expectedLevelsDb: number[]) {
  const floorDb = Math.max(...expectedLevelsDb) - COMPARED_RANGE_DB;
  const errorsDb = expectedLevelsDb.flatMap((expectedDb, index) => {
    const actualDb = actualLevelsDb[index];
    if (Math.max(actualDb, expectedDb) < floorDb) return [];
    return [Math.abs(Math.max(actualDb, floorDb) - Math.max(expectedDb, floorDb))];
  });
  return getMean(errorsDb);
}

/** Returns the power in each bin, summed over both channels, with a Hann window. */
export function getPowerSpectrum({ left, right }: Stereo) {
  const powers = new Float64Array(FFT_SIZE / 2);
  for (const channel of [left, right]) {
    const input = new Float64Array(FFT_SIZE);
    for (let index = 0; index < channel.length; index++) {
      input[index] = channel[index] * (1 - cos((2 * PI * index) / channel.length));
    }
    const output = new Float64Array(2 * FFT_SIZE);
    fft.realTransform(output, input);
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] += output[2 * bin] ** 2 + output[2 * bin + 1] ** 2;
    }
  }
  return powers;
}

export function getThirdOctaveLevelsDb(powers: Float64Array) {
  const getEdgeBin = (index: number) =>
    Math.round((LOWEST_BAND_HZ * 2 ** (index / 3)) / BIN_WIDTH_HZ);
  return Array.from({ length: BAND_COUNT }, (_, index) => {
    const band = powers.subarray(getEdgeBin(index), getEdgeBin(index + 1));
    return convertPowerToDb(band.reduce((sum, power) => sum + power, 0));
  });
}

/** Returns the frequency of the strongest partial in a range, interpolated between bins. */
export function findStrongestPartialHz(powers: Float64Array, minHz = 30, maxHz = 12_000) {
  let peakBin = Math.floor(minHz / BIN_WIDTH_HZ);
  for (let bin = peakBin; bin <= maxHz / BIN_WIDTH_HZ; bin++) {
    if (powers[bin] > powers[peakBin]) peakBin = bin;
  }
  const [below, peak, above] = [-1, 0, 1].map((offset) => log(powers[peakBin + offset]));
  return (peakBin + (below - above) / (2 * (below - 2 * peak + above))) * BIN_WIDTH_HZ;
}

/** Returns the frames at which sound follows at least 1 ms of digital silence. */
export function findOnsetFrames({ left }: Stereo) {
  const minSilenceFrameCount = getFrameIndex(1);
  const onsetFrames: number[] = [];
  let lastSoundFrame = -Infinity;
  left.forEach((frame, index) => {
    if (frame === 0) return;
    if (index - lastSoundFrame > minSilenceFrameCount) onsetFrames.push(index);
    lastSoundFrame = index;
  });
  return onsetFrames;
}
