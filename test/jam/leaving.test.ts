import { createJam } from './jam-fixture';

test('drops a guest at once when it leaves', async () => {
  const { host, guest, advanceByMs } = await createJam();

  guest.jam.stopGuest();
  await advanceByMs(1);

  expect(host.jam.state.guests).toEqual([]);
});

test('does not admit a guest again for a heartbeat that arrives after its bye', async () => {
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

test('ends every guest’s notes when hosting stops', async () => {
  const { host, guest, advanceByMs } = await createJam();
  guest.pressNote(60);
  guest.scheduleNote(64, 0, 5000);
  await advanceByMs(10);

  host.jam.stopHosting();

  expect(host.sound.getNoteOffs()).toHaveLength(2);
});
