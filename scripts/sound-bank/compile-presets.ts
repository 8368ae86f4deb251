import { SoundBankLoader, type BasicSample } from 'spessasynth_core';
import {
  PROGRAM_COUNT,
  SAMPLE_FULL_SCALE,
  type ByteRange,
  type Sample,
  type SoundBankFile,
} from '../../src/audio/sound-bank-format';
import { getElement } from '../../src/base/get-element';
import { compilePreset } from './compile-preset';
import { measureTrimsDb } from './measure-trims';

const PIANO_PROGRAM = 0;

export interface CompiledSoundBank {
  presetRanges: ByteRange[];
  chunksByFile: Record<SoundBankFile, Uint8Array[]>;
}

export async function compilePresets(soundFont: ArrayBuffer): Promise<CompiledSoundBank> {
  const bank = SoundBankLoader.fromArrayBuffer(soundFont);
  const trimsDb = await measureTrimsDb(bank);
  const chunksByFile: CompiledSoundBank['chunksByFile'] = { piano: [], instruments: [] };
  const storedSamples = new Map<BasicSample, Sample>();

  function appendChunk(file: SoundBankFile, chunk: Uint8Array): ByteRange {
    const byteOffset = chunksByFile[file].reduce((sum, { length }) => sum + length, 0);
    chunksByFile[file].push(chunk);
    return { file, byteOffset, byteLength: chunk.length };
  }

  function appendSample(file: SoundBankFile, sample: BasicSample): Sample {
    const frames = Int16Array.from(sample.getAudioData(), (frame) => frame * SAMPLE_FULL_SCALE);
    return {
      ...appendChunk(file, new Uint8Array(frames.buffer)),
      sampleRate: sample.sampleRate,
      rootNote: sample.originalKey,
      pitchCorrectionCents: sample.pitchCorrection,
      loopStartFrame: sample.loopStart,
      loopEndFrame: sample.loopEnd,
    };
  }

  const presetRanges = Array.from({ length: PROGRAM_COUNT }, (_, program) => {
    const file = program === PIANO_PROGRAM ? 'piano' : 'instruments';
    const soundFontPreset = bank.presets.find(
      (preset) => preset.program === program && preset.bankMSB === 0 && !preset.isGMGSDrum,
    );
    if (!soundFontPreset) throw new Error(`the SoundFont has no program ${program} in bank 0`);

    const preset = compilePreset(soundFontPreset, getElement(trimsDb, program), (sample) => {
      const storedSample = storedSamples.get(sample) ?? appendSample(file, sample);
      storedSamples.set(sample, storedSample);
      return storedSample;
    });
    return appendChunk(file, Buffer.from(JSON.stringify(preset)));
  });

  return { presetRanges, chunksByFile };
}
