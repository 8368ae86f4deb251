import { getElement } from '../base/get-element';
import type { AudioGraph, SampleBuffer } from './audio-graph';
import { resolveVoices } from './resolve-voices';
import { createSampleStore, getDecodedByteCount, type SampleStore } from './sample-store';
import type { Preset, Sample } from './sound-bank-format';
import type { SoundBankReader } from './sound-bank-reader';
import type { SoundEngine, SoundEngineState } from './sound-engine';
import type { VoiceSound } from './voice-nodes';

/** Above this, the least recently used presets that no channel retains are evicted. */
const MAX_DECODED_BYTE_COUNT = 24_000_000;
const MAX_CACHED_NOTE_COUNT = 512;

export interface PresetCache extends Pick<SoundEngine, 'retainPrograms'> {
  /** Returns `null` while `program` is not loaded, and starts to load it. */
  getSounds: (program: number, note: number, velocity: number) => readonly VoiceSound[] | null;
  /** Nothing loads before the first call. Buffers are rebuilt if the sample rate has changed. */
  setGraph: (graph: AudioGraph) => void;
}

export interface PresetCacheDependencies {
  reader: SoundBankReader;
  state: SoundEngineState;
  /** Called when `state.hasBankFailed` becomes true. */
  reportFailure: (error: unknown) => void;
}

interface Entry {
  status: 'loading' | 'loaded' | 'failed';
  completion: Promise<void>;
  preset: Preset | null;
  buffers: SampleBuffer[];
  lastUseIndex: number;
}

export function createPresetCache({
  reader,
  state,
  reportFailure,
}: PresetCacheDependencies): PresetCache {
  const entries = new Map<number, Entry>();
  const programsByChannel = new Map<number, readonly number[]>();
  /** Keyed by program, note and velocity, 7 bits each. Its sounds keep their buffers alive. */
  const soundsByKey = new Map<number, VoiceSound[]>();
  let samples: SampleStore | null = null;
  let sampleRate = 0;
  let useCount = 0;

  const getRetainedPrograms = (): number[] => [...programsByChannel.values()].flat();
  const getUsedSamples = (): Sample[] =>
    [...entries.values()].flatMap((entry) => entry.preset?.samples ?? []);
  const getPrograms = (status: Entry['status']): number[] =>
    [...entries].filter(([, entry]) => entry.status === status).map(([program]) => program);

  function evictUnusedPresets(): void {
    const retainedPrograms = getRetainedPrograms();
    const candidates = [...entries]
      .filter(([program, { status }]) => status === 'loaded' && !retainedPrograms.includes(program))
      .sort(([, first], [, second]) => first.lastUseIndex - second.lastUseIndex);
    for (const [program] of candidates) {
      if (getDecodedByteCount(getUsedSamples()) <= MAX_DECODED_BYTE_COUNT) break;
      entries.delete(program);
      soundsByKey.clear();
    }
    samples?.keepOnly(getUsedSamples());
  }

  async function fillEntry(entry: Entry, program: number, store: SampleStore): Promise<void> {
    try {
      entry.preset = await reader.readPreset(program);
      evictUnusedPresets();
      // One at a time, because a phone reads synchronously and touches must get through.
      for (const sample of entry.preset.samples) entry.buffers.push(await store.loadBuffer(sample));
      entry.status = 'loaded';
    } catch (error) {
      Object.assign(entry, { status: 'failed', preset: null, buffers: [] });
      if (!state.hasBankFailed) reportFailure(error);
      state.hasBankFailed = true;
    }
    state.loadingPrograms = getPrograms('loading');
  }

  function loadProgram(program: number): Promise<void> {
    const existingEntry = entries.get(program);
    if (existingEntry && existingEntry.status !== 'failed') return existingEntry.completion;
    if (!samples) return Promise.resolve();

    const entry: Entry = {
      status: 'loading',
      completion: Promise.resolve(),
      preset: null,
      buffers: [],
      lastUseIndex: ++useCount,
    };
    entries.set(program, entry);
    entry.completion = fillEntry(entry, program, samples);
    state.loadingPrograms = getPrograms('loading');
    return entry.completion;
  }

  return {
    getSounds(program, note, velocity) {
      const entry = entries.get(program);
      if (!entry) void loadProgram(program);
      if (entry?.status !== 'loaded' || !entry.preset) return null;
      entry.lastUseIndex = ++useCount;

      const key = (program << 14) | (note << 7) | velocity;
      const cachedSounds = soundsByKey.get(key);
      if (cachedSounds) return cachedSounds;
      const sounds = resolveVoices(entry.preset, note, velocity).map((voice) => ({
        ...voice,
        buffer: getElement(entry.buffers, voice.sampleIndex),
      }));
      if (soundsByKey.size >= MAX_CACHED_NOTE_COUNT) soundsByKey.clear();
      soundsByKey.set(key, sounds);
      return sounds;
    },
    async retainPrograms(channel, programs) {
      programsByChannel.set(channel, programs);
      await Promise.all(programs.map(loadProgram));
      const isLoaded = (program: number): boolean => entries.get(program)?.status === 'loaded';
      if (getRetainedPrograms().every(isLoaded)) state.hasBankFailed = false;
    },
    setGraph(graph) {
      if (graph.context.sampleRate === sampleRate) return;
      sampleRate = graph.context.sampleRate;
      samples = createSampleStore(reader, graph);
      entries.clear();
      soundsByKey.clear();
      getRetainedPrograms().forEach((program) => void loadProgram(program));
    },
  };
}
