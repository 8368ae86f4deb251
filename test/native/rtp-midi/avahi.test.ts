import { startAvahi } from '../network/avahi';
import { createVirtualNetwork } from '../network/virtual-network';
import { waitForOutput } from '../network/wait-for-output';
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
  [sender] = await Promise.all([startSender(phoneHost), startAvahi(computerHost)]);
});
afterEach(() => network.destroy());

function startBrowser() {
  return computerHost.startProcess('avahi-browse', '--parsable', '--resolve', SERVICE_TYPE);
}

test('avahi resolves the name, address and control port', async () => {
  const resolvedLine = /^=;eth0;IPv4;.*\n/m;

  const output = await waitForOutput(startBrowser().stdout, resolvedLine);

  const [, , , name, , , , address, port] = output.match(resolvedLine)[0].split(';');
  // avahi escapes the apostrophe and the space as decimal codes.
  expect(name).toBe('Zoe\\039s\\032Fox');
  expect([phoneHost.ipv4Address, phoneHost.linkLocalAddress.split('%')[0]]).toContain(address);
  expect(port).toBe('5004');
});

test('lists only the computer that avahi publishes, and connects to it', async () => {
  await startPeer(computerHost);
  await waitForOutput(startBrowser().stdout, /^=;/m);

  computerHost.startProcess('avahi-publish', '--service', 'Studio', SERVICE_TYPE, '5004');
  const { computers } = await sender.waitForState((state) =>
    state.computers.some(({ addresses }) => addresses.includes(computerHost.ipv4Address)),
  );
  sender.sendRequests(['connectToFirstComputer']);

  expect(computers).toMatchObject([{ name: 'Studio', port: 5004 }]);
  expect(await sender.waitForConnection()).toMatchObject({ peerName: 'Studio' });
});
