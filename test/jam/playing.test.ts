import { snapshot } from 'valtio/vanilla';
import { createNoteId, PLAYBACK_CHANNEL } from '../../src/midi/events';
import { createEmptyJam, createJam, parseDatagram } from './jam-fixture';

describe('live notes', () => {
  test('acceptance check 10: note 64 sounds on the guest’s channel with its preset', async () => {
    const { host, joinGuest, advanceByMs } = await createEmptyJam();
    await joinGuest({ settings: { instrumentPreset: 24 } });
    const secondGuest = await joinGuest({ settings: { instrumentPreset: 33 } });

    secondGuest.pressNote(64);
    await advanceByMs(1);

    expect(host.sound.getNoteOns()).toMatchObject([
      { note: 64, velocity: 96, channel: 2, program: 33, part: 'strip' },
    ]);
  });

  test('sends a note from the input event, without a timer', async () => {
    const { guest, captureTraffic } = await createJam();
    const traffic = captureTraffic();

    guest.pressNote(64);

    expect(traffic.map(parseDatagram)).toMatchObject([{ v: 1, t: 'note', ch: 1, n: 64, vel: 96 }]);
  });

  test('strikes a held note once, however many packets repeat it', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.pressNote(60);
    await advanceByMs(60_000);

    expect(host.sound.events).toMatchObject([{ type: 'noteOn', note: 60 }]);
  });

  test('keeps the same pitch in two parts separate', async () => {
    const { host, guest, advanceByMs } = await createJam();
    guest.pressNote(64, 'chord');
    const releaseStripNote = guest.pressNote(64, 'strip');

    releaseStripNote();
    await advanceByMs(10);

    expect(host.sound.getNoteOffs()).toMatchObject([{ part: 'strip' }]);
    expect(host.sound.getSoundingNotes()).toEqual([64]);
  });

  test('does not send the playback of a recording', async () => {
    const { host, guest, advanceByMs } = await createJam();
    const attack = { channel: PLAYBACK_CHANNEL, note: 60, velocity: 90, program: 0 };

    guest.scheduler.scheduleNote({
      ...attack,
      noteId: createNoteId(),
      part: 'strip',
      startTimeMs: 0,
      durationMs: 5000,
    });
    await advanceByMs(100);

    expect(host.sound.events).toEqual([]);
  });

  test('changes neither state for a note, so that nothing renders', async () => {
    const { host, guest, advanceByMs } = await createJam();
    await advanceByMs(2000);
    const [hostState, guestState] = [snapshot(host.jam.state), snapshot(guest.jam.state)];

    guest.pressNote(60)();
    await advanceByMs(2000);

    expect(snapshot(host.jam.state)).toBe(hostState);
    expect(snapshot(guest.jam.state)).toBe(guestState);
  });

  test('signals a guest’s activity at each start and end', async () => {
    const { host, guest, advanceByMs } = await createJam();
    const onActivity = jest.fn();
    host.jam.subscribeToActivity(onActivity);

    guest.pressNote(60)();
    await advanceByMs(500);

    expect(onActivity.mock.calls.flat()).toEqual([
      { channel: 1, noteCount: 1 },
      { channel: 1, noteCount: 0 },
    ]);
  });

  test('plays every note of ten fingers that each cross 20 cells a second', async () => {
    const { host, guest, advanceByMs } = await createJam();

    for (let step = 0; step < 40; step += 1) {
      const releases = Array.from({ length: 10 }, (_, finger) => guest.pressNote(40 + finger));
      await advanceByMs(50);
      releases.forEach((releaseNote) => releaseNote());
    }

    expect(host.sound.getNoteOns()).toHaveLength(400);
  });
});

