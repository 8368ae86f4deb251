import type { Preset } from '../../src/audio/sound-bank-format';
import type { SoundBankReader } from '../../src/audio/sound-bank-reader';
import type { Clock } from '../../src/timing/clock';

export const FAKE_SAMPLE_RATE = 48_000;
export const FAKE_ROOT_NOTE = 60;
export const FAKE_SAMPLE_FRAME_COUNT = 4;

export interface FakeSoundBank extends SoundBankReader {
  /** While true, every read rejects. */
  setFailing: (isFailing: boolean) => void;
  /** How long a preset takes to read, on the clock. With 0 it takes only microtasks. */
  setReadDelayMs: (delayMs: number) => void;
}

/** One looped sample whose frames all equal `program`, with a gain of `velocity` / 127. */
function createPreset(program: number): Preset {
  const byteLength = FAKE_SAMPLE_FRAME_COUNT * 2;
  return {
    // Cancels the gain of a filter without resonance.
    trimDb: -3.01 / 2,
    regions: [{ maxNote: 127, maxVelocity: 127, zoneIndexes: [0] }],
    zones: [{ sampleIndex: 0, generators: { sampleModes: 1 }, modulatorIndexes: [0] }],
    modulators: [
      {
        source: 'velocity',
        curve: 'concave',
        isDescending: true,
        isBipolar: false,
        destination: 'initialAttenuation',
        amount: 480,
      },
    ],
    samples: [
      {
        file: 'instruments',
        byteOffset: program * byteLength,
        byteLength,
        sampleRate: FAKE_SAMPLE_RATE,
        rootNote: FAKE_ROOT_NOTE,
        pitchCorrectionCents: 0,
        loopStartFrame: 0,
        loopEndFrame: FAKE_SAMPLE_FRAME_COUNT,
      },
    ],
  };
}

export function createFakeSoundBank(clock: Clock): FakeSoundBank {
  let isFailing = false;
  let readDelayMs = 0;

  return {
    async readPreset(program) {
      if (readDelayMs > 0) {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, readDelayMs));
      }
      if (isFailing) throw new Error(`the fake sound bank refused to read program ${program}`);
      return createPreset(program);
    },
    readSample: async ({ byteOffset, byteLength }) =>
      new Int16Array(FAKE_SAMPLE_FRAME_COUNT).fill(byteOffset / byteLength),
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
    setReadDelayMs(delayMs) {
      readDelayMs = delayMs;
    },
  };
}

/** A constant signal of 2.5 ms, which falls silent between notes and so shows each exact onset. */
export const PULSE_FRAMES = new Int16Array(120).fill(10_000);

export function createPulseSoundBank(): SoundBankReader {
  return {
    readPreset: async (program) => ({
      ...createPreset(program),
      zones: [{ sampleIndex: 0, generators: { scaleTuning: 0 }, modulatorIndexes: [0] }],
    }),
    readSample: async () => PULSE_FRAMES,
  };
}
