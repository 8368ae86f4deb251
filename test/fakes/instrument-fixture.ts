import { createInstrument } from '../../src/instrument/instrument';
import { createChordQualityStore } from '../../src/settings/chord-quality-store';
import type { Settings } from '../../src/settings/settings-schema';
import { createSettingsStore } from '../../src/settings/settings-store';
import type { Degree } from '../../src/theory/scales';
import { createBeatGrid } from '../../src/timing/beat-grid';
import { createEventLog } from './event-log';
import { createFakeClock } from './fake-clock';
import { createSeededRandom } from './seeded-random';

/** The instrument in virtual time from 0, playing into an event log. */
export function createInstrumentFixture(initialSettings: Partial<Settings> = {}) {
  const clock = createFakeClock();
  const log = createEventLog(clock);
  const settings = createSettingsStore();
  const beatGrid = createBeatGrid(clock, settings.getSettings().tempo);
  const context = { clock, random: createSeededRandom(1), output: log.output, settings, beatGrid };
  const instrument = createInstrument(context, createChordQualityStore());
  settings.updateSettings(initialSettings);

  return {
    ...instrument,
    clock,
    log,
    settings,
    beatGrid,
    pressCell: (inputId: string, cellIndex: number, modulation = 0) =>
      instrument.strip.pressCell(inputId, { cellIndex, modulation }, 100),
    moveToCell: (inputId: string, cellIndex: number, modulation = 0) =>
      instrument.strip.moveInput(inputId, { cellIndex, modulation }),
    pressPad: (inputId: string, degree: Degree) =>
      instrument.chordPads.pressPad(inputId, degree, 100),
    getOnsetTimesMs: () => log.getNoteOns().map((event) => event.timeMs),
  };
}
