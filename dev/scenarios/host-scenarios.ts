import type { JamHostState } from '../../src/network/jam/host-state';
import { MAX_GUEST_COUNT } from '../../src/network/jam/protocol-constants';
import type { NetworkPlatform } from '../../src/network/network-platform';
import { APP_ADDRESS } from '../simulated-network';
import type { SimulatedPlayer } from '../simulated-player';
import { NETWORK_FAULTS, turnModeOn } from './connection-steps';
import { waitUntil, type Scenario, type Simulation } from './scenario';

/** The app is a tablet that hosts a jam. */
function createHostScenario(
  runSteps: (simulation: Simulation, state: JamHostState) => Promise<unknown>,
  network: Partial<NetworkPlatform> = {},
): Scenario {
  return {
    path: '/connections',
    overridePlatform: (platform) => ({
      canHostJam: true,
      network: { ...platform.network, ...network },
    }),
    async runSteps(simulation) {
      await turnModeOn(simulation, 'host');
      await runSteps(simulation, simulation.services.connections.host.state);
    },
  };
}

async function addPlayingGuests(
  { services, addGuests }: Simulation,
  guestCount: number,
): Promise<SimulatedPlayer[]> {
  const { state } = services.connections.host;
  const players = addGuests(APP_ADDRESS, guestCount);
  players.forEach((player) => player.playMelody());
  await waitUntil(
    () => state.guests.filter(({ latencyMs }) => latencyMs !== null).length === guestCount,
  );
  return players;
}

export const HOST_SCENARIOS: Record<string, Scenario> = {
  'host-empty': createHostScenario((_, state) => waitUntil(() => state.addresses.length > 0)),
  'host-guests': createHostScenario((simulation) => addPlayingGuests(simulation, 3)),
  'host-full': createHostScenario((simulation) => addPlayingGuests(simulation, MAX_GUEST_COUNT)),
  'host-moderated': createHostScenario(async (simulation, state) => {
    const { host } = simulation.services.connections;
    const players = await addPlayingGuests(simulation, 4);
    host.setLocked(true);
    host.setGuestMuted(2, true);
    host.removeGuest(3);
    players[2]?.network.setOnline(false);
    await waitUntil(() => state.guests.some(({ isReachable }) => !isReachable));
  }),
  'host-no-network': createHostScenario(
    (_, state) => waitUntil(() => state.status === 'hosting'),
    NETWORK_FAULTS.noAddress,
  ),
  'host-discovery-failed': createHostScenario(
    (_, state) => waitUntil(() => state.hasDiscoveryFailed),
    NETWORK_FAULTS.discovery,
  ),
  'host-socket-failed': createHostScenario(
    (_, state) => waitUntil(() => state.status === 'failed'),
    NETWORK_FAULTS.socket,
  ),
};
