import { createDiskSoundBank } from '../../test/fakes/audio-bank-on-disk';
import { createPresetCache } from './preset-cache';
import { PROGRAM_COUNT } from './sound-bank-format';

const PIANO = 0;
const BRIGHT_PIANO = 1;
const STRINGS = 48;
const ALL_PROGRAMS = [...Array(PROGRAM_COUNT).keys()];
const ALL_NOTES = [...Array(128).keys()];

const soundBank = createDiskSoundBank();

const createGraph = (sampleRate) => ({
  context: { sampleRate },
  createBuffer: ({ length }) => ({ length, sampleRate }),
});

function createCache() {
  const state = { loadingPrograms: [], hasBankFailed: false };
  const cache = createPresetCache({ reader: soundBank, state, reportFailure: () => {} });
  cache.setGraph(createGraph(48_000));
  return cache;
}

async function loadEachProgram(cache) {
  for (const program of ALL_PROGRAMS) await cache.retainPrograms(0, [program]);
}

test('presets share the buffer of a common sample', async () => {
  const cache = createCache();

  await cache.retainPrograms(0, [PIANO, BRIGHT_PIANO]);

  const [piano, brightPiano] = [PIANO, BRIGHT_PIANO].map((program) =>
    cache.getSounds(program, 60, 100),
  );
  expect(brightPiano[0].buffer).toBe(piano[0].buffer);
});

test('at most 32 MB stay decoded after loading all 128 programs', async () => {
  const cache = createCache();

  await loadEachProgram(cache);

  const buffers = new Set(
    ALL_PROGRAMS.flatMap((program) =>
      ALL_NOTES.flatMap((note) => cache.getSounds(program, note, 100) ?? []),
    ).map(({ buffer }) => buffer),
  );
  const byteCount = [...buffers].reduce((sum, { length }) => sum + 4 * length, 0);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(32_000_000);
});

test('a program that another channel retains is never evicted', async () => {
  const cache = createCache();
  await cache.retainPrograms(1, [STRINGS]);

  await loadEachProgram(cache);

  expect(cache.getSounds(STRINGS, 60, 100)).not.toBeNull();
});

test('buffers are rebuilt for a context with another sample rate', async () => {
  const cache = createCache();
  await cache.retainPrograms(0, [PIANO]);

  cache.setGraph(createGraph(44_100));
  await cache.retainPrograms(0, [PIANO]);

  expect(cache.getSounds(PIANO, 60, 100)[0].buffer.sampleRate).toBe(44_100);
});
