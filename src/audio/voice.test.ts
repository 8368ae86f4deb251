import * as webAudio from 'node-web-audio-api';
import { createDiskSoundBank } from '../../test/fakes/audio-bank-on-disk';
import { createAudioGraph } from './audio-graph';
import { createToneSound } from './built-in-sounds';
import { createMixer } from './mixer';
import { resolveVoices } from './resolve-voices';
import { createSampleStore } from './sample-store';
import { startVoice } from './voice';
import { createWaveforms } from './waveforms';

const SAMPLE_RATE = 48_000;
const FLUTE_PROGRAM = 73;

/**
 * node-web-audio-api begins a `setTargetAtTime` curve early unless a value is set at the same
 * time. Every such curve in these tests starts from the last ramp's value, or the initial one.
 */
class GainNode extends webAudio.GainNode {
  constructor(context, options) {
    super(context, options);
    const { gain } = this;
    const rampToValue = gain.linearRampToValueAtTime.bind(gain);
    const setTarget = gain.setTargetAtTime.bind(gain);
    let lastValue = options.gain;
    gain.linearRampToValueAtTime = (value, time) => rampToValue((lastValue = value), time);
    gain.setTargetAtTime = (target, time, timeConstant) => {
      gain.setValueAtTime(lastValue, time);
      setTarget(target, time, timeConstant);
    };
  }
}

function createFixture(durationSeconds) {
  const context = new webAudio.OfflineAudioContext(2, durationSeconds * SAMPLE_RATE, SAMPLE_RATE);
  const graph = createAudioGraph(context, { ...webAudio, GainNode });
  const waveforms = createWaveforms(graph);
  const mixer = createMixer(graph, waveforms);

  return {
    graph,
    mixer,
    tone: createToneSound(waveforms, 69, 127),
    playSound: (sound, startTime, bus = mixer.unmodulatedBus) =>
      startVoice({ graph, mixer, waveforms }, sound, bus, startTime),
    async renderAudio() {
      const buffer = await context.startRendering();
      const [left, right] = [0, 1].map((channel) => Array.from(buffer.getChannelData(channel)));
      const sliceFrames = (startTime, endTime) =>
        left.slice(startTime * SAMPLE_RATE, endTime * SAMPLE_RATE);
      return { left, right, sliceFrames };
    },
  };
}

const getPeak = (frames) => frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0);
const getDifferenceDb = (frames, referenceFrames) =>
  20 * Math.log10(getPeak(frames) / getPeak(referenceFrames));

/** From the rising zero crossings, of which the signal must have one per cycle. */
function getFrequencyHz(frames) {
  const crossings = frames.flatMap((frame, index) =>
    frames[index - 1] < 0 && frame >= 0 ? [index] : [],
  );
  return (SAMPLE_RATE * (crossings.length - 1)) / (crossings.at(-1) - crossings[0]);
}

const overrideEnvelope = (sound, changes) => ({
  ...sound,
  volumeEnvelope: { ...sound.volumeEnvelope, ...changes },
});

test('the tone of A4 is 440 Hz', async () => {
  const { tone, playSound, renderAudio } = createFixture(1);

  playSound(tone, 0);

  expect(getFrequencyHz((await renderAudio()).left)).toBeCloseTo(440, 1);
});

test('the flute plays A5 on its loop, long after the sample’s end', async () => {
  const { graph, playSound, renderAudio } = createFixture(4);
  const bank = createDiskSoundBank();
  const preset = await bank.readPreset(FLUTE_PROGRAM);
  const [voice] = resolveVoices(preset, 81, 100);
  const buffer = await createSampleStore(bank, graph).loadBuffer(preset.samples[voice.sampleIndex]);

  playSound({ ...voice, buffer }, 0);
  const { sliceFrames } = await renderAudio();

  expect(69 + 12 * Math.log2(getFrequencyHz(sliceFrames(3, 4)) / 440)).toBeCloseTo(81, 0);
});

test('a voice is silent until its start time', async () => {
  const { tone, playSound, renderAudio } = createFixture(0.5);

  playSound(tone, 0.25);
  const { left } = await renderAudio();

  expect(left.findIndex((frame) => frame !== 0) / SAMPLE_RATE).toBeCloseTo(0.25, 3);
});

test('the decay stops at the sustain level', async () => {
  const { tone, playSound, renderAudio } = createFixture(1);

  playSound(overrideEnvelope(tone, { holdSeconds: 0.1, decaySeconds: 1, sustainLevel: 0.75 }), 0);
  const { sliceFrames } = await renderAudio();

  expect(getDifferenceDb(sliceFrames(0.8, 1), sliceFrames(0, 0.1))).toBeCloseTo(-24, 0);
});

test('the release falls 96 dB per release time', async () => {
  const { tone, playSound, renderAudio } = createFixture(1);

  playSound(overrideEnvelope(tone, { releaseSeconds: 0.96 }), 0).release(0.5);
  const { sliceFrames } = await renderAudio();

  expect(getDifferenceDb(sliceFrames(0.8, 0.9), sliceFrames(0.4, 0.5))).toBeCloseTo(-30, 0);
});

test('a released voice ends once it has fallen 60 dB', async () => {
  const { tone, playSound, renderAudio } = createFixture(1.5);

  playSound(overrideEnvelope(tone, { releaseSeconds: 0.96 }), 0).release(0.5);
  const { sliceFrames } = await renderAudio();

  expect(getPeak(sliceFrames(1.11, 1.5))).toBe(0);
});

test('a note that is released at its start time is still heard', async () => {
  const { tone, playSound, renderAudio } = createFixture(0.5);

  playSound(tone, 0.1).release(0.1);

  expect(getPeak((await renderAudio()).left)).toBeGreaterThan(0.1);
});

test('the filter attenuates a tone two octaves above its cutoff by 24 dB', async () => {
  const { tone, playSound, renderAudio } = createFixture(1);
  const filter = { cutoffHz: 110, resonanceDb: -3, envelopeCents: 0 };

  playSound(tone, 0).release(0.2);
  playSound({ ...tone, filter }, 0.5);
  const { sliceFrames } = await renderAudio();

  expect(getDifferenceDb(sliceFrames(0.8, 1), sliceFrames(0, 0.2))).toBeCloseTo(-24, 0);
});

test('the modulation envelope bends the pitch down to its sustain level', async () => {
  const { tone, playSound, renderAudio } = createFixture(1);
  const modulationEnvelope = { ...tone.modulationEnvelope, decaySeconds: 0.4, sustainLevel: 0.5 };

  playSound({ ...tone, modulationEnvelope, pitchEnvelopeCents: 2400 }, 0);

  expect(getFrequencyHz((await renderAudio()).sliceFrames(0.5, 1))).toBeCloseTo(880, 0);
});

test('a voice panned to the left is absent from the right', async () => {
  const { tone, playSound, renderAudio } = createFixture(0.25);

  playSound({ ...tone, pan: -1 }, 0);
  const { left, right } = await renderAudio();

  expect(getDifferenceDb(right, left)).toBeLessThan(-60);
});

test('four players halve the level', async () => {
  const solo = createFixture(0.5);
  const jam = createFixture(0.5);
  solo.playSound(solo.tone, 0);
  jam.playSound(jam.tone, 0);

  jam.mixer.setPlayerCount(4);
  const [soloFrames, jamFrames] = [await solo.renderAudio(), await jam.renderAudio()].map(
    ({ sliceFrames }) => sliceFrames(0.3, 0.5),
  );

  expect(getDifferenceDb(jamFrames, soloFrames)).toBeCloseTo(-6, 0);
});
