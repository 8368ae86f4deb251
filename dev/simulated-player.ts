import { getElement } from '../src/base/get-element';
import { createAccompaniment } from '../src/instrument/accompaniment';
import { createInstrument, type Instrument } from '../src/instrument/instrument';
import { createJamGuest, type JamGuest } from '../src/network/jam/jam-guest';
import { createJamHost, type JamHost } from '../src/network/jam/jam-host';
import { createChordQualityStore } from '../src/settings/chord-quality-store';
import type { Settings } from '../src/settings/settings-schema';
import { createSettingsStore } from '../src/settings/settings-store';
import { createBeatGrid } from '../src/timing/beat-grid';
import type { Clock } from '../src/timing/clock';
import { createScheduler } from '../src/timing/scheduler';
import { SILENT_OUTPUT } from '../test/fakes/event-log';
import type { MemoryDevice } from '../test/fakes/memory-network';

const VELOCITY = 70;
const INPUT_ID = 'simulated';
const PROGRESSION = [1, 5, 6, 4] as const;
const CHORD_DURATION_MS = 2500;
const MELODY_STEP_MS = 500;

/** Another device that runs the app's own instrument and jam code, with no screen and no sound. */
export interface SimulatedPlayer {
  network: MemoryDevice;
  guest: JamGuest;
  host: JamHost;
  /** Holds one chord after another, until the page closes. */
  playChords: () => void;
  /** Plays random notes with rests, until the page closes. */
  playMelody: () => void;
}

function playChords(clock: Clock, instrument: Instrument): void {
  let chordCount = 0;
  function pressNextPad(): void {
    instrument.releaseInput(INPUT_ID);
    const degree = getElement(PROGRESSION, chordCount++ % PROGRESSION.length);
    instrument.chordPads.pressPad(INPUT_ID, degree, VELOCITY);
  }
  pressNextPad();
  clock.startInterval(pressNextPad, CHORD_DURATION_MS);
}

function playMelody(clock: Clock, instrument: Instrument): void {
  clock.startInterval(() => {
    instrument.releaseInput(INPUT_ID);
    // An index beyond the strip is ignored, so half of the steps are rests.
    const cellIndex = Math.floor(Math.random() * instrument.strip.state.cells.length * 2);
    instrument.strip.pressCell(INPUT_ID, { cellIndex, modulation: 0 }, VELOCITY);
  }, MELODY_STEP_MS);
}

export function createSimulatedPlayer(
  clock: Clock,
  network: MemoryDevice,
  initialSettings: Partial<Settings>,
): SimulatedPlayer {
  const settings = createSettingsStore();
  settings.updateSettings(initialSettings);
  const beatGrid = createBeatGrid(clock, settings.getSettings().tempo);
  const scheduler = createScheduler(clock, SILENT_OUTPUT);
  const instrument = createInstrument(
    { clock, random: Math.random, output: scheduler, settings, beatGrid },
    createChordQualityStore(),
  );
  const dependencies = {
    network,
    clock,
    settings,
    beatGrid,
    scheduler,
    accompaniment: createAccompaniment(),
    soundEngine: { ...SILENT_OUTPUT, retainPrograms: async () => {}, setPlayerCount() {} },
    getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };

  return {
    network,
    guest: createJamGuest(dependencies),
    host: createJamHost(dependencies),
    playChords: () => playChords(clock, instrument),
    playMelody: () => playMelody(clock, instrument),
  };
}
