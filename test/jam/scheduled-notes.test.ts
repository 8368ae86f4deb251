import { PLAYBACK_CHANNEL } from '../../src/midi/events';
import { createJam, parseDatagram } from './jam-fixture';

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

  test('sound until a cancellation arrives that was sent just before their start', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel(() => [30]);
    const startTimeMs = host.clock.getTimeMs() + 500;
    const cancelNote = guest.scheduleNote(67, 500, 225);
    await advanceByMs(490);

    cancelNote();
    await advanceByMs(1000);

    expect(host.sound.events).toMatchObject([
      { type: 'noteOn', timeMs: startTimeMs },
      { type: 'noteOff', timeMs: startTimeMs + 20 },
    ]);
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

test('does not send the playback of a recording', async () => {
  const { host, guest, advanceByMs } = await createJam();

  guest.scheduleNote(60, 0, 5000, { channel: PLAYBACK_CHANNEL });
  await advanceByMs(100);

  expect(host.sound.events).toEqual([]);
});
