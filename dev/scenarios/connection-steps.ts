import type { NetworkMode } from '../../src/network/connection-controller';
import type { NetworkPlatform } from '../../src/network/network-platform';
import type { Scenario, Simulation } from './scenario';
import { waitUntil } from './scenario';

/** Returns a scenario on the Connections screen of a phone, with `network` partly replaced. */
export function createConnectionScenario(
  runSteps: Scenario['runSteps'],
  network: Partial<NetworkPlatform> = {},
): Scenario {
  return {
    path: '/connections',
    overridePlatform: (platform) => ({ network: { ...platform.network, ...network } }),
    runSteps,
  };
}

export async function turnModeOn({ services }: Simulation, mode: NetworkMode): Promise<void> {
  services.connections.selectMode(mode);
  services.connections.acceptExplanation();
  await waitUntil(() => services.connections.state.mode === mode);
}

function failDiscovery(onError: (error: Error) => void): () => void {
  const timer = setTimeout(() => onError(new Error('Simulated discovery failure')));
  return () => clearTimeout(timer);
}

export const NETWORK_FAULTS = {
  socket: { openSocket: () => Promise.reject(new Error('Simulated ENETDOWN')) },
  noAddress: { getLocalAddresses: async () => [] },
  discovery: {
    discovery: {
      advertiseService: (_service, onError) => failDiscovery(onError),
      browseServices: (_type, _onServices, onError) => failDiscovery(onError),
    },
  },
} satisfies Record<string, Partial<NetworkPlatform>>;
