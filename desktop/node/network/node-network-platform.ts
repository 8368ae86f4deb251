import { networkInterfaces } from 'node:os';
import type { NetworkPlatform } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';
import { advertiseService } from './mdns-advertiser';
import { browseServices } from './mdns-browser';
import { openNodeSocket } from './node-socket';

async function getLocalAddresses(): Promise<string[]> {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
}

export function createNodeNetworkPlatform(clock: Clock): NetworkPlatform {
  return {
    openSocket: (port, handlers) => openNodeSocket(clock, port, handlers),
    discovery: {
      advertiseService: (service, onError) => advertiseService(clock, service, onError),
      browseServices: (type, onServices, onError) =>
        browseServices(clock, type, onServices, onError),
    },
    getLocalAddresses,
    // Node can neither ask for nor read a local network permission, so it never reports a denial.
    requestAccess: async () => 'granted',
    openSystemSettings() {},
  };
}
