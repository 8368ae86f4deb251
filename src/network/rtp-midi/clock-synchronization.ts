import type { CancelTimer, Clock } from '../../timing/clock';
import type { ClockPacket } from './session-packets';
import { getTimestamp, TICKS_PER_MS } from './timestamps';

/** The first exchanges are close together, so that the peer's clock estimate settles quickly. */
const INITIAL_INTERVALS_MS = [500, 500, 1500, 1500, 1500, 1500, 1500];
/** With the retries below, an unreachable peer times out within 10 s. */
const STEADY_INTERVAL_MS = 5000;
const RETRY_INTERVAL_MS = 250;
const MAX_UNANSWERED_COUNT = 19;
const RETRY_INTERVAL_AFTER_TIMEOUT_MS = 1000;
/** An initiator need not answer requests, but must start an exchange at least this often. */
const MAX_INITIATOR_INTERVAL_MS = 60_000;
const MAX_ROUND_TRIP_MS = 10_000;

interface ClockSynchronization {
  handleClockPacket: (packet: ClockPacket, receivedAtMs: number) => void;
  stopSynchronization: () => void;
}

interface ClockSynchronizationOptions {
  clock: Clock;
  originMs: number;
  ssrc: number;
  sendPacket: (packet: ClockPacket) => void;
  /** An exchange that either side started is complete. */
  onRoundTrip: (roundTripMs: number) => void;
  /** The peer has stopped answering. Requests continue, so `onRoundTrip` can follow. */
  onTimeout: () => void;
}

/** Runs the three-step `CK` exchange in both directions. It is also the session's heartbeat. */
export function startClockSynchronization(
  options: ClockSynchronizationOptions,
): ClockSynchronization {
  const { clock, originMs, ssrc, sendPacket, onRoundTrip, onTimeout } = options;
  let answeredCount = 0;
  // Requests are counted, not seconds, so that a blocked thread does not time the peer out.
  let unansweredCount = 0;
  let cancelTimer: CancelTimer | null = null;

  function getLocalTimestamp(timeMs: number): bigint {
    return BigInt(getTimestamp(timeMs, originMs));
  }

  function sendStep(count: ClockPacket['count'], timestamps: ClockPacket['timestamps']): void {
    sendPacket({ command: 'CK', ssrc, count, timestamps });
  }

  function scheduleRequest(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimeout(sendRequest, delayMs);
  }

  function sendRequest(): void {
    sendStep(0, [getLocalTimestamp(clock.getTimeMs()), 0n, 0n]);
    unansweredCount += 1;
    const hasTimedOut = unansweredCount > MAX_UNANSWERED_COUNT;
    scheduleRequest(hasTimedOut ? RETRY_INTERVAL_AFTER_TIMEOUT_MS : RETRY_INTERVAL_MS);
    if (unansweredCount === MAX_UNANSWERED_COUNT + 1) onTimeout();
  }

  /** Returns `null` if `echoedTimestamp` is not a recent local timestamp. */
  function measureRoundTripMs(echoedTimestamp: bigint, receivedAtMs: number): number | null {
    // Some peers echo only the low 32 bits.
    const tickCount = Number(getLocalTimestamp(receivedAtMs) - (echoedTimestamp & 0xffffffffn)) | 0;
    const roundTripMs = tickCount / TICKS_PER_MS;
    return Math.abs(roundTripMs) <= MAX_ROUND_TRIP_MS ? Math.max(roundTripMs, 0) : null;
  }

  function handleClockPacket({ count, timestamps }: ClockPacket, receivedAtMs: number): void {
    const [first, second] = timestamps;
    if (count === 0) {
      // The midpoint keeps the time that the request waited here out of the peer's clock offset.
      sendStep(1, [first, getLocalTimestamp((receivedAtMs + clock.getTimeMs()) / 2), 0n]);
      return;
    }

    const roundTripMs = measureRoundTripMs(count === 1 ? first : second, receivedAtMs);
    if (roundTripMs === null) return;
    if (count === 1) {
      sendStep(2, [first, second, getLocalTimestamp(receivedAtMs)]);
      scheduleRequest(INITIAL_INTERVALS_MS[answeredCount] ?? STEADY_INTERVAL_MS);
      answeredCount += 1;
    } else if (answeredCount === 0) {
      scheduleRequest(MAX_INITIATOR_INTERVAL_MS);
    }
    unansweredCount = 0;
    onRoundTrip(roundTripMs);
  }

  sendRequest();
  return { handleClockPacket, stopSynchronization: () => cancelTimer?.() };
}
