import { createEmptyJam, createFullJam, createJam, HOST_ADDRESS, type Jam } from './jam-fixture';

/** Plays a note on the guest, and returns the channel that the host sounds it on, if it does. */
async function findSoundingChannel({ host, guest, advanceByMs }: Jam) {
  const noteOnCount = host.sound.getNoteOns().length;
  guest.pressNote(71)();
  await advanceByMs(10);
  return host.sound.getNoteOns()[noteOnCount]?.channel;
}

/** The guest is on channel 2 and channel 1 is free, so that keeping the channel is observable. */
async function createJamWithSecondGuest(): Promise<Jam> {
  const jam = await createJam();
  const guest = await jam.joinGuest();
  jam.guest.jam.stopGuest();
  await jam.advanceByMs(10);
  return { ...jam, guest };
}

describe('a guest that goes offline', () => {
  test('has its notes and modulation released after 1.5 s', async () => {
    const { host, guest, advanceByMs } = await createJam();
    guest.setModulation(90);
    guest.pressNote(60);

    guest.network.setOnline(false);

    await advanceByMs(1400);
    expect(host.sound.getSoundingNotes()).toEqual([60]);
    await advanceByMs(200);
    expect(host.sound.getSoundingNotes()).toEqual([]);
    expect(host.sound.getModulationValues()).toEqual([90, 0]);
  });

  test('is shown as unreachable, and dropped after 10 s', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.network.setOnline(false);

    await advanceByMs(9900);
    expect(host.jam.state.guests).toMatchObject([{ isReachable: false }]);
    await advanceByMs(200);
    expect(host.jam.state.guests).toEqual([]);
  });

  test('goes from joined to reconnecting to lost, and back to joined', async () => {
    const { guest, advanceByMs } = await createJam();
    const statuses = [];
    guest.network.setOnline(false);

    for (const durationMs of [1400, 200, 8300, 200]) {
      await advanceByMs(durationMs);
      statuses.push(guest.jam.state.status);
    }
    guest.network.setOnline(true);
    await advanceByMs(110);

    expect(statuses).toEqual(['joined', 'reconnecting', 'reconnecting', 'lost']);
    expect(guest.jam.state.status).toBe('joined');
  });

  test('keeps its channel reserved while another is free', async () => {
    const { guest, joinGuest, advanceByMs } = await createJam();
    guest.network.setOnline(false);
    await advanceByMs(11_000);

    const newGuest = await joinGuest();

    expect(newGuest.jam.state.session?.channel).toBe(2);
  });

  test('loses its channel to a new guest when no other is free', async () => {
    const { guest, joinGuest, advanceByMs } = await createFullJam();
    guest.network.setOnline(false);
    await advanceByMs(11_000);

    const newGuest = await joinGuest();
    guest.network.setOnline(true);
    await advanceByMs(110);

    expect(newGuest.jam.state.session?.channel).toBe(1);
    expect(guest.jam.state.disconnection?.reason).toBe('full');
  });
});

test.each(['host', 'guest'] as const)('a %s in the background closes its socket', async (role) => {
  const jam = await createJam();

  jam[role].jam.suspendConnection();

  expect(jam[role].network.getOpenPorts()).toEqual([]);
});

describe('a guest in the background', () => {
  test('ends its notes at once', async () => {
    const { host, guest, advanceByMs } = await createJam();
    guest.pressNote(60);
    guest.scheduleNote(64, 0, 5000);

    guest.jam.suspendConnection();
    await advanceByMs(1);

    expect(host.sound.getNoteOffs()).toHaveLength(2);
  });

  test.each([
    [2000, '10.0.0.3'],
    [2000, '10.0.0.77'],
    [60_000, '10.0.0.3'],
    [60_000, '10.0.0.77'],
  ])('returns to its channel in a locked jam after %i ms from %s', async (durationMs, address) => {
    const jam = await createJamWithSecondGuest();
    jam.host.jam.setLocked(true);
    jam.guest.jam.suspendConnection();
    await jam.advanceByMs(durationMs);

    jam.guest.network.setAddress(address);
    jam.guest.jam.resumeConnection();
    await jam.advanceByMs(110);

    expect(await findSoundingChannel(jam)).toBe(2);
  });

  test('continues a search on its return', async () => {
    const { addGuestDevice, advanceByMs } = await createEmptyJam();
    const guest = addGuestDevice();
    guest.jam.startSearching();
    guest.jam.suspendConnection();
    await advanceByMs(20_000);
    expect(guest.jam.state).toMatchObject({ hosts: [], hasSearchTimedOut: false });

    guest.jam.resumeConnection();
    await advanceByMs(10);

    expect(guest.jam.state.hosts).toHaveLength(1);
  });
});

