import { createJamWithRawClient } from './raw-client-fixture';

test('a non-member gets a bounded number of replies to a flood of hellos', async () => {
  const { host, client, advanceByMs } = await createJamWithRawClient();
  host.jam.setLocked(true);

  for (let index = 0; index < 900; index += 1) {
    client.sendMessage({ t: 'hello', from: `g${index}` });
    await advanceByMs(1);
  }

  expect(client.receivedMessages.length).toBeGreaterThan(0);
  // 900 ms overlap at most two windows of 20 requests, and each kick is sent three times.
  expect(client.receivedMessages.length).toBeLessThanOrEqual(2 * 20 * 3);
});

describe('a flooding guest', () => {
  /** For 2 s: 5,000 packets a second, each with 16 new notes and another preset and name. */
  async function runFlood() {
    const jam = await createJamWithRawClient();
    const { host, guest, client, clock } = jam;
    const retainPrograms = jest.spyOn(host.soundEngine, 'retainPrograms');
    for (let index = 0; index < 10_000; index += 1) {
      const activeNotes = Array.from({ length: 16 }, (_, note) => [
        (index * 16 + note) % 2 ** 16,
        note,
        127,
        0,
      ]);
      client.sendMessage({ t: 'hello', activeNotes, preset: index % 128, name: `n${index}` });
      if (index % 100 === 0) guest.pressNote(72)();
      clock.advanceByMs(0.2);
    }
    await jam.advanceByMs(10);
    const countNoteOns = (channel: number) =>
      host.sound.getNoteOns().filter((event) => event.channel === channel).length;
    return { ...jam, countNoteOns, loadCount: retainPrograms.mock.calls.length };
  }

  let flood: Awaited<ReturnType<typeof runFlood>>;
  beforeAll(async () => {
    flood = await runFlood();
  });

  test('costs the other guest no note', () => {
    expect(flood.countNoteOns(1)).toBe(100);
  });

  test('starts at most 300 notes a second', () => {
    expect(flood.countNoteOns(2)).toBeGreaterThan(0);
    expect(flood.countNoteOns(2)).toBeLessThanOrEqual(660);
  });

  test('loads at most 8 presets a second', () => {
    expect(flood.loadCount).toBeGreaterThan(0);
    expect(flood.loadCount).toBeLessThanOrEqual(20);
  });

  test('holds at most 16 notes with plain note-ons', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();
    client.sendMessage({ t: 'hello' });

    for (let note = 0; note < 50; note += 1) client.sendMessage({ t: 'note', n: note, vel: 96 });
    await advanceByMs(10);

    expect(host.sound.getSoundingNotes()).toHaveLength(16);
  });
});
