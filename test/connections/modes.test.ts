import * as fc from 'fast-check';
import { CONNECTION_MODES } from '../../src/settings/settings-schema';
import { createConnectionFixture } from './connection-fixture';

const PORTS_BY_MODE = { off: [], join: [], host: [47322], midi: [5004, 5005] };

test('launches off, with no socket, and keeps the stored mode to resume', async () => {
  const { database, startMode } = await createConnectionFixture();
  await startMode('host');

  const relaunched = await createConnectionFixture({ openDatabase: async () => database });
  await relaunched.advanceByMs();

  expect(relaunched.connections.state.mode).toBe('off');
  expect(relaunched.networkDevice.getOpenPorts()).toEqual([]);
  expect(relaunched.settings.getSettings().connectionMode).toBe('host');
});

test('keeps its guests when the running mode is chosen again', async () => {
  const { connections, startMode, addGuest } = await createConnectionFixture();
  await startMode('host');
  await addGuest();

  connections.selectMode('host');

  expect(connections.host.state.guests).toHaveLength(1);
});

test('holds only the last mode’s ports after any rapid sequence of modes and app states', async () => {
  const actionArbitrary = fc.constantFrom(...CONNECTION_MODES, 'background', 'active');
  const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, fc.constantFrom(0, 0, 1, 100, 300)));
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const fixture = await createConnectionFixture();
    const { connections, networkDevice, clock, setAppState, advanceByMs } = fixture;
    await advanceByMs();
    const idleTimerCount = clock.getTimerCount();
    await fixture.startMode('midi');
    let lastMode: keyof typeof PORTS_BY_MODE = 'midi';

    for (const [action, delayMs] of steps) {
      if (action === 'background' || action === 'active') setAppState(action);
      else connections.selectMode((lastMode = action));
      await advanceByMs(delayMs);
    }
    setAppState('active');
    await advanceByMs(1000);
    expect(networkDevice.getOpenPorts()).toEqual(PORTS_BY_MODE[lastMode]);

    connections.selectMode('off');
    await advanceByMs(1000);
    expect(clock.getTimerCount()).toBe(idleTimerCount);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each(['host', 'midi'] as const)('closes the %s ports in the background', async (mode) => {
  const { networkDevice, startMode, setAppState, advanceByMs } = await createConnectionFixture();
  await startMode(mode);

  setAppState('background');
  await advanceByMs();

  expect(networkDevice.getOpenPorts()).toEqual([]);
});

test('shares a chord that was latched before hosting began', async () => {
  const { services, startMode, addGuest } = await createConnectionFixture();
  services.instrument.chordPads.setLatchEnabled(true);
  services.instrument.chordPads.pressPad('finger', 4, 100);
  services.instrument.releaseInput('finger');

  await startMode('host');
  const guest = await addGuest();

  expect(guest.services.accompaniment.state.chord?.symbol).toBe('F');
});

test('goes on hosting while the window has lost focus', async () => {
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

test('generates the names when a mode is first turned on', async () => {
  const { settings, startMode } = await createConnectionFixture();

  await startMode('join');

  const { deviceName, jamSessionName } = settings.getSettings();
  expect(deviceName).toMatch(/^[A-Z][a-z]+ [A-Z][a-z]+$/);
  expect(jamSessionName).toBe(`${deviceName}’s jam`);
});

test('keeps a name that the user chose', async () => {
  const { connections, settings, startMode } = await createConnectionFixture();
  connections.renameDevice('  Zoë 🎹 ');

  await startMode('join');

  expect(settings.getSettings().deviceName).toBe('Zoë 🎹');
});
