import { createJam, createJamNetwork } from './jam-fixture';

test('uses no socket and no timer until a mode is started', () => {
  const { clock, addHostDevice, addGuestDevice } = createJamNetwork();

  const devices = [addHostDevice(), addGuestDevice()];

  expect(devices.flatMap((device) => device.network.getOpenPorts())).toEqual([]);
  expect(clock.getTimerCount()).toBe(0);
});

test('holds no socket and no timer after both sides have stopped', async () => {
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
