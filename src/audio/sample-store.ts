import type { AudioGraph, SampleBuffer } from './audio-graph';
import type { Sample } from './sound-bank-format';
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

export function createSampleStore(reader: SoundBankReader, graph: AudioGraph): SampleStore {
  const buffersByKey = new Map<string, Promise<SampleBuffer>>();

  async function decodeSample(sample: Sample): Promise<SampleBuffer> {
    try {
      // Converted without scaling, which is one native call and no loop in JavaScript.
      return graph.createBuffer(new Float32Array(await reader.readSample(sample)));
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
