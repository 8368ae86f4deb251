import { createNodeReserve } from './node-reserve';

// The part of Web Audio that the sampler uses. Members are declared as methods, so that the
// classes of a browser and of react-native-audio-api both satisfy them. Times are in seconds.

export interface AudioParameter {
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  setTargetAtTime(value: number, time: number, timeConstant: number): unknown;
  cancelAndHoldAtTime(time: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode | AudioParameter): unknown;
  disconnect(destination?: GraphNode | AudioParameter): unknown;
}

export interface SampleBuffer {
  readonly length: number;
  copyToChannel(frames: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface SourceNode extends GraphNode {
  buffer: SampleBuffer | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly detune: AudioParameter;
  start(time: number, offsetSeconds: number): void;
  stop(time: number): void;
}

export interface GainNode extends GraphNode {
  readonly gain: AudioParameter;
}

export interface FilterNode extends GraphNode {
  readonly frequency: AudioParameter;
  readonly Q: AudioParameter;
  readonly detune: AudioParameter;
}

export interface WaveShaperNode extends GraphNode {
  curve: Float32Array | null;
}

export interface GainOptions {
  gain: number;
  channelCount: number;
  channelCountMode: 'explicit';
}

export interface GraphContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly state: string;
  readonly destination: GraphNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SampleBuffer;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
}

export interface NodeClasses<Context> {
  AudioBufferSourceNode: new (context: Context) => SourceNode;
  BiquadFilterNode: new (context: Context) => FilterNode;
  GainNode: new (context: Context, options: GainOptions) => GainNode;
  StereoPannerNode: new (context: Context, options: { pan: number }) => GraphNode;
  WaveShaperNode: new (context: Context) => WaveShaperNode;
}

export interface LoopRange {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

/** One context, with node factories that avoid the faults of react-native-audio-api. */
export interface AudioGraph {
  context: GraphContext;
  /**
   * Returns a mono buffer at the context's rate, because the phone library ignores a buffer's own
   * rate. A source's detune makes up the difference.
   */
  createBuffer: (frames: Float32Array<ArrayBuffer>) => SampleBuffer;
  createSource: (buffer: SampleBuffer, detuneCents: number, loop: LoopRange | null) => SourceNode;
  createLowPassFilter: (cutoffHz: number, resonanceDb: number) => FilterNode;
  createGain: (gain: number, channelCount: 1 | 2) => GainNode;
  /** Returns a mono gain at 0. */
  createAmplifier: () => GainNode;
  createPanner: (pan: number) => GraphNode;
  createWaveShaper: (curve: Float32Array) => GraphNode;
  /** Creates the sources, filters and amplifiers of the next notes ahead of time. */
  refillReserves: () => void;
}

/** The phone library truncates a time to a frame, so a rounding error must not fall below it. */
export function getFrameTime(frameIndex: number, sampleRate: number): number {
  return (frameIndex + 0.001) / sampleRate;
}

export function createAudioGraph<Context extends GraphContext>(
  context: Context,
  classes: NodeClasses<Context>,
): AudioGraph {
  const { sampleRate } = context;
  // In any other mode the phone library writes into the input's buffer, which corrupts fan-out.
  const createGain: AudioGraph['createGain'] = (gain, channelCount) =>
    new classes.GainNode(context, { gain, channelCount, channelCountMode: 'explicit' });
  const sources = createNodeReserve(() => new classes.AudioBufferSourceNode(context));
  const filters = createNodeReserve(() => new classes.BiquadFilterNode(context));
  const amplifiers = createNodeReserve(() => createGain(0, 1));

  return {
    context,
    createBuffer(frames) {
      const buffer = context.createBuffer(1, frames.length, sampleRate);
      buffer.copyToChannel(frames, 0);
      return buffer;
    },
    createSource(buffer, detuneCents, loop) {
      const source = sources.takeNode();
      source.detune.setValueAtTime(detuneCents, 0);
      // In the phone library, setting `buffer` resets `loopEnd`, and the `loop` option is ignored.
      source.buffer = buffer;
      if (loop) {
        source.loop = true;
        source.loopStart = getFrameTime(loop.startFrame, sampleRate);
        source.loopEnd = getFrameTime(loop.endFrame, sampleRate);
      }
      return source;
    },
    createLowPassFilter(cutoffHz, resonanceDb) {
      const filter = filters.takeNode();
      filter.frequency.setValueAtTime(Math.min(cutoffHz, sampleRate / 2), 0);
      filter.Q.setValueAtTime(resonanceDb, 0);
      return filter;
    },
    createGain,
    createAmplifier: amplifiers.takeNode,
    createPanner: (pan) => new classes.StereoPannerNode(context, { pan }),
    createWaveShaper(curve) {
      const waveShaper = new classes.WaveShaperNode(context);
      waveShaper.curve = curve;
      return waveShaper;
    },
    refillReserves: () => [sources, filters, amplifiers].forEach((reserve) => reserve.refill()),
  };
}