describe('modulation', () => {
  test('reaches the guest’s channel before the note', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.setModulation(80);
    guest.pressNote(60);
    await advanceByMs(1);

    expect(host.sound.events).toMatchObject([
      { type: 'modulation', channel: 1, value: 80 },
      { type: 'noteOn' },
    ]);
  });

  test('is sent at most once a frame, and ends on the last value', async () => {
    const { host, guest, advanceByMs } = await createJam();

    for (const value of [10, 20, 30, 40]) guest.setModulation(value);
    await advanceByMs(17);

    expect(host.sound.getModulationValues()).toEqual([10, 40]);
  });
});

describe('scheduled notes', () => {
  test('start at their intended time on a host with another clock and 30 ms of delay', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam({
      guest: { clockOffsetMs: 987_654 },
    });
    setLinkModel(() => [30]);
    const expectedTimeMs = host.clock.getTimeMs() + 500;

    guest.scheduleNote(67, 500, 225);
    await advanceByMs(2000);

    expect(host.sound.events).toMatchObject([
      { type: 'noteOn', note: 67, timeMs: expectedTimeMs },
      { type: 'noteOff', timeMs: expectedTimeMs + 225 },
    ]);
  });

  test('leave the guest 80 ms before they are due', async () => {
    const { guest, advanceByMs, captureTraffic } = await createJam();
    const traffic = captureTraffic();
    const isNoteSent = () => traffic.some((item) => parseDatagram(item).scheduledNotes?.length);

    guest.scheduleNote(67, 500, 225);

    await advanceByMs(419);
    expect(isNoteSent()).toBe(false);
    await advanceByMs(1);
    expect(isNoteSent()).toBe(true);
  });

  test.each([100, 450])('never sound when cancelled after %i of 500 ms', async (delayMs) => {
    const { host, guest, advanceByMs } = await createJam();
    const cancelNote = guest.scheduleNote(67, 500, 225);
    await advanceByMs(delayMs);

    cancelNote();
    await advanceByMs(1000);

    expect(host.sound.events).toEqual([]);
  });

  test('end at once when cancelled while sounding', async () => {
    const { host, guest, advanceByMs } = await createJam();
    const cancelNote = guest.scheduleNote(67, 0, 1350);
    await advanceByMs(200);
    expect(host.sound.getSoundingNotes()).toEqual([67]);

    cancelNote();
    await advanceByMs(1);

    expect(host.sound.getSoundingNotes()).toEqual([]);
  });

  test('play on arrival when they are late', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel(() => [120]);
    const arrivalTimeMs = host.clock.getTimeMs() + 120;

    guest.scheduleNote(67, 80, 225);
    await advanceByMs(200);

    expect(host.sound.getNoteOns()).toMatchObject([{ note: 67, timeMs: arrivalTimeMs }]);
  });
});

describe('packet loss', () => {
  test('ends a note within 300 ms when the last note-off packet is lost', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    const releaseNote = guest.pressNote(60);
    await advanceByMs(500);

    setLinkModel(() => []);
    releaseNote();
    await advanceByMs(150);
    setLinkModel(() => [1]);
    await advanceByMs(150);

    expect(host.sound.events).toMatchObject([{ type: 'noteOn' }, { type: 'noteOff' }]);
  });

  test('starts a note at the first repeat when its packet is lost', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel((transmission) => (parseDatagram(transmission).t === 'note' ? [] : [1]));

    guest.pressNote(60);
    await advanceByMs(17);

    expect(host.sound.getSoundingNotes()).toEqual([60]);
  });

  test('re-strikes a pitch whose note-off was lost', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    const releaseNote = guest.pressNote(60);
    setLinkModel(() => []);
    releaseNote();
    setLinkModel(() => [1]);

    guest.pressNote(60);
    await advanceByMs(10);

    expect(host.sound.events.map(({ type }) => type)).toEqual(['noteOn', 'noteOff', 'noteOn']);
  });

  test('ignores a late duplicate of a note that has ended', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel(() => [1, 200]);

    guest.pressNote(60)();
    await advanceByMs(1000);

    expect(host.sound.events.map(({ type }) => type)).toEqual(['noteOn', 'noteOff']);
  });
});