describe('a host in the background', () => {
  test('ends the guests’ notes', async () => {
    const { host, guest, advanceByMs } = await createJam();
    guest.pressNote(60);
    await advanceByMs(10);

    host.jam.suspendConnection();

    expect(host.sound.getNoteOffs()).toHaveLength(1);
  });

  test.each([
    [2000, '10.0.0.1'],
    [60_000, '10.0.0.1'],
    [60_000, '10.0.0.99'],
  ])('has its guests back in their channels after %i ms at %s', async (durationMs, address) => {
    const jam = await createJamWithSecondGuest();
    jam.host.jam.suspendConnection();
    await jam.advanceByMs(durationMs);

    jam.host.network.setAddress(address);
    jam.host.jam.resumeConnection();
    await jam.advanceByMs(210);

    expect(jam.host.jam.state).toMatchObject({ status: 'hosting', addresses: [address] });
    expect(await findSoundingChannel(jam)).toBe(2);
  });
});

test.each(['host', 'guest'] as const)(
  'the jam goes on when the %s changes address',
  async (role) => {
    const jam = await createJamWithSecondGuest();

    jam[role].network.setAddress('10.0.0.99');
    await jam.advanceByMs(2000);

    expect(await findSoundingChannel(jam)).toBe(2);
  },
);

test.each(['host', 'guest'] as const)('the %s replaces a failed socket', async (role) => {
  const jam = await createJamWithSecondGuest();

  jam[role].network.failSockets();
  expect(jam[role].jam.state.status).toBe(role === 'host' ? 'failed' : 'reconnecting');
  await jam.advanceByMs(1300);

  expect([jam.host.jam.state.status, jam.guest.jam.state.status]).toEqual(['hosting', 'joined']);
  expect(await findSoundingChannel(jam)).toBe(2);
});

test('a guest returns to a host that was relaunched without a bye', async () => {
  const jam = await createJam();
  await jam.advanceByMs(5000);
  jam.host.network.setOnline(false);
  const host = jam.addHostDevice();
  host.network.setAddress(HOST_ADDRESS.address);

  host.jam.startHosting();
  await jam.advanceByMs(2000);

  expect(jam.guest.jam.state.status).toBe('joined');
  expect(await findSoundingChannel({ ...jam, host })).toBe(1);
});

test('a guest still plays after 50 reconnections', async () => {
  const jam = await createJamWithSecondGuest();
  const { host, guest, advanceByMs } = jam;

  for (let index = 0; index < 50; index += 1) {
    guest.pressNote(60);
    guest.jam.suspendConnection();
    await advanceByMs(index % 5 === 0 ? 11_000 : 500);
    guest.jam.resumeConnection();
    await advanceByMs(200);
  }

  expect(await findSoundingChannel(jam)).toBe(2);
  expect(host.sound.getSoundingNotes()).toEqual([]);
});

test('a guest that only listens for 30 minutes stays and can play', async () => {
  const jam = await createJam();

  jam.clock.advanceByMs(30 * 60_000);

  expect(await findSoundingChannel(jam)).toBe(1);
});

test('a guest keeps playing when its clock passes 2³² ms', async () => {
  const jam = await createJam({ guest: { clockOffsetMs: 2 ** 32 - 3000 } });

  await jam.advanceByMs(5000);

  expect(await findSoundingChannel(jam)).toBe(1);
});
