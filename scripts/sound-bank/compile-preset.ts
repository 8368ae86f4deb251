import {
  GeneratorTypes,
  ModulatorControllerSources,
  ModulatorCurveTypes,
  type BasicPreset,
  type BasicSample,
  type GenericRange,
  type Modulator as SoundFontModulator,
  type VoiceParameters as SoundFontVoice,
} from 'spessasynth_core';
import {
  DEFAULT_GENERATORS,
  type Generators,
  type Modulator,
  type Preset,
  type Sample,
  type Zone,
} from '../../src/audio/sound-bank-format';
import { MAX_MIDI_VALUE } from '../../src/midi/events';

// `Object.keys` types its result as plain strings.
const GENERATOR_NAMES = Object.keys(DEFAULT_GENERATORS) as (keyof Generators)[];

const SOURCE_NAMES = new Map<number, Modulator['source']>([
  [ModulatorControllerSources.noteOnKeyNum, 'note'],
  [ModulatorControllerSources.noteOnVelocity, 'velocity'],
]);

const CURVE_NAMES = new Map<number, Modulator['curve']>([
  [ModulatorCurveTypes.linear, 'linear'],
  [ModulatorCurveTypes.concave, 'concave'],
  [ModulatorCurveTypes.convex, 'convex'],
]);

interface Table<Row> {
  rows: Row[];
  /** Returns the index of the row that equals `row`, adding it if there is none. */
  addRow: (row: Row) => number;
}

function createTable<Row>(): Table<Row> {
  const rows: Row[] = [];
  const indexesByJson = new Map<string, number>();
  return {
    rows,
    addRow(row) {
      const json = JSON.stringify(row);
      const index = indexesByJson.get(json) ?? rows.push(row) - 1;
      indexesByJson.set(json, index);
      return index;
    },
  };
}

/** Drops a modulator that a MIDI controller drives: the sampler keeps all of those neutral. */
function convertModulator(modulator: SoundFontModulator): Modulator[] {
  const { primarySource, transformAmount: amount } = modulator;
  const source = SOURCE_NAMES.get(primarySource.index);
  const destination = GENERATOR_NAMES.find(
    (name) => GeneratorTypes[name] === modulator.destination,
  );
  if (primarySource.isCC || !source || !destination || amount === 0) return [];

  const curve = CURVE_NAMES.get(primarySource.curveType);
  if (!curve) throw new Error(`unsupported modulator curve type ${primarySource.curveType}`);
  const { isNegative: isDescending, isBipolar } = primarySource;
  return [{ source, curve, isDescending, isBipolar, destination, amount }];
}

function convertGenerators(values: Int16Array): Partial<Generators> {
  return Object.fromEntries(
    GENERATOR_NAMES.map((name) => [name, values[GeneratorTypes[name]]] as const).filter(
      ([name, value]) => value !== DEFAULT_GENERATORS[name],
    ),
  );
}

/** Returns the last value of each span of `minimum`..127 that no range starts or ends within. */
function getSpanEnds(ranges: GenericRange[], minimum: number): number[] {
  const spanEnds = ranges.flatMap((range) => [range.min - 1, range.max]);
  return [...new Set([...spanEnds, MAX_MIDI_VALUE])]
    .filter((spanEnd) => spanEnd >= minimum && spanEnd <= MAX_MIDI_VALUE)
    .sort((first, second) => first - second);
}

/** A note outside the preset's range uses the nearest zones, so that no touch is silent. */
function getNearestVoices(preset: BasicPreset, note: number, velocity: number): SoundFontVoice[] {
  for (let distance = 0; distance <= MAX_MIDI_VALUE; distance++) {
    for (const nearbyNote of [note - distance, note + distance]) {
      if (nearbyNote < 0 || nearbyNote > MAX_MIDI_VALUE) continue;
      const voices = preset.getVoiceParameters(nearbyNote, velocity);
      if (voices.length > 0) return voices;
    }
  }
  throw new Error(`program ${preset.program} has no zone for velocity ${velocity}`);
}

export function compilePreset(
  preset: BasicPreset,
  trimDb: number,
  storeSample: (sample: BasicSample) => Sample,
): Preset {
  const samples = createTable<Sample>();
  const modulators = createTable<Modulator>();
  const zones = createTable<Zone>();

  const addZone = (voice: SoundFontVoice): number =>
    zones.addRow({
      sampleIndex: samples.addRow(storeSample(voice.sample)),
      generators: convertGenerators(voice.generators),
      modulatorIndexes: voice.modulators.flatMap(convertModulator).map(modulators.addRow),
    });

  const allZones = [
    preset.globalZone,
    ...preset.zones,
    ...preset.zones.flatMap(({ instrument }) => [instrument.globalZone, ...instrument.zones]),
  ];
  const maxNotes = getSpanEnds(
    allZones.map((zone) => zone.keyRange),
    0,
  );
  const maxVelocities = getSpanEnds(
    allZones.map((zone) => zone.velRange),
    1,
  );
  const regions = maxNotes.flatMap((maxNote) =>
    maxVelocities.map((maxVelocity) => ({
      maxNote,
      maxVelocity,
      zoneIndexes: getNearestVoices(preset, maxNote, maxVelocity).map(addZone),
    })),
  );

  return { trimDb, regions, zones: zones.rows, modulators: modulators.rows, samples: samples.rows };
}
