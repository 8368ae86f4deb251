import { Asset } from 'expo-asset';
import instrumentsAssetModule from '../../generated/sound-bank/instruments.bin';
import pianoAssetModule from '../../generated/sound-bank/piano.bin';
import presetRanges from '../../generated/sound-bank/preset-ranges.json';
import type { ByteRange, SoundBankFile } from '../audio/sound-bank-format';
import { createSoundBankReader, type SoundBankReader } from '../audio/sound-bank-reader';

const ASSET_MODULES = { piano: pianoAssetModule, instruments: instrumentsAssetModule };

export type ReadRange = (range: ByteRange) => Promise<Uint8Array>;

/** Opens each of the bank's files with `openAsset` when it is first needed. */
export function createBundledSoundBank(
  openAsset: (asset: Asset) => Promise<ReadRange>,
): SoundBankReader {
  const openFiles = new Map<SoundBankFile, Promise<ReadRange>>();

  function openFile(file: SoundBankFile): Promise<ReadRange> {
    const opening = openAsset(Asset.fromModule(ASSET_MODULES[file]));
    openFiles.set(file, opening);
    // The reader that awaits `opening` reports the error; the next read tries again.
    opening.catch(() => openFiles.delete(file));
    return opening;
  }

  // A JSON import types `file` as a plain string.
  return createSoundBankReader(presetRanges as ByteRange[], async (range) => {
    const readRange = await (openFiles.get(range.file) ?? openFile(range.file));
    return readRange(range);
  });
}
