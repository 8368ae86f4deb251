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

test('reports that no port opens, and recovers on retry', async () => {
  let openSocket;
  const { phone, sender } = await createSenderFixture({
    preparePhone(device) {
      openSocket = device.openSocket;
      device.openSocket = () => Promise.reject(new Error('EACCES'));
    },
  });
  expect(sender.state.connection).toEqual({ status: 'failed', reason: 'EACCES' });

  phone.openSocket = openSocket;
  sender.retryConnection();
  await flushPromises();

  expect(sender.state.connection).toEqual({ status: 'waiting' });
});

test('reconnects and silences the computer after its sockets break', async () => {
  const { clock, phone, sender, computer, player, settlePorts } = await createConnectedFixture();
  player.pressNote(60);

  phone.failSockets();
  expect(sender.state.connection).toEqual({ status: 'failed', reason: 'ENOTCONN' });

  clock.advanceByMs(2000);
  await settlePorts();
  expect(sender.state.connection.status).toBe('connected');
  expect(computer.getSoundingNotes()).toEqual([]);
});
