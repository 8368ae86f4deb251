import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createMemoryNetwork } from '../../../test/fakes/memory-network';
import type { JamMessage } from './jam-message';
import { createJamTransport, type DiscoveredHost } from './jam-transport';

const NOTE: JamMessage = { v: 1, t: 'note', from: 'g3', ch: 2, n: 64, vel: 96, ts: 1034 };
const RECEIVER = { peerId: 'jam-1', name: 'Room 4', port: 47322 };

async function createTransports() {
  const clock = createFakeClock();
  const network = createMemoryNetwork(clock);
  const receiverDevice = network.addDevice('10.0.0.1');
  const receiver = createJamTransport(receiverDevice, clock);
  const sender = createJamTransport(network.addDevice('10.0.0.2'), clock);
  const receivedMessages: JamMessage[] = [];
  const hosts: DiscoveredHost[] = [];
  receiver.onMessage(({ message }) => receivedMessages.push(message));
  sender.browse((currentHosts) => hosts.splice(0, hosts.length, ...currentHosts));
  await new Promise((resolve) => receiver.openSocket(RECEIVER.port, resolve));
  await new Promise((resolve) => sender.openSocket(0, resolve));
  return { clock, receiverDevice, receiver, sender, receivedMessages, hosts };
}

test('delivers a message to an advertised peer after connecting to it', async () => {
  const { clock, receiver, sender, receivedMessages, hosts } = await createTransports();
  receiver.advertise(RECEIVER);
  clock.advanceByMs(1);

  sender.connect(hosts[0]);
  sender.send(NOTE);
  clock.advanceByMs(1);

  expect(receivedMessages).toEqual([NOTE]);
});

test('delivers at most 100 packets from one source in 100 ms', async () => {
  const { clock, sender, receivedMessages } = await createTransports();

  for (let index = 0; index < 500; index += 1) {
    sender.send(NOTE, { address: '10.0.0.1', port: RECEIVER.port });
  }
  clock.advanceByMs(1);

  expect(receivedMessages).toHaveLength(100);
});

test('advertises again after a discovery error', async () => {
  const { clock, receiverDevice, receiver, hosts } = await createTransports();
  jest.spyOn(receiverDevice.discovery, 'advertiseService').mockImplementationOnce((_, onError) => {
    onError(new Error('registration failed'));
    return () => {};
  });

  receiver.advertise(RECEIVER);
  clock.advanceByMs(1001);

  expect(hosts).toMatchObject([{ peerId: 'jam-1', name: 'Room 4' }]);
});

test.each([
  ['another protocol version', { v: '2' }, []],
  ['control characters in its name', { name: 'Room\n4' }, ['Room4']],
  ['no TXT record', {}, ['jam-1']],
])('lists a service with %s safely', async (_, txt, expectedNames) => {
  const { clock, receiverDevice, hosts } = await createTransports();

  const service = { type: 'theory-jam', name: 'jam-1', port: 1, txt } as const;
  receiverDevice.discovery.advertiseService(service, () => {});
  clock.advanceByMs(1);

  expect(hosts.map(({ name }) => name)).toEqual(expectedNames);
});
