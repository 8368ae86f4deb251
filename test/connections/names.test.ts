import { createConnectionFixture } from './connection-fixture';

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
