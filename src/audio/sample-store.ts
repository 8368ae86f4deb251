import type { AudioGraph, SampleBuffer } from './audio-graph';
import { SAMPLE_FULL_SCALE, type Sample } from './sound-bank-format';
import type { SoundBankReader } from './sound-bank-reader';

/** Decoded samples. Presets that use the same sample share its buffer. */
export interface SampleStore {
  loadBuffer: (sample: Sample) => Promise<SampleBuffer>;
  /** Drops every buffer except those of `samples`. */
  keepOnly: (samples: readonly Sample[]) => void;
}

function getSampleKey(sample: Sample): string {
  return `${sample.file}:${sample.byteOffset}`;
}

/** Returns the memory that `samples` take as float32 buffers. */
export function getDecodedByteCount(samples: readonly Sample[]): number {
  const byteLengths = new Map(samples.map((sample) => [getSampleKey(sample), sample.byteLength]));
  return 2 * [...byteLengths.values()].reduce((sum, byteLength) => sum + byteLength, 0);
}

/** The scale cannot be left to a voice's gain: Chromium cuts off a decay from so small a value. */
function normalizeFrames(int16Frames: Int16Array): Float32Array<ArrayBuffer> {
  const frames = new Float32Array(int16Frames.length);
  for (let index = 0; index < frames.length; index++) {
    frames[index] = (int16Frames[index] ?? 0) / SAMPLE_FULL_SCALE;
  }
  return frames;
}

export function createSampleStore(reader: SoundBankReader, graph: AudioGraph): SampleStore {
  const buffersByKey = new Map<string, Promise<SampleBuffer>>();

  async function decodeSample(sample: Sample): Promise<SampleBuffer> {
    try {
      return graph.createBuffer(normalizeFrames(await reader.readSample(sample)));
    } catch (error) {
      buffersByKey.delete(getSampleKey(sample));
      throw error;
    }
  }

  return {
    loadBuffer(sample) {
      const buffer = buffersByKey.get(getSampleKey(sample)) ?? decodeSample(sample);
      buffersByKey.set(getSampleKey(sample), buffer);
      return buffer;
    },
    keepOnly(samples) {
      const keptKeys = new Set(samples.map(getSampleKey));
      for (const key of buffersByKey.keys()) {
        if (!keptKeys.has(key)) buffersByKey.delete(key);
      }
    },
  };
}
