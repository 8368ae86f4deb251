import { createConnectionFixture } from './connection-fixture';

test('the host’s bye turns a guest off, with a notification', async () => {
  const { connections, messages, joinNewHost, advanceByMs } = await createConnectionFixture();
  const peer = await joinNewHost();

  peer.selectMode('off');
  await advanceByMs();

  expect(connections.state.mode).toBe('off');
  expect(messages).toEqual(['The host ended Room 4']);
});

test('notifies a guest that it was removed', async () => {
  const { messages, joinNewHost, advanceByMs } = await createConnectionFixture();
  const peer = await joinNewHost();

  peer.host.removeGuest(1);
  await advanceByMs();

  expect(messages).toEqual(['The host removed you from Room 4']);
});

test('notifies a guest that it was muted and unmuted', async () => {
  const { messages, joinNewHost, advanceByMs } = await createConnectionFixture();
  const peer = await joinNewHost();

  peer.host.setAllMuted(true);
  await advanceByMs();
  peer.host.setAllMuted(false);
  await advanceByMs();

  expect(messages).toEqual(['The host muted you', 'The host can hear you again']);
});

test('notifies a guest that the host was lost, and that it is back', async () => {
  const { messages, joinNewHost, advanceByMs } = await createConnectionFixture();
  const peer = await joinNewHost();

  peer.network.setOnline(false);
  await advanceByMs(11_000);
  peer.network.setOnline(true);
  await advanceByMs();

  expect(messages).toEqual(['Lost touch with Room 4', 'Back in Room 4']);
});

test('shows no notification when the user leaves a jam', async () => {
  const { connections, messages, joinNewHost, advanceByMs } = await createConnectionFixture();
  await joinNewHost();

  connections.selectMode('off');
  await advanceByMs();

  expect(messages).toEqual([]);
});

test('reports that a computer started and ended a session', async () => {
  const { messages, connectNewComputer, advanceByMs } = await createConnectionFixture();
  const computer = await connectNewComputer();

  computer.endSession();
  await advanceByMs();

  expect(messages).toEqual(['Sending MIDI to Studio', 'The computer is disconnected']);
});

test('reports a computer that stops answering', async () => {
  const { messages, connectNewComputer, advanceByMs } = await createConnectionFixture();
  const computer = await connectNewComputer();

  computer.network.setOnline(false);
  await advanceByMs(90_000);

  expect(messages.at(-1)).toBe('Lost touch with Studio');
});
