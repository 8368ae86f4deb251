import {
  createEmptyJam,
  createFullJam,
  createJamNetwork,
  createJamWithSearchingGuest,
} from './jam-fixture';

test('passes through joining to joined', async () => {
  const { guest, hostPeerId, advanceByMs } = await createJamWithSearchingGuest();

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
  const { guest } = await createJamWithSearchingGuest();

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
  const { host, guest, hostPeerId, advanceByMs } = await createJamWithSearchingGuest();
  host.network.setOnline(false);

  guest.jam.joinHost(hostPeerId);
  await advanceByMs(10_000);

  expect(guest.jam.state).toMatchObject({
    status: 'searching',
    hosts: [{ name: 'Room 4' }],
    disconnection: { reason: 'unanswered', hostName: 'Room 4' },
  });
});

test('reports `socketFailed`, not `unanswered`, when no socket can be opened', async () => {
  const { guest, hostPeerId, advanceByMs } = await createJamWithSearchingGuest();
  guest.network.openSocket = () => Promise.reject(new Error('EMFILE'));

  guest.jam.joinHost(hostPeerId);
  await advanceByMs(10_000);

  expect(guest.jam.state.disconnection?.reason).toBe('socketFailed');
});

test('assigns channels 1 to 8 to eight guests', async () => {
  const { host } = await createFullJam();

  expect(host.jam.state.guests.map(({ channel }) => channel)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('refuses a ninth guest as full', async () => {
  const { joinGuest } = await createFullJam();

  const ninthGuest = await joinGuest();

  expect(ninthGuest.jam.state).toMatchObject({
    status: 'searching',
    disconnection: { reason: 'full' },
  });
});
