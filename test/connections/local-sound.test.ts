import { createConnectionFixture, pressCell } from './connection-fixture';

test('a guest that is searching sounds', async () => {
  const { services, startMode, getSoundingNotes } = await createConnectionFixture();
  await startMode('join');

  pressCell(services, 0);

  expect(getSoundingNotes()).toEqual([60]);
});

test.each([
  { localSoundOn: null, expectedNotes: [] },
  { localSoundOn: true, expectedNotes: [60] },
])('a joined guest with localSoundOn $localSoundOn sounds $expectedNotes', async (row) => {
  const { services, settings, joinNewHost, getSoundingNotes } = await createConnectionFixture();
  await joinNewHost();
  settings.updateSettings({ localSoundOn: row.localSoundOn });

  pressCell(services, 0);

  expect(getSoundingNotes()).toEqual(row.expectedNotes);
});

test('a guest sounds while its host is unreachable', async () => {
  const { services, joinNewHost, advanceByMs, getSoundingNotes } = await createConnectionFixture();
  const host = await joinNewHost();
  host.network.setOnline(false);
  await advanceByMs(2000);

  pressCell(services, 0);

  expect(getSoundingNotes()).toEqual([60]);
});

test.each([
  { localSoundOn: null, expectedNotes: [60] },
  { localSoundOn: false, expectedNotes: [] },
])('a MIDI sender with localSoundOn $localSoundOn sounds $expectedNotes', async (row) => {
  const fixture = await createConnectionFixture();
  fixture.settings.updateSettings({ localSoundOn: row.localSoundOn });
  await fixture.connectNewComputer();

  pressCell(fixture.services, 0);

  expect(fixture.getSoundingNotes()).toEqual(row.expectedNotes);
});

test.each(['off', 'host', 'join'] as const)(
  'a device that was silenced for a computer sounds in the %s mode',
  async (mode) => {
    const fixture = await createConnectionFixture();
    await fixture.connectNewComputer();
    fixture.settings.updateSettings({ localSoundOn: false });
    fixture.connections.selectMode(mode);

    pressCell(fixture.services, 0);

    expect(fixture.getSoundingNotes()).toEqual([60]);
  },
);

test('a note held while joining still ends', async () => {
  const { services, joinNewHost, advanceByMs, getSoundingNotes } = await createConnectionFixture();
  const releaseCell = pressCell(services, 0);
  await joinNewHost();

  releaseCell();
  await advanceByMs();

  expect(getSoundingNotes()).toEqual([]);
});
