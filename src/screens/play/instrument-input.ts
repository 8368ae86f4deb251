import type { Instrument } from '../../instrument/instrument';
import type { InputId } from '../../instrument/instrument-context';
import { DEFAULT_VELOCITY, MAX_MIDI_VALUE } from '../../midi/events';
import type { Services } from '../../services/create-services';
import type { PointerGesture } from './surface/pointer-tracker';

const MIN_PRESSURE_VELOCITY = 40;
/** A screen reader's activation has no release, so the note lasts this long. */
const ACTIVATION_DURATION_MS = 600;

let activationCount = 0;

/** `pressure` is 0..1, or `null` if the device does not measure it. */
export function getVelocity(pressure: number | null): number {
  if (pressure === null) return DEFAULT_VELOCITY;
  return Math.round(
    MIN_PRESSURE_VELOCITY + Math.min(pressure, 1) * (MAX_MIDI_VALUE - MIN_PRESSURE_VELOCITY),
  );
}

export function createReleaseHandler(
  instrument: Instrument,
  inputId: InputId,
): PointerGesture['onEnd'] {
  return (reason) =>
    reason === 'cancelled' ? instrument.cancelInput(inputId) : instrument.releaseInput(inputId);
}

/** Returns the id of an input that releases itself after a short time. */
export function createActivationInput({ platform, instrument }: Services): InputId {
  activationCount += 1;
  const inputId = `activation:${activationCount}`;
  platform.clock.startTimeout(() => instrument.releaseInput(inputId), ACTIVATION_DURATION_MS);
  return inputId;
}
