import { createDiskSoundBank } from '../../test/fakes/audio-bank-on-disk';
import { resolveVoices } from './resolve-voices';
import { PROGRAM_COUNT } from './sound-bank-format';

const SAMPLE = {
  file: 'piano',
  byteOffset: 0,
  byteLength: 2000,
  sampleRate: 22_050,
  rootNote: 60,
  pitchCorrectionCents: 0,
  loopStartFrame: 100,
  loopEndFrame: 900,
};

function resolveZone(generators, { note = 60, velocity = 127, modulators = [] } = {}) {
  const preset = {
    trimDb: 0,
    regions: [{ maxNote: 127, maxVelocity: 127, zoneIndexes: [0] }],
    zones: [{ sampleIndex: 0, generators, modulatorIndexes: [...modulators.keys()] }],
    modulators,
    samples: [SAMPLE],
  };
  return resolveVoices(preset, note, velocity)[0];
}

test.each([
  [{}, 72, 44_100],
  [{ overridingRootKey: 72 }, 72, 22_050],
  [{ coarseTune: -11, fineTune: -100 }, 60, 11_025],
  [{ scaleTuning: 50 }, 84, 44_100],
])('generators %j play note %d at %d frames per second', (generators, note, framesPerSecond) => {
  expect(resolveZone(generators, { note }).framesPerSecond).toBeCloseTo(framesPerSecond);
});

test('loop offsets move the loop, but not past the sample', () => {
  const generators = { sampleModes: 1, startloopAddrsOffset: -10, endloopAddrsOffset: 500 };

  expect(resolveZone(generators).loop).toEqual({ startFrame: 90, endFrame: 1000 });
});

test('a coarse loop offset counts 32,768 frames', () => {
  const generators = { sampleModes: 1, endloopAddrsOffset: 32_000, endloopAddrsCoarseOffset: -1 };

  expect(resolveZone(generators).loop).toEqual({ startFrame: 100, endFrame: 132 });
});

test('a sample that loops until release fades over the frames after its loop', () => {
  const voice = resolveZone({ sampleModes: 3, releaseVolEnv: 2400 }, { note: 24 });

  expect(voice.volumeEnvelope.releaseSeconds).toBeCloseTo((100 * 8) / 22_050, 5);
});

test('a decay that scales by 100 timecents per key is half as long an octave up', () => {
  const voice = resolveZone({ decayVolEnv: 0, keyNumToVolEnvDecay: 100 }, { note: 72 });

  expect(voice.volumeEnvelope.decaySeconds).toBeCloseTo(0.5);
});

test('the default velocity modulator makes gain the square of velocity', () => {
  const modulator = {
    source: 'velocity',
    curve: 'concave',
    isDescending: true,
    isBipolar: false,
    destination: 'initialAttenuation',
    amount: 960,
  };
  const getGain = (velocity) => resolveZone({}, { velocity, modulators: [modulator] }).gain;

  expect(getGain(50) / getGain(100)).toBeCloseTo(0.25);
});

test('a fully open filter is omitted', () => {
  expect(resolveZone({ modEnvToFilterFc: 1200 }).filter).toBeNull();
});

test('every note of every compiled preset has a voice with a usable loop', async () => {
  const bank = createDiskSoundBank();
  const isPlayable = ({ gain, loop }) => gain > 0 && (!loop || loop.startFrame < loop.endFrame);
  const unplayableNotes = [];

  for (let program = 0; program < PROGRAM_COUNT; program++) {
    const preset = await bank.readPreset(program);
    for (let note = 0; note < 128; note++) {
      const voices = resolveVoices(preset, note, 1 + ((note * 37) % 127));
      if (voices.length === 0 || !voices.every(isPlayable)) unplayableNotes.push({ program, note });
    }
  }

  expect(unplayableNotes).toEqual([]);
});
