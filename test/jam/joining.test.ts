import { createEmptyJam, createJam, createJamNetwork } from './jam-fixture';

async function createSearchingGuest() {
  const jam = await createEmptyJam();
  const guest = jam.addGuestDevice();
  guest.jam.startSearching();
  await jam.advanceByMs(10);
  return { ...jam, guest, hostPeerId: guest.jam.state.hosts[0].peerId };
}

describe('searching', () => {
  test('uses no socket and no timer until a mode is started', () => {
    const { clock, addHostDevice, addGuestDevice } = createJamNetwork();

    const devices = [addHostDevice(), addGuestDevice()];

    expect(devices.flatMap((device) => device.network.getOpenPorts())).toEqual([]);
    expect(clock.getTimerCount()).toBe(0);
  });

  test('lists a host under its session name', async () => {
    const { guest } = await createSearchingGuest();

    expect(guest.jam.state).toMatchObject({ status: 'searching', hosts: [{ name: 'Room 4' }] });
  });

  test('shows the new name of a renamed session', async () => {
    const { host, guest, advanceByMs } = await createSearchingGuest();

    host.jam.renameSession('  Mrs. Ōta’s band 🎸 ');
    await advanceByMs(10);

    expect(guest.jam.state.hosts.map(({ name }) => name)).toEqual(['Mrs. Ōta’s band 🎸']);
  });

  test('removes a host that stops from the list', async () => {
    const { host, guest, advanceByMs } = await createSearchingGuest();

    host.jam.stopHosting();
    await advanceByMs(10);

    expect(guest.jam.state.hosts).toEqual([]);
  });

  test('times out after exactly 15 s without a host', async () => {
    const { addGuestDevice, advanceByMs } = createJamNetwork();
    const guest = addGuestDevice();
    guest.jam.startSearching();

    await advanceByMs(14_999);
    expect(guest.jam.state.hasSearchTimedOut).toBe(false);
    await advanceByMs(1);
    expect(guest.jam.state.hasSearchTimedOut).toBe(true);
  });

  test('finds a host that starts after the timeout', async () => {
    const { addGuestDevice, addHostDevice, advanceByMs } = createJamNetwork();
    const guest = addGuestDevice();
    guest.jam.startSearching();
    await advanceByMs(20_000);

    addHostDevice().jam.startHosting();
    await advanceByMs(10);

    expect(guest.jam.state).toMatchObject({
      hasSearchTimedOut: false,
      hosts: [{ name: 'Room 4' }],
    });
  });

  test('starts the scan again after a discovery error', async () => {
    const { addGuestDevice, advanceByMs } = await createEmptyJam();
    const guest = addGuestDevice();
    jest
      .spyOn(guest.network.discovery, 'browseServices')
      .mockImplementationOnce((_, __, onError) => {
        onError(new Error('scan failed'));
        return () => {};
      });

    guest.jam.startSearching();
    expect(guest.jam.state.hasDiscoveryFailed).toBe(true);
    await advanceByMs(5000);

    expect(guest.jam.state).toMatchObject({
      hasDiscoveryFailed: false,
      hosts: [{ name: 'Room 4' }],
    });
  });

  test('drops a host that left between a failed scan and the next', async () => {
    const { addGuestDevice, advanceByMs } = await createEmptyJam();
    const guest = addGuestDevice();
    const browseServices = jest.spyOn(guest.network.discovery, 'browseServices');
    guest.jam.startSearching();
    await advanceByMs(10);
    const [, , onError] = browseServices.mock.calls[0];
    // A real scan reports only changes, so one that finds nothing never calls `onServices`.
    browseServices.mockReturnValue(() => {});

    onError(new Error('scan failed'));
    await advanceByMs(5000);

    expect(guest.jam.state.hosts).toEqual([]);
  });
});

