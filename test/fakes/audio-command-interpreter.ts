import { convertCentsToHz, convertRatioToCents } from '../../src/audio/audio-units';
import { CLICK_GAIN } from '../../src/audio/built-in-sounds';
import { MAX_VIBRATO_CENTS } from '../../src/audio/mixer';
import { SAMPLE_FULL_SCALE } from '../../src/audio/sound-bank-format';
import { MIN_HELD_SECONDS } from '../../src/audio/voice';
import { CYCLE_FRAME_COUNT } from '../../src/audio/waveforms';
import { FAKE_ROOT_NOTE, FAKE_SAMPLE_FRAME_COUNT, FAKE_SAMPLE_RATE } from './fake-audio-bank';
import type { GraphCommand } from './recording-audio-graph';

/** Times are on the monotonic clock, rounded to 0.1 ms. */
export interface HeardNote {
  note: number;
  /** `null` for the sine tone, as is `velocity`. */
  program: number | null;
  velocity: number | null;
  /** The modulation (0..127) that reaches the note now; `null` if none can, as for a chord. */
  modulation: number | null;
  startTimeMs: number;
  /** When its release begins; `null` while it is held. */
  endTimeMs: number | null;
}

export interface HeardClick {
  startTimeMs: number;
  isAccented: boolean;
  volume: number;
}

interface Source {
  detuneCents: number;
  frames?: Float32Array;
  vibratoId?: string;
  /** Set for a voice, whose amplifier has an attack; an LFO has none. */
  peakGain?: number;
  startTime?: number;
  startTimeMs?: number;
  endTimeMs?: number;
  isCancelled?: boolean;
}

/** The sine cycle's pitch at detune 0, in cents above MIDI note 0. */
const TONE_BASE_CENTS = convertRatioToCents(
  FAKE_SAMPLE_RATE / CYCLE_FRAME_COUNT / convertCentsToHz(0),
);

const roundMs = (timeMs: number) => Math.round(timeMs * 10) / 10;

/** Works out which notes and clicks the graph commands make on the fake sound bank. */
export function createCommandInterpreter(
  getTimeMs: () => number,
  convertToTimeMs: (audioTime: number) => number,
) {
  const framesByBufferId = new Map<string, Float32Array>();
  const sources = new Map<string, Source>();
  const sourcesByGainId = new Map<string, Source>();
  const targetsByParameterId = new Map<string, number>();

  function endSource(source: Source, timeMs: number) {
    if (source.startTimeMs === undefined) return;
    if (roundMs(timeMs) < source.startTimeMs) source.isCancelled = true;
    source.endTimeMs = Math.min(source.endTimeMs ?? Infinity, roundMs(timeMs));
  }

  /** The sampler lengthens a very short note; a test sees it end when it was released. */
  function releaseSource(source: Source, time: number) {
    const isLengthened = Math.abs(time - (source.startTime ?? 0) - MIN_HELD_SECONDS) < 1e-9;
    const requestedTimeMs = Math.max(getTimeMs(), source.startTimeMs ?? 0);
    endSource(source, isLengthened ? requestedTimeMs : convertToTimeMs(time));
  }

  function interpretCommand({ name, targetId, values, frames }: GraphCommand) {
    const number = Number(values[0]);
    const otherId = String(values[0]);
    const source = sources.get(targetId) ?? sourcesByGainId.get(targetId);

    if (name === 'createBuffer' && frames) framesByBufferId.set(targetId, frames);
    // A source's first use sets its detune. The fake bank has no filter and no pitch envelope.
    if (name === 'setValue' && targetId.endsWith('.detune')) {
      sources.set(targetId.replace('.detune', ''), { detuneCents: number });
    }
    if (name === 'setTarget' && !source) targetsByParameterId.set(targetId, number);
    if (name === 'connect' && otherId.endsWith('.detune')) {
      const modulatedSource = sources.get(otherId.replace('.detune', ''));
      if (modulatedSource) modulatedSource.vibratoId = targetId;
    }
    if (!source) return;

    if (name === 'setBuffer') source.frames = framesByBufferId.get(otherId);
    // A voice is connected to its amplifier before it starts.
    if (name === 'connect' && source.startTime === undefined && source.frames) {
      if (!isModulationOscillator(source)) sourcesByGainId.set(`${otherId}.gain`, source);
    }
    if (name === 'start') {
      source.startTime = number;
      source.startTimeMs = roundMs(convertToTimeMs(number));
    }
    if (name === 'linearRamp') source.peakGain = number;
    if (name === 'cancelAndHold') releaseSource(source, number);
    if (name === 'stop' && number === 0) endSource(source, getTimeMs());
  }

  function isModulationOscillator(source: Source) {
    return source.frames?.length === CYCLE_FRAME_COUNT && source.detuneCents < -TONE_BASE_CENTS;
  }

  const isClick = (source: Source) => (source.frames?.length ?? 0) > CYCLE_FRAME_COUNT;

  const getVoices = () =>
    [...sources.values()]
      .filter((source) => source.peakGain !== undefined && !source.isCancelled)
      .sort((first, second) => (first.startTimeMs ?? 0) - (second.startTimeMs ?? 0));

  function describeNote(source: Source): HeardNote {
    const { frames, detuneCents, vibratoId, peakGain = 0, startTimeMs = 0, endTimeMs } = source;
    const isSampled = frames?.length === FAKE_SAMPLE_FRAME_COUNT;
    const vibratoCents = targetsByParameterId.get(`${vibratoId}.gain`) ?? 0;
    return {
      note: Math.round((detuneCents + (isSampled ? FAKE_ROOT_NOTE * 100 : TONE_BASE_CENTS)) / 100),
      program: isSampled ? (frames[0] ?? 0) * SAMPLE_FULL_SCALE : null,
      velocity: isSampled ? Math.round(peakGain * 127) : null,
      modulation: vibratoId ? Math.round((vibratoCents / MAX_VIBRATO_CENTS) * 127) : null,
      startTimeMs,
      endTimeMs: endTimeMs ?? null,
    };
  }

  return {
    interpretCommand,
    endAllSources: () => sources.forEach((source) => endSource(source, getTimeMs())),
    forgetEndedSources: () =>
      sources.forEach((source, id) => {
        const endTimeMs = isClick(source) ? source.startTimeMs : source.endTimeMs;
        if (endTimeMs !== undefined && endTimeMs <= roundMs(getTimeMs())) sources.delete(id);
      }),
    getNotes: () =>
      getVoices()
        .filter((source) => !isClick(source))
        .map(describeNote),
    getClicks: (): HeardClick[] =>
      getVoices()
        .filter(isClick)
        .map(({ startTimeMs = 0, detuneCents, peakGain = 0 }) => ({
          startTimeMs,
          isAccented: detuneCents > 0,
          volume: Math.round((peakGain / CLICK_GAIN) * 1000) / 1000,
        })),
  };
}
