import { createAudioGraph, type AudioGraph } from '../../src/audio/audio-graph';

/** One Web Audio call. A parameter's `targetId` is `<node id>.<name>`; the destination is `0`. */
export interface GraphCommand {
  name: string;
  targetId: string;
  values: (number | string)[];
  frames?: Float32Array;
}

/** The device behind a recording context. */
export interface RecordingDevice {
  sampleRate: number;
  getCurrentTime: () => number;
  getState: () => string;
  resume: () => Promise<void>;
  suspend: () => Promise<void>;
  close: () => Promise<void>;
}

interface Identified {
  id: string;
}

let lastId = 0;

/** Returns a graph that renders nothing, and passes each call that it receives to `record`. */
export function createRecordingAudioGraph(
  device: RecordingDevice,
  record: (command: GraphCommand) => void,
): AudioGraph {
  class Target {
    id: string;
    constructor(id = String(++lastId)) {
      this.id = id;
    }
    record(name: string, ...values: GraphCommand['values']) {
      record({ name, targetId: this.id, values });
    }
  }

  class Parameter extends Target {
    setValueAtTime(value: number, time: number) {
      this.record('setValue', value, time);
    }
    linearRampToValueAtTime(value: number, time: number) {
      this.record('linearRamp', value, time);
    }
    setTargetAtTime(value: number, time: number, timeConstant: number) {
      this.record('setTarget', value, time, timeConstant);
    }
    cancelAndHoldAtTime(time: number) {
      this.record('cancelAndHold', time);
    }
  }

  class Node extends Target {
    connect(destination: unknown) {
      this.record('connect', (destination as Identified).id);
    }
    disconnect(destination?: unknown) {
      if (destination) this.record('disconnect', (destination as Identified).id);
      else this.record('disconnectAll');
    }
  }

  class Buffer extends Target {
    length: number;
    constructor(length: number) {
      super();
      this.length = length;
    }
    copyToChannel(frames: Float32Array) {
      record({ name: 'createBuffer', targetId: this.id, values: [], frames });
    }
  }

  class AudioBufferSourceNode extends Node {
    detune = new Parameter(`${this.id}.detune`);
    constructor() {
      super();
      this.record('createSource');
    }
    set buffer(buffer: Buffer) {
      this.record('setBuffer', buffer.id);
    }
    set loop(isLooped: boolean) {
      this.record('setLoop', Number(isLooped));
    }
    set loopStart(time: number) {
      this.record('setLoopStart', time);
    }
    set loopEnd(time: number) {
      this.record('setLoopEnd', time);
    }
    start(time: number, offsetSeconds: number) {
      this.record('start', time, offsetSeconds);
    }
    stop(time: number) {
      this.record('stop', time);
    }
  }

  class BiquadFilterNode extends Node {
    detune = new Parameter(`${this.id}.detune`);
    frequency = new Parameter(`${this.id}.frequency`);
    Q = new Parameter(`${this.id}.Q`);
    constructor() {
      super();
      this.record('createFilter');
    }
  }

  class GainNode extends Node {
    gain = new Parameter(`${this.id}.gain`);
    constructor(
      _context: unknown,
      options: { gain: number; channelCount: number; channelCountMode: string },
    ) {
      super();
      this.record('createGain', options.gain, options.channelCount, options.channelCountMode);
    }
  }

  class StereoPannerNode extends Node {
    constructor(_context: unknown, options: { pan: number }) {
      super();
      this.record('createPanner', options.pan);
    }
  }

  class WaveShaperNode extends Node {
    constructor() {
      super();
      this.record('createWaveShaper');
    }
    set curve(frames: Float32Array) {
      record({ name: 'setCurve', targetId: this.id, values: [], frames });
    }
  }

  const context = {
    sampleRate: device.sampleRate,
    destination: new Node('0'),
    get currentTime() {
      return device.getCurrentTime();
    },
    get state() {
      return device.getState();
    },
    createBuffer: (_channelCount: number, frameCount: number) => new Buffer(frameCount),
    resume: device.resume,
    suspend: device.suspend,
    close: device.close,
  };

  return createAudioGraph(context, {
    AudioBufferSourceNode,
    BiquadFilterNode,
    GainNode,
    StereoPannerNode,
    WaveShaperNode,
  });
}
