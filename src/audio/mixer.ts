import { MAX_MIDI_VALUE } from '../midi/events';
import type { AudioGraph, GraphNode, SourceNode } from './audio-graph';
import { createOscillator, type Waveforms } from './waveforms';

export const MASTER_GAIN = 0.7;
/** The soft clipper's input range, in multiples of full scale. */
const CLIPPER_RANGE = 8;
const CLIPPER_LINEAR_LIMIT = 0.5;
const CLIPPER_CEILING = 0.95;
/** Odd, so that silence falls on a point. */
const CLIPPER_POINT_COUNT = 1025;

const MODULATION_RATE_HZ = 5.5;
export const MAX_VIBRATO_CENTS = 50;
/** The tremolo makes modulation audible on sounds that have no pitch. */
const MAX_TREMOLO_DEPTH = 0.25;
const SMOOTHING_TIME_CONSTANT = 0.02;

/** Voices share a panner per step: one each would cost a sine and a cosine per voice and frame. */
const PAN_STEPS_PER_SIDE = 10;

export interface Bus {
  /** Returns the node for a mono voice at `pan`, -1..1. */
  getInput: (pan: number) => GraphNode;
  /** A signal in cents for each voice's detune, or `null` where modulation does not apply. */
  vibrato: GraphNode | null;
}

export interface Mixer {
  unmodulatedBus: Bus;
  getModulatedBus: (channel: number) => Bus;
  /** `value` is 0..127. */
  setModulation: (channel: number, value: number) => void;
  setPlayerCount: (playerCount: number) => void;
  /** Stops `source` at once. The phone library frees it only after rendering it to its end. */
  retireSource: (source: SourceNode) => void;
}

function createSoftClipCurve(): Float32Array {
  const kneeHeight = CLIPPER_CEILING - CLIPPER_LINEAR_LIMIT;
  return Float32Array.from({ length: CLIPPER_POINT_COUNT }, (_, pointIndex) => {
    const input = CLIPPER_RANGE * ((2 * pointIndex) / (CLIPPER_POINT_COUNT - 1) - 1);
    const excess = Math.abs(input) - CLIPPER_LINEAR_LIMIT;
    if (excess <= 0) return input;
    return Math.sign(input) * (CLIPPER_LINEAR_LIMIT + kneeHeight * Math.tanh(excess / kneeHeight));
  });
}

function createBus(graph: AudioGraph, output: GraphNode, vibrato: GraphNode | null): Bus {
  const pannersByStep = new Map<number, GraphNode>();
  return {
    vibrato,
    getInput(pan) {
      const panStep = Math.round(pan * PAN_STEPS_PER_SIDE);
      let panner = pannersByStep.get(panStep);
      if (!panner) {
        panner = graph.createPanner(panStep / PAN_STEPS_PER_SIDE);
        panner.connect(output);
        pannersByStep.set(panStep, panner);
      }
      return panner;
    },
  };
}

export function createMixer(graph: AudioGraph, waveforms: Waveforms): Mixer {
  const { context } = graph;
  const master = graph.createGain(MASTER_GAIN / CLIPPER_RANGE, 2);
  const clipper = graph.createWaveShaper(createSoftClipCurve());
  master.connect(clipper);
  clipper.connect(context.destination);

  // Keeps its inputs and `master` rendering in silence. The phone library prunes a parameter's
  // events only while it is rendered, and drops new ones once 64 are queued.
  const mutedInput = graph.createGain(0, 1);
  mutedInput.connect(master);

  const oscillator = createOscillator(graph, waveforms.sine, MODULATION_RATE_HZ);
  oscillator.connect(mutedInput);
  oscillator.start(0, 0);

  function createChannel(): { bus: Bus; setDepth: (cents: number) => void } {
    const vibrato = graph.createGain(0, 1);
    const tremoloDepth = graph.createGain(MAX_TREMOLO_DEPTH / MAX_VIBRATO_CENTS, 1);
    const tremolo = graph.createGain(1, 2);
    oscillator.connect(vibrato);
    vibrato.connect(mutedInput);
    vibrato.connect(tremoloDepth);
    tremoloDepth.connect(tremolo.gain);
    tremolo.connect(master);
    return {
      bus: createBus(graph, tremolo, vibrato),
      setDepth: (cents) =>
        void vibrato.gain.setTargetAtTime(cents, context.currentTime, SMOOTHING_TIME_CONSTANT),
    };
  }

  const channels = new Map<number, ReturnType<typeof createChannel>>();

  function getChannel(channelNumber: number): ReturnType<typeof createChannel> {
    const channel = channels.get(channelNumber) ?? createChannel();
    channels.set(channelNumber, channel);
    return channel;
  }

  return {
    unmodulatedBus: createBus(graph, master, null),
    getModulatedBus: (channel) => getChannel(channel).bus,
    setModulation: (channel, value) =>
      getChannel(channel).setDepth((MAX_VIBRATO_CENTS * value) / MAX_MIDI_VALUE),
    setPlayerCount(playerCount) {
      const gain = MASTER_GAIN / CLIPPER_RANGE / Math.sqrt(Math.max(playerCount, 1));
      master.gain.setTargetAtTime(gain, context.currentTime, SMOOTHING_TIME_CONSTANT);
    },
    retireSource(source) {
      source.stop(0);
      source.disconnect();
      source.connect(mutedInput);
    },
  };
}
