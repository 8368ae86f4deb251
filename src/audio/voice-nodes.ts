import {
  getFrameTime,
  type AudioGraph,
  type AudioParameter,
  type GainNode,
  type GraphNode,
  type SampleBuffer,
  type SourceNode,
} from './audio-graph';
import { convertRatioToCents } from './audio-units';
import type { Bus, Mixer } from './mixer';
import type { EnvelopeRoute } from './modulation-envelope';
import type { Lfo, VoiceParameters } from './voice-parameters';
import { createOscillator, type Waveforms } from './waveforms';

export interface VoiceSound extends VoiceParameters {
  buffer: SampleBuffer;
}

/** What the voices of one context share. */
export interface VoiceResources {
  graph: AudioGraph;
  mixer: Mixer;
  waveforms: Waveforms;
}

export interface VoiceNodes {
  source: SourceNode;
  /** Starts at gain 0. */
  amplifier: GainNode;
  envelopeRoutes: EnvelopeRoute[];
  startSource: () => void;
  /** Leaves no connection to a shared node, each of which would keep the voice in memory. */
  disconnect: () => void;
}

/** Connects source → [filter] → [tremolo] → amplifier → `bus`, and starts the LFOs. */
export function connectVoiceNodes(
  { graph, mixer, waveforms }: VoiceResources,
  sound: VoiceSound,
  bus: Bus,
  startTime: number,
): VoiceNodes {
  const { sampleRate } = graph.context;
  const detuneCents = convertRatioToCents(sound.framesPerSecond / sampleRate);
  const source = graph.createSource(sound.buffer, detuneCents, sound.loop);
  const envelopeRoutes: EnvelopeRoute[] = [];
  const lfoNodes: { oscillator: SourceNode; depthGain: GraphNode; parameter: AudioParameter }[] =
    [];
  let lastNode: GraphNode = source;

  function appendNode<Node extends GraphNode>(node: Node): Node {
    lastNode.connect(node);
    lastNode = node;
    return node;
  }

  function routeEnvelope(parameter: AudioParameter, baseCents: number, depthCents: number): void {
    if (depthCents !== 0) envelopeRoutes.push({ parameter, baseCents, depthCents });
  }

  function startLfo(lfo: Lfo, parameter: AudioParameter, depth: number): void {
    const oscillator = createOscillator(graph, waveforms.triangle, lfo.frequencyHz);
    const depthGain = graph.createGain(depth, 1);
    oscillator.connect(depthGain);
    depthGain.connect(parameter);
    oscillator.start(startTime + lfo.delaySeconds, 0);
    lfoNodes.push({ oscillator, depthGain, parameter });
  }

  routeEnvelope(source.detune, detuneCents, sound.pitchEnvelopeCents);
  const filter =
    sound.filter &&
    appendNode(graph.createLowPassFilter(sound.filter.cutoffHz, sound.filter.resonanceDb));
  if (filter && sound.filter) routeEnvelope(filter.detune, 0, sound.filter.envelopeCents);

  for (const lfo of sound.lfos) {
    if (lfo.destination === 'pitch') startLfo(lfo, source.detune, lfo.depth);
    if (lfo.destination === 'cutoff' && filter) startLfo(lfo, filter.detune, lfo.depth);
    if (lfo.destination === 'volume') {
      // A linear swing about 1 whose extremes are 2 × `lfo.depth` decibels apart.
      const depth = Math.tanh((lfo.depth / 20) * Math.LN10);
      startLfo(lfo, appendNode(graph.createGain(1, 1)).gain, depth);
    }
  }

  const amplifier = appendNode(graph.createAmplifier());
  amplifier.connect(bus.getInput(sound.pan));
  bus.vibrato?.connect(source.detune);
  const offsetSeconds = sound.startFrame === 0 ? 0 : getFrameTime(sound.startFrame, sampleRate);

  return {
    source,
    amplifier,
    envelopeRoutes,
    startSource: () => source.start(startTime + sound.volumeEnvelope.delaySeconds, offsetSeconds),
    disconnect() {
      amplifier.disconnect();
      bus.vibrato?.disconnect(source.detune);
      for (const { oscillator, depthGain, parameter } of lfoNodes) {
        mixer.retireSource(oscillator);
        depthGain.disconnect(parameter);
      }
    },
  };
}
