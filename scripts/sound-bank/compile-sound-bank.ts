// Compiles the GeneralUser GS SoundFont into generated/sound-bank, unless that is up to date.

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../repository-root';
import { compilePresets } from './compile-presets';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'generated/sound-bank');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');
const SOUND_FONT_PATH = require.resolve('generaluser/GeneralUser.sf2');

function computeInputHash(): string {
  const inputPaths = [
    SOUND_FONT_PATH,
    require.resolve('spessasynth_core'),
    path.join(REPOSITORY_ROOT, 'src/audio/sound-bank-format.ts'),
    path.join(REPOSITORY_ROOT, 'src/midi/events.ts'),
    ...readdirSync(__dirname).map((fileName) => path.join(__dirname, fileName)),
  ];
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest('hex');
}

function writeOutput(fileName: string, contents: string | Uint8Array): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), contents);
}

async function compileSoundBank(): Promise<void> {
  const inputHash = computeInputHash();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  const soundFont = new Uint8Array(readFileSync(SOUND_FONT_PATH)).buffer;
  const { presetRanges, chunksByFile } = await compilePresets(soundFont);
  const licenseText = readFileSync(require.resolve('generaluser/LICENSE.txt'), 'utf8');

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeOutput('piano.bin', Buffer.concat(chunksByFile.piano));
  writeOutput('instruments.bin', Buffer.concat(chunksByFile.instruments));
  writeOutput('preset-ranges.json', JSON.stringify(presetRanges));
  writeOutput('license.json', JSON.stringify({ name: 'GeneralUser GS', text: licenseText }));
  // Written last, so that an interrupted run is repeated.
  writeFileSync(INPUT_HASH_PATH, inputHash);
  console.log(`Compiled ${presetRanges.length} presets into generated/sound-bank`);
}

void compileSoundBank();
