import { createEmptyJam, createJamNetwork, createJamWithSearchingGuest } from './jam-fixture';

test('lists a host under its session name', async () => {
  const { guest } = await createJamWithSearchingGuest();

  expect(guest.jam.state).toMatchObject({ status: 'searching', hosts: [{ name: 'Room 4' }] });
});

test('shows the new name of a renamed session', async () => {
  const { host, guest, advanceByMs } = await createJamWithSearchingGuest();

  host.jam.renameSession('  Mrs. Ōta’s band 🎸 ');
  await advanceByMs(10);

  expect(guest.jam.state.hosts.map(({ name }) => name)).toEqual(['Mrs. Ōta’s band 🎸']);
});

test('removes a host that stops from the list', async () => {
  const { host, guest, advanceByMs } = await createJamWithSearchingGuest();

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
  jest.spyOn(guest.network.discovery, 'browseServices').mockImplementationOnce((_, __, onError) => {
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
