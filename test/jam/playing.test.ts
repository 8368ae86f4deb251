import { snapshot } from 'valtio/vanilla';
import { createEmptyJam, createJam, parseDatagram } from './jam-fixture';

describe('live notes', () => {
  test('acceptance check 10: note 64 sounds on the guest’s channel with its preset', async () => {
    const { host, joinGuest, advanceByMs } = await createEmptyJam();
    await joinGuest({ settings: { instrumentPreset: 24 } });
    const secondGuest = await joinGuest({ settings: { instrumentPreset: 33 } });

    secondGuest.pressNote(64, { velocity: 96 });
    await advanceByMs(1);

    expect(host.sound.getNoteOns()).toMatchObject([
      { note: 64, velocity: 96, channel: 2, program: 33, part: 'strip' },
    ]);
  });

  test('sends a note from the input event, without a timer', async () => {
    const { guest, captureTraffic } = await createJam();
    const traffic = captureTraffic();

    guest.pressNote(64, { velocity: 96 });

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
    guest.pressNote(64, { part: 'chord' });
    const releaseStripNote = guest.pressNote(64, { part: 'strip' });

    releaseStripNote();
    await advanceByMs(10);

    expect(host.sound.getNoteOffs()).toMatchObject([{ part: 'strip' }]);
    expect(host.sound.getSoundingNotes()).toEqual([64]);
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
