import * as fc from 'fast-check';
import type { Instrument } from '../../src/instrument/instrument';
import type { SettingsStore } from '../../src/settings/settings-store';
import { ARPEGGIO_PATTERNS, ARPEGGIO_RATES } from '../../src/theory/arpeggio-patterns';
import { CHORD_QUALITY_IDS } from '../../src/theory/chord-qualities';
import { getProgressions } from '../../src/theory/progressions';
import { DEGREES, SCALE_IDS } from '../../src/theory/scales';
import { VOICINGS } from '../../src/theory/voicing';
import type { FakeClock } from './fake-clock';

type InstrumentTarget = Instrument & { settings: SettingsStore; clock: FakeClock };

const INPUT_IDS = ['a', 'b', 'c', 'd'];

const inputIdArbitrary = fc.constantFrom(...INPUT_IDS);
const degreeArbitrary = fc.constantFrom(...DEGREES);
const settingsChangeArbitrary = fc.oneof(
  fc.record({ key: fc.nat(11) }),
  fc.record({ scale: fc.constantFrom(...SCALE_IDS) }),
  fc.record({ octave: fc.integer({ min: 1, max: 6 }) }),
  fc.record({ tempo: fc.integer({ min: 40, max: 240 }) }),
  fc.record({ arpOn: fc.boolean() }),
  fc.record({
    arpPattern: fc.constantFrom(...ARPEGGIO_PATTERNS),
    arpRate: fc.constantFrom(...ARPEGGIO_RATES),
  }),
  fc.record({ inversion: fc.nat(3), voicing: fc.constantFrom(...VOICINGS) }),
  fc.record({ smoothChordsOn: fc.boolean(), instrumentPreset: fc.nat(127) }),
  fc.record({ stripOctaveCount: fc.constantFrom(1, 2) }),
);

/** An action that prints its name and arguments in a counterexample. */
export function defineAction<Target, Args extends unknown[]>(
  name: string,
  args: fc.Arbitrary<Args>,
  performAction: (target: Target, ...args: Args) => unknown,
) {
  return args.map((values) => ({
    performAction: (target: Target) => performAction(target, ...values),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

function defineInstrumentAction<Args extends unknown[]>(
  name: string,
  args: fc.Arbitrary<Args>,
  performAction: (target: InstrumentTarget, ...args: Args) => void,
) {
  return defineAction(name, args, performAction);
}

/** One user action on Play or in Setup, or an advance of the clock. */
export const INSTRUMENT_ACTIONS = fc.oneof(
  defineInstrumentAction(
    'pressCell',
    fc.tuple(inputIdArbitrary, fc.nat(16), fc.nat(127)),
    ({ strip }, inputId, cellIndex, modulation) =>
      strip.pressCell(inputId, { cellIndex, modulation }, 100),
  ),
  defineInstrumentAction(
    'moveToCell',
    fc.tuple(inputIdArbitrary, fc.nat(14), fc.nat(127)),
    ({ strip }, inputId, cellIndex, modulation) =>
      strip.moveInput(inputId, { cellIndex, modulation }),
  ),
  defineInstrumentAction(
    'pressPad',
    fc.tuple(inputIdArbitrary, degreeArbitrary),
    ({ chordPads }, ...args) => chordPads.pressPad(...args, 100),
  ),
  defineInstrumentAction(
    'moveToPad',
    fc.tuple(inputIdArbitrary, degreeArbitrary),
    ({ chordPads }, ...args) => chordPads.moveInput(...args),
  ),
  defineInstrumentAction('releaseInput', fc.tuple(inputIdArbitrary), (target, inputId) =>
    target.releaseInput(inputId),
  ),
  defineInstrumentAction('cancelInput', fc.tuple(inputIdArbitrary), (target, inputId) =>
    target.cancelInput(inputId),
  ),
  defineInstrumentAction(
    'updateSettings',
    fc.tuple(settingsChangeArbitrary),
    ({ settings }, changes) => settings.updateSettings(changes),
  ),
  defineInstrumentAction(
    'chooseQuality',
    fc.tuple(degreeArbitrary, fc.constantFrom(...CHORD_QUALITY_IDS)),
    ({ padChords }, ...args) => padChords.chooseQuality(...args),
  ),
  defineInstrumentAction('setLatchEnabled', fc.tuple(fc.boolean()), ({ chordPads }, isEnabled) =>
    chordPads.setLatchEnabled(isEnabled),
  ),
  defineInstrumentAction('chooseProgression', fc.tuple(fc.nat(8)), ({ guide, settings }, index) =>
    guide.chooseProgression(getProgressions(settings.getSettings().scale)[index] ?? null),
  ),
  defineInstrumentAction('setLooping', fc.tuple(fc.boolean()), ({ guide }, isLooping) =>
    isLooping ? guide.startLoop() : guide.stopLoop(),
  ),
  defineInstrumentAction('advanceByMs', fc.tuple(fc.nat(1500)), ({ clock }, durationMs) =>
    clock.advanceByMs(durationMs),
  ),
  defineInstrumentAction('blockForMs', fc.tuple(fc.nat(800)), ({ clock }, durationMs) =>
    clock.blockForMs(durationMs),
  ),
);

/** Stops as a player does, without `releaseAll`. */
export function stopPlaying({ releaseInput, chordPads, guide }: InstrumentTarget) {
  INPUT_IDS.forEach(releaseInput);
  chordPads.setLatchEnabled(false);
  guide.stopLoop();
}
