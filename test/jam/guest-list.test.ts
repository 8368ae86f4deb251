import { createEmptyJam, createJam } from './jam-fixture';

test('shows name, instrument and latency', async () => {
  const { host, joinGuest, advanceByMs, setLinkModel } = await createEmptyJam();
  setLinkModel(() => [14]);

  await joinGuest({
    settings: { deviceName: 'Blue Fox', instrumentPreset: 24 },
    clockOffsetMs: 5e6,
  });
  await advanceByMs(1000);

  expect(host.jam.state.guests).toMatchObject([
    { channel: 1, name: 'Blue Fox', instrumentPreset: 24, latencyMs: 14, isReachable: true },
  ]);
});

test('follows a change of name and instrument', async () => {
  const { host, guest, advanceByMs } = await createJam();

  guest.settings.updateSettings({ deviceName: '小林', instrumentPreset: 40 });
  await advanceByMs(101);

  expect(host.jam.state.guests).toMatchObject([{ name: '小林', instrumentPreset: 40 }]);
});

test('shortens a name that would not fit a packet, between graphemes', async () => {
  const family = '👨‍👩‍👧‍👦';
  const { host } = await createJam({ guest: { settings: { deviceName: family.repeat(30) } } });

  expect(host.jam.state.guests[0].name).toBe(family.repeat(5));
});
