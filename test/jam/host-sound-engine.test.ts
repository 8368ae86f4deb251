import { createJam } from './jam-fixture';

describe('the player count', () => {
  test('includes the host and every guest', async () => {
    const { host, joinGuest } = await createJam();

    await joinGuest();

    expect(host.soundEngine.playerCount).toBe(3);
  });

  test('decreases when a guest leaves', async () => {
    const { host, guest, joinGuest, advanceByMs } = await createJam();
    await joinGuest();

    guest.jam.stopGuest();
    await advanceByMs(10);

    expect(host.soundEngine.playerCount).toBe(2);
  });

  test('is 1 after hosting stops', async () => {
    const { host } = await createJam();

    host.jam.stopHosting();

    expect(host.soundEngine.playerCount).toBe(1);
  });
});

describe('a guest’s preset', () => {
  test('is retained on its channel after a change', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.settings.updateSettings({ instrumentPreset: 40 });
    await advanceByMs(101);

    expect(host.soundEngine.retainedPrograms.get(1)).toEqual([40]);
  });

  test('is released when the guest leaves', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.jam.stopGuest();
    await advanceByMs(10);

    expect(host.soundEngine.retainedPrograms.get(1)).toEqual([]);
  });
});
