import { Linking } from 'react-native';
import { getUdpSocketModule } from '../../modules/udp-socket/src/udp-socket';
import type { NetworkPlatform } from '../network/network-platform';
import type { Clock } from '../timing/clock';
import { advertiseService, browseServices } from './phone-discovery';
import { requestLocalNetworkAccess } from './phone-network-access';
import { openPhoneSocket } from './phone-socket';

export function createPhoneNetworkPlatform(clock: Clock): NetworkPlatform {
  return {
    openSocket: (port, handlers) => openPhoneSocket(clock, port, handlers),
    discovery: {
      advertiseService,
      browseServices: (type, onServices, onError) =>
        browseServices(clock, type, onServices, onError),
    },
    getLocalAddresses: async () => getUdpSocketModule().getLocalAddresses(),
    requestAccess: requestLocalNetworkAccess,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
