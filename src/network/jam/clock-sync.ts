import type { ClockEcho, HelloMessage } from './jam-message';

const OFFSET_SAMPLE_COUNT = 64;
const LATENCY_SAMPLE_COUNT = 15;
/** The offset changes only by more than this, so that jitter does not move the beat. */
const OFFSET_HYSTERESIS_MS = 2;
/** Rounding and drift can make a round trip slightly negative; below this a clock has jumped. */
const MIN_ROUND_TRIP_MS = -5;

/** Each value is an arrival time minus a send time, so it includes the offset between the clocks. */
interface TransitSample {
  outboundMs: number;
  inboundMs: number;
}

/** Measures one peer's clock and latency from the timestamps in its `hello` messages. */
export interface ClockSync {
  recordHello: (hello: HelloMessage, receivedAtMs: number) => void;
  /** The echo for the next `hello` to the peer. */
  getEcho: () => ClockEcho | undefined;
  /** The peer's clock minus the local clock; `null` before the first round trip. */
  getOffsetMs: () => number | null;
  /** Half the recent median round trip, in whole milliseconds; `null` before the first. */
  getLatencyMs: () => number | null;
}

export function createClockSync(): ClockSync {
  let samples: TransitSample[] = [];
  let echo: ClockEcho | undefined;
  let offsetMs: number | null = null;

  function addSample(sample: TransitSample): void {
    if (getRoundTripMs(sample) < MIN_ROUND_TRIP_MS) return;
    samples.push(sample);
    if (samples.length > OFFSET_SAMPLE_COUNT) samples.shift();

    let minimum = getMinimumTransits(samples);
    if (getRoundTripMs(minimum) < MIN_ROUND_TRIP_MS) {
      // A monotonic clock stops while its device sleeps, which invalidates the earlier samples.
      samples = [sample];
      minimum = sample;
    }
    const estimateMs = (minimum.outboundMs - minimum.inboundMs) / 2;
    if (offsetMs === null || Math.abs(estimateMs - offsetMs) > OFFSET_HYSTERESIS_MS) {
      offsetMs = estimateMs;
    }
  }

  return {
    recordHello({ ts: sentAtMs, echo: peerEcho }, receivedAtMs) {
      if (sentAtMs === undefined) return;
      echo = { sentAtMs, receivedAtMs: Math.round(receivedAtMs) };
      if (!peerEcho) return;
      addSample({
        outboundMs: peerEcho.receivedAtMs - peerEcho.sentAtMs,
        inboundMs: receivedAtMs - sentAtMs,
      });
    },
    getEcho: () => echo,
    getOffsetMs: () => offsetMs,
    getLatencyMs() {
      const roundTripsMs = samples.slice(-LATENCY_SAMPLE_COUNT).map(getRoundTripMs);
      roundTripsMs.sort((first, second) => first - second);
      const medianMs = roundTripsMs[Math.floor(roundTripsMs.length / 2)];
      return medianMs === undefined ? null : Math.max(Math.round(medianMs / 2), 0);
    },
  };
}

function getRoundTripMs({ outboundMs, inboundMs }: TransitSample): number {
  return outboundMs + inboundMs;
}

/** Queueing only adds delay, so the fastest packet in each direction is the most accurate. */
function getMinimumTransits(samples: readonly TransitSample[]): TransitSample {
  const minimum = { outboundMs: Infinity, inboundMs: Infinity };
  for (const { outboundMs, inboundMs } of samples) {
    if (outboundMs < minimum.outboundMs) minimum.outboundMs = outboundMs;
    if (inboundMs < minimum.inboundMs) minimum.inboundMs = inboundMs;
  }
  return minimum;
}
