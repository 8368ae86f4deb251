import { waitUntil } from '../../contracts/socket-recorder';
import { createNetworkNamespace, type NetworkNamespace } from './network-namespace';

export interface VirtualHost extends NetworkNamespace {
  ipv4Address: string;
  /** With the zone `%eth0`, which is the interface's name on every host. */
  linkLocalAddress: string;
}

export interface VirtualNetwork {
  addHost: () => Promise<VirtualHost>;
  /** Kills every process on every host. */
  destroy: () => Promise<void>;
}

function runIpCommands(namespace: NetworkNamespace, commands: string[]): Promise<string> {
  return namespace.runCommand('sh', '-ec', commands.map((command) => `ip ${command}`).join('\n'));
}

function waitForLinkState(namespace: NetworkNamespace, interfaceName: string, state: string) {
  return waitUntil(async () => {
    const details = await namespace.runCommand('ip', '-details', 'link', 'show', interfaceName);
    return details.includes(`state ${state}`);
  });
}

/** A local network of namespaces around a bridge, with no link to the machine's own network. */
export async function createVirtualNetwork(): Promise<VirtualNetwork> {
  const bridge = await createNetworkNamespace();
  const namespaces = [bridge];
  await runIpCommands(bridge, ['link add br0 type bridge mcast_snooping 0', 'link set br0 up']);

  return {
    async addHost() {
      const host = await createNetworkNamespace();
      const hostNumber = namespaces.push(host);
      const ipv4Address = `10.77.0.${hostNumber}`;
      const linkLocalAddress = `fe80::${hostNumber}`;
      await runIpCommands(bridge, [
        `link add port${hostNumber} type veth peer name eth0 netns ${host.processId}`,
        `link set port${hostNumber} master br0 up`,
      ]);
      await runIpCommands(host, [
        'link set eth0 addrgenmode none',
        `address add ${ipv4Address}/24 dev eth0`,
        `address add ${linkLocalAddress}/64 dev eth0 nodad`,
        'link set eth0 up',
        'route add 224.0.0.0/4 dev eth0',
      ]);
      // The kernel reports each end's carrier up to a second later. Until then, Node lists no
      // address and the bridge drops every frame.
      await waitForLinkState(host, 'eth0', 'UP');
      await waitForLinkState(bridge, `port${hostNumber}`, 'forwarding');
      return { ...host, ipv4Address, linkLocalAddress: `${linkLocalAddress}%eth0` };
    },
    async destroy() {
      await Promise.all(namespaces.map((namespace) => namespace.destroy()));
    },
  };
}

export function removeIpv6Addresses(host: VirtualHost) {
  return runIpCommands(host, ['-6 address flush dev eth0']);
}
