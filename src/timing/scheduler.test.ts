import { createEventLog } from '../../test/fakes/event-log';
import { createFakeClock } from '../../test/fakes/fake-clock';
import type { PerformanceEvent } from '../midi/events';
import { createScheduler } from './scheduler';

const NOTE = { noteId: 1, channel: 0, part: 'chord', note: 60, velocity: 100, program: 0 } as const;

function createSchedulerFixture() {
  const clock = createFakeClock();
  const sound = createEventLog(clock);
  const scheduler = createScheduler(clock, sound.output);
  const dueEvents: PerformanceEvent[] = [];
  scheduler.subscribe((event) => dueEvents.push(event));
  return {
    clock,
    sound,
    scheduler,
    getDueEvents: () => dueEvents.map(({ type, timeMs }) => [type, timeMs]),
  };
}

test('a live note reaches the sound output before any listener', () => {
  const { scheduler, sound } = createSchedulerFixture();
  let notesAtListener: number[] = [];
  scheduler.subscribe(() => (notesAtListener = sound.getSoundingNotes()));

  scheduler.sendEvent({ type: 'noteOn', timeMs: 0, ...NOTE });

  expect(notesAtListener).toEqual([60]);
});

test('a late timer delivers a scheduled note with its intended times', () => {
  const { scheduler, clock, getDueEvents } = createSchedulerFixture();
  scheduler.scheduleNote({ ...NOTE, startTimeMs: 100, durationMs: 50 });

  clock.blockForMs(400);
  clock.advanceByMs(0);

  expect(getDueEvents()).toEqual([
    ['noteOn', 100],
    ['noteOff', 150],
  ]);
});

test('overdue events are delivered before a live one', () => {
  const { scheduler, clock, getDueEvents } = createSchedulerFixture();
  scheduler.scheduleNote({ ...NOTE, startTimeMs: 100, durationMs: 500 });
  clock.blockForMs(200);

  scheduler.sendEvent({ type: 'modulation', timeMs: 200, channel: 0, value: 1 });

  expect(getDueEvents()).toEqual([
    ['noteOn', 100],
    ['modulation', 200],
  ]);
});

test.each([
  ['before it starts never arrives', 50, []],
  [
    'while it sounds ends then',
    120,
    [
      ['noteOn', 100],
      ['noteOff', 120],
    ],
  ],
  [
    'after it has ended is unchanged',
    300,
    [
      ['noteOn', 100],
      ['noteOff', 150],
    ],
  ],
])('a note cancelled %s', (_, cancelTimeMs, expectedEvents) => {
  const { scheduler, clock, getDueEvents } = createSchedulerFixture();
  scheduler.scheduleNote({ ...NOTE, startTimeMs: 100, durationMs: 50 });

  clock.advanceByMs(cancelTimeMs);
  scheduler.cancelNote(NOTE.noteId);
  clock.advanceByMs(500);

  expect(getDueEvents()).toEqual(expectedEvents);
});

test('the sound output starts no note while the local sound is disabled', () => {
  const { scheduler, sound } = createSchedulerFixture();
  scheduler.setLocalSoundEnabled(false);

  scheduler.sendEvent({ type: 'noteOn', timeMs: 0, ...NOTE });
  scheduler.scheduleNote({ ...NOTE, noteId: 2, startTimeMs: 0, durationMs: 50 });

  expect(sound.getPlayedNotes()).toEqual([]);
});

test('a note that started before the local sound was disabled still ends', () => {
  const { scheduler, sound } = createSchedulerFixture();
  scheduler.sendEvent({ type: 'noteOn', timeMs: 0, ...NOTE });
  scheduler.setLocalSoundEnabled(false);

  scheduler.sendEvent({ type: 'noteOff', timeMs: 0, ...NOTE });

  expect(sound.events.map(({ type }) => type)).toEqual(['noteOn', 'noteOff']);
});
