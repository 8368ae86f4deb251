import type { NetworkPlatform } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';
import { getLocalAddresses } from './ipv4-interfaces';
import { advertiseService } from './mdns-advertiser';
import { browseServices } from './mdns-browser';
import { openNodeSocket } from './node-socket';

export function createNodeNetworkPlatform(clock: Clock): NetworkPlatform {
  return {
    openSocket: (port, handlers) => openNodeSocket(clock, port, handlers),
    discovery: {
      advertiseService: (service, onError) => advertiseService(clock, service, onError),
      browseServices: (type, onServices, onError) =>
        browseServices(clock, type, onServices, onError),
    },
    getLocalAddresses: async () => getLocalAddresses(),
    // Node can neither ask for nor read a local network permission, so it never reports a denial.
    requestAccess: async () => 'granted',
    openSystemSettings() {},
  };
}
