import type { RandomSource } from '../../src/base/random';
import { createInstrument } from '../../src/instrument/instrument';
import type { Part, PerformanceEvent } from '../../src/midi/events';
import { createChordQualityStore } from '../../src/settings/chord-quality-store';
import type { Clock } from '../../src/timing/clock';
import type { LinkModel } from '../fakes/memory-network';
import { createSeededRandom } from '../fakes/seeded-random';
import { getBeatErrorMs } from './beat-error';
import { createEmptyJam, type GuestDevice } from './jam-fixture';
import { startPlayer } from './simulated-player';

const GUEST_COUNT = 8;
const MAX_CLOCK_DRIFT_PPM = 100;
/** A note that reaches the host later than this after it was played counts as missed. */
const MAX_ONSET_DELAY_MS = 200;
/** A scheduled note can be early by the clock error. */
const MAX_ONSET_LEAD_MS = 20;
/** Prime, so that samples fall on every phase of the heartbeat. */
const BEAT_SAMPLE_INTERVAL_MS = 997;
/** Joining and the first clock samples happen before this. */
const WARM_UP_MS = 5000;

interface Onset {
  note: number;
  part: Part;
  /** On the simulation's own clock. */
  timeMs: number;
}

/** Pairs each onset `sounded` on the host with one `played` onset of its pitch. */
function countUnpairedOnsets(played: Onset[], sounded: Onset[]) {
  let pairCount = 0;
  for (const note of new Set(played.map((onset) => onset.note))) {
    const soundedTimesMs = sounded
      .filter((onset) => onset.note === note)
      .map(({ timeMs }) => timeMs);
    let index = 0;
    for (const { timeMs } of played.filter((onset) => onset.note === note)) {
      while (soundedTimesMs[index] < timeMs - MAX_ONSET_LEAD_MS) index += 1;
      if ((soundedTimesMs[index] ?? Infinity) > timeMs + MAX_ONSET_DELAY_MS) continue;
      index += 1;
      pairCount += 1;
    }
  }
  return { missedCount: played.length - pairCount, extraCount: sounded.length - pairCount };
}

export type ClassroomResult = Awaited<ReturnType<typeof simulateClassroom>>;

/** Eight guests play the real instrument, half of them with arpeggios, over `linkModel`. */
export async function simulateClassroom(
  durationMs: number,
  createLinkModel: (random: RandomSource, clock: Clock) => LinkModel,
) {
  const random = createSeededRandom(2027);
  const createClockOptions = () => ({
    clockOffsetMs: random() * 1e9,
    clockDriftPpm: (random() * 2 - 1) * MAX_CLOCK_DRIFT_PPM,
  });
  const jam = await createEmptyJam(createClockOptions());
  const { host, clock } = jam;
  jam.setLinkModel(createLinkModel(random, clock));

  const guests: GuestDevice[] = [];
  for (let index = 0; index < GUEST_COUNT; index += 1) {
    const settings = { arpOn: index % 2 === 0, arpRate: '1/16' } as const;
    guests.push(await jam.joinGuest({ settings, ...createClockOptions() }));
  }
  await jam.advanceByMs(WARM_UP_MS);

  const endTimeMs = clock.getTimeMs() + durationMs;
  const players = guests.map((guest) => {
    const played: Onset[] = [];
    const sounded: Onset[] = [];
    const channel = guest.jam.state.session?.channel;
    const logOnset = (onsets: Onset[], onsetChannel: unknown) => (event: PerformanceEvent) => {
      if (event.type !== 'noteOn' || event.channel !== onsetChannel) return;
      onsets.push({ note: event.note, part: event.part, timeMs: clock.getTimeMs() });
    };
    guest.scheduler.subscribe(logOnset(played, 0));
    host.sound.output.subscribe(logOnset(sounded, channel));
    const context = { ...guest, random, output: guest.scheduler };
    startPlayer(createInstrument(context, createChordQualityStore()), clock, random, endTimeMs);
    return { played, sounded };
  });

  const beatErrorsMs: number[] = [];
  const stopSampling = clock.startInterval(() => {
    beatErrorsMs.push(...guests.map((guest) => getBeatErrorMs(host, guest)));
  }, BEAT_SAMPLE_INTERVAL_MS);
  clock.advanceByMs(durationMs);
  stopSampling();
  // Every input is released within 3 s. The guests stay joined, so no timeout ends a stuck note.
  clock.advanceByMs(5000);

  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  function measurePart(part: Part) {
    const selectPart = (onsets: Onset[]) => onsets.filter((onset) => onset.part === part);
    const counts = players.map(({ played, sounded }) =>
      countUnpairedOnsets(selectPart(played), selectPart(sounded)),
    );
    const noteCount = sumValues(players.map(({ played }) => selectPart(played).length));
    return {
      noteCount,
      missedRatio: sumValues(counts.map(({ missedCount }) => missedCount)) / noteCount,
      extraRatio: sumValues(counts.map(({ extraCount }) => extraCount)) / noteCount,
    };
  }
  beatErrorsMs.sort((first, second) => first - second);
  return {
    strip: measurePart('strip'),
    chord: measurePart('chord'),
    joinedGuestCount: guests.filter((guest) => guest.jam.state.status === 'joined').length,
    stuckNoteCount: host.sound.getSoundingNotes().length,
    longestNoteMs: getLongestNoteMs(host.sound.events),
    beatErrorP95Ms: beatErrorsMs[Math.floor(beatErrorsMs.length * 0.95)],
  };
}

function getLongestNoteMs(events: PerformanceEvent[]) {
  const startTimesMs = new Map<number, number>();
  let longestMs = 0;
  for (const event of events) {
    if (event.type === 'noteOn') startTimesMs.set(event.noteId, event.timeMs);
    if (event.type !== 'noteOff') continue;
    longestMs = Math.max(longestMs, event.timeMs - (startTimesMs.get(event.noteId) ?? Infinity));
  }
  return longestMs;
}