describe('joining', () => {
  test('passes through joining to joined', async () => {
    const { guest, hostPeerId, advanceByMs } = await createSearchingGuest();

    guest.jam.joinHost(hostPeerId);
    expect(guest.jam.state).toMatchObject({ status: 'joining', session: { hostName: 'Room 4' } });
    await advanceByMs(10);

    expect(guest.jam.state).toMatchObject({
      status: 'joined',
      session: { hostName: 'Room 4', channel: 1, guestCount: 1, latencyMs: 1 },
    });
  });

  test('joins by the address that the host shows when discovery is blocked', async () => {
    const { host, addGuestDevice, advanceByMs } = await createEmptyJam();
    const guest = addGuestDevice();
    guest.network.discovery.browseServices = () => () => {};
    guest.jam.startSearching();
    await advanceByMs(15_000);

    guest.jam.joinAddress(host.jam.state.addresses[0]);
    await advanceByMs(10);

    expect(guest.jam.state).toMatchObject({ status: 'joined', session: { hostName: 'Room 4' } });
  });

  test('shows another port when the default one is in use, and guests can join on it', async () => {
    const { addHostDevice, addGuestDevice, advanceByMs } = createJamNetwork();
    const [host, guest] = [addHostDevice(), addGuestDevice()];
    await host.network.openSocket(47322, { onDatagram() {}, onError() {} });
    host.jam.startHosting();
    await advanceByMs(10);

    guest.jam.joinAddress(host.jam.state.addresses[0]);
    await advanceByMs(10);

    expect(host.jam.state.addresses).toEqual(['10.0.0.1:50000']);
    expect(guest.jam.state.status).toBe('joined');
  });

  test('returns the cause of an invalid address and keeps searching', async () => {
    const { guest } = await createSearchingGuest();

    expect(guest.jam.joinAddress('10.0.0')).toMatchObject({ isValid: false });
    expect(guest.jam.state.status).toBe('searching');
  });

  test('tries the next address of a host whose first is unreachable', async () => {
    const { addGuestDevice, advanceByMs } = await createEmptyJam();
    const guest = addGuestDevice();
    guest.network.discovery.browseServices = (_, onServices) => {
      onServices([{ name: 'jam-1', port: 47322, addresses: ['172.17.0.1', '10.0.0.1'], txt: {} }]);
      return () => {};
    };
    guest.jam.startSearching();

    guest.jam.joinHost('jam-1');
    await advanceByMs(600);

    expect(guest.jam.state.status).toBe('joined');
  });

  test('returns to the list when a host is found but never answers', async () => {
    const { host, guest, hostPeerId, advanceByMs } = await createSearchingGuest();
    host.network.setOnline(false);

    guest.jam.joinHost(hostPeerId);
    await advanceByMs(10_000);

    expect(guest.jam.state).toMatchObject({
      status: 'searching',
      hosts: [{ name: 'Room 4' }],
      disconnection: { reason: 'unanswered', hostName: 'Room 4' },
    });
  });

  test('does not blame the host when no socket can be opened', async () => {
    const { guest, hostPeerId, advanceByMs } = await createSearchingGuest();
    guest.network.openSocket = () => Promise.reject(new Error('EMFILE'));

    guest.jam.joinHost(hostPeerId);
    await advanceByMs(10_000);

    expect(guest.jam.state.disconnection?.reason).toBe('socketFailed');
  });

  test('gives eight guests channels 1 to 8 and refuses a ninth as full', async () => {
    const { host, joinGuest } = await createEmptyJam();
    for (let index = 0; index < 8; index += 1) await joinGuest();

    const ninthGuest = await joinGuest();

    expect(host.jam.state.guests.map(({ channel }) => channel)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    expect(ninthGuest.jam.state).toMatchObject({
      status: 'searching',
      disconnection: { reason: 'full' },
    });
  });
});

describe('leaving', () => {
  test('frees the slot at once when a guest leaves', async () => {
    const { host, guest, advanceByMs } = await createJam();

    guest.jam.stopGuest();
    await advanceByMs(1);

    expect(host.jam.state.guests).toEqual([]);
  });

  test('does not admit a guest again for a heartbeat that its bye overtook', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createJam();
    setLinkModel(() => [150]);
    await advanceByMs(100);
    setLinkModel(() => [1]);

    guest.jam.stopGuest();
    await advanceByMs(500);

    expect(host.jam.state.guests).toEqual([]);
  });

  test('turns guests off, with one notification, when the host leaves', async () => {
    const { host, guest, advanceByMs } = await createJam();
    const onDisconnection = jest.fn();
    guest.jam.subscribeToDisconnections(onDisconnection);

    host.jam.stopHosting();
    await advanceByMs(10);

    expect(guest.jam.state.status).toBe('off');
    expect(onDisconnection.mock.calls).toEqual([[{ reason: 'hostLeft', hostName: 'Room 4' }]]);
  });

  test('leaves no socket and no timer behind', async () => {
    const { host, guest, clock, advanceByMs } = await createJam();
    guest.pressNote(60);
    host.settings.updateSettings({ key: 2 });

    guest.jam.stopGuest();
    host.jam.stopHosting();
    await advanceByMs(2);

    expect([...host.network.getOpenPorts(), ...guest.network.getOpenPorts()]).toEqual([]);
    expect(clock.getTimerCount()).toBe(0);
  });

  test('closes a socket that opens after hosting has stopped', async () => {
    const { addHostDevice, advanceByMs } = createJamNetwork();
    const host = addHostDevice();

    host.jam.startHosting();
    await Promise.resolve();
    host.jam.stopHosting();
    await advanceByMs(10);

    expect(host.network.getOpenPorts()).toEqual([]);
    expect(host.jam.state.status).toBe('off');
  });

  test('keeps the default port when hosting restarts while its socket is opening', async () => {
    const { addHostDevice, advanceByMs } = createJamNetwork();
    const host = addHostDevice();

    host.jam.startHosting();
    await Promise.resolve();
    host.jam.stopHosting();
    host.jam.startHosting();
    await advanceByMs(10);

    expect(host.network.getOpenPorts()).toEqual([47322]);
  });
});
