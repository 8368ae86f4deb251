import { getElement } from '../base/get-element';
import type { ByteRange, Preset, Sample } from './sound-bank-format';

export interface SoundBankReader {
  readPreset: (program: number) => Promise<Preset>;
  readSample: (sample: Sample) => Promise<Int16Array>;
}

/** `presetRanges` is the compiled bank's index, by program. */
export function createSoundBankReader(
  presetRanges: readonly ByteRange[],
  readBytes: (range: ByteRange) => Promise<Uint8Array>,
): SoundBankReader {
  async function readWholeRange(range: ByteRange): Promise<Uint8Array> {
    const bytes = await readBytes(range);
    if (bytes.length !== range.byteLength) {
      throw new Error(
        `expected ${range.byteLength} bytes at offset ${range.byteOffset} of ${range.file}, received ${bytes.length}`,
      );
    }
    return bytes;
  }

  return {
    async readPreset(program) {
      const bytes = await readWholeRange(getElement(presetRanges, program));
      return JSON.parse(new TextDecoder().decode(bytes));
    },
    async readSample(sample) {
      const bytes = await readWholeRange(sample);
      return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
    },
  };
}
