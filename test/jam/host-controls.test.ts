import { createEmptyJam, createJam, HOST_ADDRESS } from './jam-fixture';

describe('session name', () => {
  test('reaches guests that have joined', async () => {
    const { host, guest, advanceByMs } = await createJam();

    host.jam.renameSession('Friday band');
    await advanceByMs(101);

    expect(guest.jam.state.session?.hostName).toBe('Friday band');
  });

  test.each(['   ', 'x'.repeat(31)])('is kept when %j is refused', async (input) => {
    const { host } = await createEmptyJam();

    expect(host.jam.renameSession(input)).toMatchObject({ isValid: false });
    expect(host.settings.getSettings().jamSessionName).toBe('Room 4');
  });
});

describe('removing', () => {
  async function createJamWithRemovedGuest() {
    const jam = await createJam();
    jam.guest.pressNote(60);
    await jam.advanceByMs(10);
    jam.host.jam.removeGuest(1);
    await jam.advanceByMs(10);
    return jam;
  }

  test('ends the guest’s notes', async () => {
    const { host } = await createJamWithRemovedGuest();

    expect(host.sound.events).toMatchObject([{ type: 'noteOn' }, { type: 'noteOff' }]);
  });

  test('moves the guest to the list of removed guests', async () => {
    const { host } = await createJamWithRemovedGuest();

    expect(host.jam.state).toMatchObject({ guests: [], removedGuests: [{ name: 'Player 1' }] });
  });

  test('sends the reason to the guest', async () => {
    const { guest } = await createJamWithRemovedGuest();

    expect(guest.jam.state.disconnection).toEqual({ reason: 'removed', hostName: 'Room 4' });
  });

  test('blocks the guest, also under another name', async () => {
    const { guest, advanceByMs } = await createJamWithRemovedGuest();

    guest.settings.updateSettings({ deviceName: 'Someone else' });
    guest.jam.joinAddress(HOST_ADDRESS.address);
    await advanceByMs(10);

    expect(guest.jam.state.disconnection?.reason).toBe('removed');
  });

  test('blocks the guest after it relaunches the app', async () => {
    const { guest, addGuestDevice, advanceByMs } = await createJamWithRemovedGuest();
    const relaunchedGuest = addGuestDevice({ settings: { deviceName: 'Player 1' } });
    guest.network.setOnline(false);
    relaunchedGuest.network.setAddress(guest.address);

    relaunchedGuest.jam.joinAddress(HOST_ADDRESS.address);
    await advanceByMs(10);

    expect(relaunchedGuest.jam.state.disconnection?.reason).toBe('removed');
  });

  test('repeats a lost kick at the guest’s next heartbeat', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel(() => []);
    host.jam.removeGuest(1);
    setLinkModel(() => [1]);

    await advanceByMs(110);

    expect(guest.jam.state.disconnection?.reason).toBe('removed');
  });

  test('admits the guest once the host allows it again', async () => {
    const { host, guest, advanceByMs } = await createJamWithRemovedGuest();

    host.jam.allowGuest(host.jam.state.removedGuests[0].removalId);
    guest.jam.joinAddress(HOST_ADDRESS.address);
    await advanceByMs(10);

    expect(guest.jam.state).toMatchObject({ status: 'joined', disconnection: null });
    expect(host.jam.state.removedGuests).toEqual([]);
  });

  test('admits the guest to the next jam', async () => {
    const { host, guest, advanceByMs } = await createJamWithRemovedGuest();
    host.jam.stopHosting();
    host.jam.startHosting();

    guest.jam.joinAddress(HOST_ADDRESS.address);
    await advanceByMs(200);

    expect(guest.jam.state.status).toBe('joined');
  });
});

describe('muting', () => {
  test('silences one guest at once and leaves the others', async () => {
    const { host, guest, joinGuest, advanceByMs } = await createJam();
    guest.pressNote(60);
    (await joinGuest()).pressNote(72);
    await advanceByMs(10);

    host.jam.setGuestMuted(1, true);
    guest.pressNote(62);
    guest.scheduleNote(64, 0, 1000);
    await advanceByMs(200);

    expect(host.sound.getSoundingNotes()).toEqual([72]);
  });

  test('is reported to the muted guest', async () => {
    const { host, guest, advanceByMs } = await createJam();

    host.jam.setGuestMuted(1, true);
    await advanceByMs(101);

    expect(guest.jam.state.session?.isMuted).toBe(true);
  });

  test('mutes a guest that joins while all are muted', async () => {
    const { host, joinGuest, advanceByMs } = await createEmptyJam();
    host.jam.setAllMuted(true);

    (await joinGuest()).pressNote(60);
    await advanceByMs(10);

    expect(host.sound.events).toEqual([]);
  });

  test('lets one guest play alone after muting all', async () => {
    const { host, guest, joinGuest, advanceByMs } = await createJam();
    const soloist = await joinGuest();
    host.jam.setAllMuted(true);

    host.jam.setGuestMuted(2, false);
    guest.pressNote(60);
    soloist.pressNote(72);
    await advanceByMs(10);

    expect(host.sound.getPlayedNotes()).toEqual([72]);
  });

  test('keeps a guest muted when it leaves and joins again', async () => {
    const { host, guest, advanceByMs } = await createJam();
    host.jam.setGuestMuted(1, true);

    guest.jam.joinAddress(HOST_ADDRESS.address);
    await advanceByMs(10);

    expect(host.jam.state.guests).toMatchObject([{ isMuted: true }]);
  });
});

describe('locking', () => {
  test('refuses a new guest and keeps the present one', async () => {
    const { host, guest, joinGuest } = await createJam();
    host.jam.setLocked(true);

    const newGuest = await joinGuest();

    expect(newGuest.jam.state.disconnection?.reason).toBe('locked');
    expect(guest.jam.state.status).toBe('joined');
  });

  test('admits new guests after unlocking', async () => {
    const { host, joinGuest } = await createEmptyJam();
    host.jam.setLocked(true);

    host.jam.setLocked(false);

    expect((await joinGuest()).jam.state.status).toBe('joined');
  });
});
