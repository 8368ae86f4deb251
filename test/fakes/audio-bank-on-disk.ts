import { readFileSync } from 'node:fs';
import path from 'node:path';
import presetRanges from '../../generated/sound-bank/preset-ranges.json';
import type { ByteRange } from '../../src/audio/sound-bank-format';
import { createSoundBankReader } from '../../src/audio/sound-bank-reader';

const readBankFile = (name: string) =>
  readFileSync(path.join(__dirname, '../../generated/sound-bank', `${name}.bin`));

/** Reads the real compiled bank in Node. */
export function createDiskSoundBank() {
  const files = { piano: readBankFile('piano'), instruments: readBankFile('instruments') };
  return createSoundBankReader(
    presetRanges as ByteRange[],
    async ({ file, byteOffset, byteLength }) =>
      new Uint8Array(files[file].subarray(byteOffset, byteOffset + byteLength)),
  );
}
