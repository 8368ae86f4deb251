import { createConnectionFixture } from './connection-fixture';

/** The system's prompt stays open until the test calls `answerPrompt`. */
async function createPromptFixture() {
  const fixture = await createConnectionFixture();
  const prompts: ((answer: 'granted' | 'denied') => void)[] = [];
  fixture.networkDevice.requestAccess = () => new Promise((resolve) => prompts.push(resolve));
  async function answerPrompt(answer: 'granted' | 'denied') {
    prompts.at(-1)?.(answer);
    await fixture.advanceByMs();
  }
  return { ...fixture, prompts, answerPrompt };
}

test('explains the permission before the system prompts or a socket opens', async () => {
  const { connections, prompts, networkDevice, advanceByMs } = await createPromptFixture();

  connections.selectMode('host');
  await advanceByMs();

  expect(connections.state.accessRequest?.status).toBe('explaining');
  expect(prompts).toEqual([]);
  expect(networkDevice.getOpenPorts()).toEqual([]);
});

test('explains the permission only once', async () => {
  const { connections, startMode, advanceByMs } = await createConnectionFixture();
  await startMode('join');
  connections.selectMode('off');

  connections.selectMode('midi');
  await advanceByMs();

  expect(connections.state).toEqual({ mode: 'midi', accessRequest: null });
});

test('starts the mode when the prompt is answered after 10 s', async () => {
  const { connections, startMode, advanceByMs, answerPrompt } = await createPromptFixture();
  await startMode('host');
  await advanceByMs(10_000);

  await answerPrompt('granted');

  expect(connections.host.state.status).toBe('hosting');
});

test('stays off, and offers nothing to resume, when access is denied', async () => {
  const { connections, settings, startMode, answerPrompt } = await createPromptFixture();
  settings.updateSettings({ connectionMode: 'host' });
  await startMode('host');

  await answerPrompt('denied');

  expect(connections.state).toMatchObject({ mode: 'off', accessRequest: { status: 'denied' } });
  expect(settings.getSettings().connectionMode).toBe('off');
});

test('starts a mode once access has been allowed in the system settings', async () => {
  const { connections, startMode, answerPrompt } = await createPromptFixture();
  await startMode('join');
  await answerPrompt('denied');

  await startMode('join');
  await answerPrompt('granted');

  expect(connections.state).toEqual({ mode: 'join', accessRequest: null });
});

test('starts the last of the modes chosen during one prompt', async () => {
  const { connections, prompts, startMode, answerPrompt } = await createPromptFixture();
  await startMode('host');
  await startMode('midi');

  await answerPrompt('granted');

  expect(prompts).toHaveLength(1);
  expect(connections.state.mode).toBe('midi');
});

test('ignores an answer that arrives after Off was chosen', async () => {
  const { connections, startMode, answerPrompt } = await createPromptFixture();
  await startMode('host');
  connections.selectMode('off');

  await answerPrompt('granted');

  expect(connections.state).toEqual({ mode: 'off', accessRequest: null });
});

test('does not treat a failed check as a refusal', async () => {
  const { connections, networkDevice, startMode } = await createConnectionFixture();
  networkDevice.requestAccess = () => Promise.reject(new Error('probe failed'));

  await startMode('join');

  expect(connections.state.mode).toBe('join');
});

test('opens no socket when access is granted while the app is in the background', async () => {
  const { networkDevice, setAppState, startMode, answerPrompt } = await createPromptFixture();
  await startMode('host');
  setAppState('background');

  await answerPrompt('granted');

  expect(networkDevice.getOpenPorts()).toEqual([]);
});
