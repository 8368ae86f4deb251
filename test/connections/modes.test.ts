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
      if (action === 'background' || action === 'active') {
        setAppState(action);
      } else {
        connections.selectMode(action);
        lastMode = action;
      }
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

test('shares a chord that was latched before hosting began', async () => {
  const { services, startMode, addGuest } = await createConnectionFixture();
  services.instrument.chordPads.setLatchEnabled(true);
  services.instrument.chordPads.pressPad('finger', 4, 100);
  services.instrument.releaseInput('finger');

  await startMode('host');
  const guest = await addGuest();

  expect(guest.services.accompaniment.state.chord?.symbol).toBe('F');
});
