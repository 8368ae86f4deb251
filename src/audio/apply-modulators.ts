import { getElement } from '../base/get-element';
import { MAX_MIDI_VALUE } from '../midi/events';
import {
  DEFAULT_GENERATORS,
  type Generators,
  type Modulator,
  type Preset,
  type Zone,
} from './sound-bank-format';

/** The SoundFont convex curve over 0..1: the square of `position`, on a 96 dB scale. */
export function getConvexValue(position: number): number {
  return Math.max(1 + (40 / 96) * Math.log10(position), 0);
}

const CURVES: Record<Modulator['curve'], (position: number) => number> = {
  linear: (position) => position,
  concave: (position) => 1 - getConvexValue(1 - position),
  convex: getConvexValue,
};

function getModulatorValue(modulator: Modulator, midiValue: number): number {
  const getCurveValue = CURVES[modulator.curve];
  const position =
    (modulator.isDescending ? MAX_MIDI_VALUE - midiValue : midiValue) / MAX_MIDI_VALUE;
  if (!modulator.isBipolar) return modulator.amount * getCurveValue(position);

  const signedPosition = 2 * position - 1;
  return modulator.amount * Math.sign(signedPosition) * getCurveValue(Math.abs(signedPosition));
}

/** Returns all of `zone`'s generators, with its note and velocity modulators added. */
export function applyModulators(
  preset: Preset,
  zone: Zone,
  note: number,
  velocity: number,
): Generators {
  const generators = { ...DEFAULT_GENERATORS, ...zone.generators };
  for (const modulatorIndex of zone.modulatorIndexes) {
    const modulator = getElement(preset.modulators, modulatorIndex);
    const midiValue = modulator.source === 'note' ? note : velocity;
    generators[modulator.destination] += getModulatorValue(modulator, midiValue);
  }
  return generators;
}
