import { getConvexValue } from './apply-modulators';
import type { AudioParameter } from './audio-graph';
import type { Envelope } from './voice-parameters';

/** A parameter that follows the envelope: `baseCents` at level 0, plus `depthCents` at level 1. */
export interface EnvelopeRoute {
  parameter: AudioParameter;
  baseCents: number;
  depthCents: number;
}

/** The attack is a convex curve, drawn as straight lines through these fractions of its length. */
const ATTACK_POSITIONS = [0.02, 0.1, 0.35, 1];
/** A shorter attack is over within two render blocks, so the envelope starts at its peak. */
const MIN_ATTACK_SECONDS = 0.005;

function getHeldLevel(envelope: Envelope, elapsedSeconds: number): number {
  const { delaySeconds, attackSeconds, holdSeconds, decaySeconds, sustainLevel } = envelope;
  const attackElapsedSeconds = Math.max(elapsedSeconds - delaySeconds, 0);
  if (attackElapsedSeconds < attackSeconds) {
    return getConvexValue(attackElapsedSeconds / attackSeconds);
  }
  const decayElapsedSeconds = Math.max(attackElapsedSeconds - attackSeconds - holdSeconds, 0);
  return Math.max(1 - decayElapsedSeconds / decaySeconds, sustainLevel);
}

export function scheduleModulationEnvelope(
  { parameter, baseCents, depthCents }: EnvelopeRoute,
  envelope: Envelope,
  startTime: number,
): void {
  const attackTime = startTime + envelope.delaySeconds;
  if (envelope.attackSeconds < MIN_ATTACK_SECONDS) {
    // One block early, because a parameter is read only at the start of a block.
    const peakTime = Math.max(attackTime - MIN_ATTACK_SECONDS, 0);
    parameter.setValueAtTime(baseCents + depthCents, peakTime);
  } else {
    parameter.setValueAtTime(baseCents, attackTime);
    for (const position of ATTACK_POSITIONS) {
      const cents = baseCents + depthCents * getConvexValue(position);
      parameter.linearRampToValueAtTime(cents, attackTime + envelope.attackSeconds * position);
    }
  }
  if (envelope.sustainLevel === 1) return;

  const decayTime = attackTime + envelope.attackSeconds + envelope.holdSeconds;
  parameter.setValueAtTime(baseCents + depthCents, decayTime);
  parameter.linearRampToValueAtTime(
    baseCents + depthCents * envelope.sustainLevel,
    decayTime + envelope.decaySeconds * (1 - envelope.sustainLevel),
  );
}

export function releaseModulationEnvelope(
  { parameter, baseCents, depthCents }: EnvelopeRoute,
  envelope: Envelope,
  startTime: number,
  releaseTime: number,
): void {
  const level = getHeldLevel(envelope, releaseTime - startTime);
  parameter.cancelAndHoldAtTime(releaseTime);
  parameter.setValueAtTime(baseCents + depthCents * level, releaseTime);
  if (level === 0) return;
  parameter.linearRampToValueAtTime(baseCents, releaseTime + envelope.releaseSeconds * level);
}
