import { flushPromises } from '../fakes/flush-promises';
import { createConnectedFixture, createSenderFixture } from './sender-fixture';

const IGNORED_HANDLERS = { onDatagram() {}, onError() {} };

test.each([5004, 5005])('takes the next pair of ports when %i is in use', async (usedPort) => {
  const { phone, sender } = await createSenderFixture({
    preparePhone: (device) => device.openSocket(usedPort, IGNORED_HANDLERS),
  });

  expect(sender.state.port).toBe(5006);
  expect(phone.getOpenPorts()).toEqual([usedPort, 5006, 5007]);
});

function createFixtureWithoutPorts() {
  return createSenderFixture({
    preparePhone: (phone) => jest.spyOn(phone, 'openSocket').mockRejectedValue(new Error('EACCES')),
  });
}

test('reports that no port opens', async () => {
  const { sender } = await createFixtureWithoutPorts();

  expect(sender.state.connection).toEqual({ status: 'failed', reason: 'EACCES' });
});

test('opens its ports on retry after a failure', async () => {
  const { phone, sender } = await createFixtureWithoutPorts();
  jest.mocked(phone.openSocket).mockRestore();

  sender.retryConnection();
  await flushPromises();

  expect(sender.state.connection).toEqual({ status: 'waiting' });
});

test('reports a socket error', async () => {
  const { phone, sender } = await createConnectedFixture();

  phone.failSockets();

  expect(sender.state.connection).toEqual({ status: 'failed', reason: 'ENOTCONN' });
});

test('reconnects and silences the computer after a socket error', async () => {
  const { clock, phone, sender, computer, player, settlePorts } = await createConnectedFixture();
  player.pressNote(60);

  phone.failSockets();
  clock.advanceByMs(2000);
  await settlePorts();

  expect(sender.state.connection.status).toBe('connected');
  expect(computer.getSoundingNotes()).toEqual([]);
});
