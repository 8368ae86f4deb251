import { resolveService, startAvahi } from '../network/avahi';
import { createVirtualNetwork, removeIpv6Addresses } from '../network/virtual-network';
import { startPeer, startSender } from './participants';

const SERVICE_TYPE = '_apple-midi._udp';

let network;
let phoneHost;
let computerHost;
let sender;

beforeEach(async () => {
  network = await createVirtualNetwork();
  phoneHost = await network.addHost();
  computerHost = await network.addHost();
  await removeIpv6Addresses(phoneHost);
  [sender] = await Promise.all([startSender(phoneHost), startAvahi(computerHost)]);
});
afterEach(() => network.destroy());

test('avahi resolves the name, address and control port', async () => {
  expect(await resolveService(computerHost, SERVICE_TYPE)).toMatchObject({
    name: "Zoe's Fox",
    address: phoneHost.ipv4Address,
    port: 5004,
  });
});

test('lists only the computer that avahi publishes, and connects to it', async () => {
  await startPeer(computerHost);
  // The sender's own advertisement is on the network from here on.
  await resolveService(computerHost, SERVICE_TYPE);

  computerHost.startProcess('avahi-publish', '--service', 'Studio', SERVICE_TYPE, '5004');
  const { computers } = await sender.waitForState((state) =>
    state.computers.some(({ addresses }) => addresses.includes(computerHost.ipv4Address)),
  );
  sender.sendRequests(['connectToFirstComputer']);

  expect(computers).toMatchObject([{ name: 'Studio', port: 5004 }]);
  expect(await sender.waitForConnection()).toMatchObject({ peerName: 'Studio' });
});
