import { createConnectionFixture } from './connection-fixture';

test.each(['host', 'midi'] as const)('closes the %s ports in the background', async (mode) => {
  const { networkDevice, startMode, setAppState, advanceByMs } = await createConnectionFixture();
  await startMode(mode);

  setAppState('background');
  await advanceByMs();

  expect(networkDevice.getOpenPorts()).toEqual([]);
});

test('keeps hosting while the window has lost focus', async () => {
  const { connections, startMode, setAppState } = await createConnectionFixture();
  await startMode('host');

  setAppState('inactive');

  expect(connections.host.state.status).toBe('hosting');
});

test('ends the jam for its guests when the window closes', async () => {
  const { startMode, addGuest, setAppState, advanceByMs } = await createConnectionFixture();
  await startMode('host');
  const peer = await addGuest();

  setAppState('terminating');
  setAppState('background');
  await advanceByMs();

  expect(peer.state.mode).toBe('off');
});

test('keeps the mode to resume when the window closes', async () => {
  const { startMode, setAppState, settings } = await createConnectionFixture();
  await startMode('host');

  setAppState('terminating');

  expect(settings.getSettings().connectionMode).toBe('host');
});

test('returns to its channel after the screen was locked for a minute', async () => {
  const { connections, joinNewHost, setAppState, advanceByMs } = await createConnectionFixture();
  await joinNewHost();
  setAppState('background');
  await advanceByMs(60_000);

  setAppState('active');
  await advanceByMs();

  expect(connections.guest.state).toMatchObject({ status: 'joined', session: { channel: 1 } });
});
