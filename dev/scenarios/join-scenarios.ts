import type { JamGuestState } from '../../src/network/jam/guest-state';
import { MAX_GUEST_COUNT } from '../../src/network/jam/protocol-constants';
import type { SimulatedHost } from '../simulated-network';
import { createConnectionScenario, NETWORK_FAULTS, turnModeOn } from './connection-steps';
import { waitUntil, type Scenario, type Simulation } from './scenario';

function waitForGuest(
  { services }: Simulation,
  isReached: (state: JamGuestState) => boolean,
): Promise<void> {
  return waitUntil(() => isReached(services.connections.guest.state));
}

async function requestToJoin(simulation: Simulation): Promise<void> {
  const { guest } = simulation.services.connections;
  await turnModeOn(simulation, 'join');
  await waitForGuest(simulation, ({ hosts }) => hosts.length > 0);
  guest.joinHost(guest.state.hosts[0]?.peerId ?? '');
}

/** The app joins first, so it has channel 1. */
async function joinJam(simulation: Simulation): Promise<SimulatedHost> {
  const peer = simulation.addHost();
  await requestToJoin(simulation);
  await waitForGuest(simulation, ({ status }) => status === 'joined');
  simulation.addGuests(peer.address, 2);
  peer.playChords();
  await waitForGuest(simulation, ({ session }) => session?.guestCount === 3);
  return peer;
}

/** The app joins a jam, and then `runHostAction` runs. */
function createJoinedScenario(
  runHostAction: (peer: SimulatedHost) => void,
  isReached: (state: JamGuestState) => boolean,
): Scenario {
  return createConnectionScenario(async (simulation) => {
    runHostAction(await joinJam(simulation));
    await waitForGuest(simulation, isReached);
  });
}

/** `prepareHost` runs, and then the app tries to join. */
function createAttemptScenario(
  prepareHost: (peer: SimulatedHost, simulation: Simulation) => void | Promise<void>,
  isReached: (state: JamGuestState) => boolean,
): Scenario {
  return createConnectionScenario(async (simulation) => {
    await prepareHost(simulation.addHost(), simulation);
    await requestToJoin(simulation);
    await waitForGuest(simulation, isReached);
  });
}

const disconnectHost = (peer: SimulatedHost): void => peer.network.setOnline(false);
const isDisconnected = (state: JamGuestState): boolean => state.disconnection !== null;

export const JOIN_SCENARIOS: Record<string, Scenario> = {
  'join-searching': createConnectionScenario((simulation) => turnModeOn(simulation, 'join')),
  'join-no-hosts': createConnectionScenario(async (simulation) => {
    await turnModeOn(simulation, 'join');
    await waitForGuest(simulation, (state) => state.hasSearchTimedOut);
  }),
  'join-discovery-failed': createConnectionScenario(async (simulation) => {
    simulation.addHost();
    await turnModeOn(simulation, 'join');
    await waitForGuest(simulation, (state) => state.hasDiscoveryFailed);
  }, NETWORK_FAULTS.discovery),
  'join-hosts': createConnectionScenario(async (simulation) => {
    simulation.addHost().playChords();
    simulation.addHost('Garage band');
    await turnModeOn(simulation, 'join');
    await waitForGuest(simulation, ({ hosts }) => hosts.length === 2);
  }),
  'join-joining': createAttemptScenario(disconnectHost, ({ status }) => status === 'joining'),
  'join-unanswered': createAttemptScenario(disconnectHost, isDisconnected),
  'join-locked': createAttemptScenario((peer) => peer.host.setLocked(true), isDisconnected),
  'join-full': createAttemptScenario(async (peer, { addGuests }) => {
    addGuests(peer.address, MAX_GUEST_COUNT);
    await waitUntil(() => peer.host.state.guests.length === MAX_GUEST_COUNT);
  }, isDisconnected),
  'join-joined': createConnectionScenario(async (simulation) => void (await joinJam(simulation))),
  'join-muted': createJoinedScenario(
    (peer) => peer.host.setAllMuted(true),
    ({ session }) => session?.isMuted === true,
  ),
  'join-reconnecting': createJoinedScenario(
    disconnectHost,
    ({ status }) => status === 'reconnecting',
  ),
  'join-lost': createJoinedScenario(disconnectHost, ({ status }) => status === 'lost'),
  'join-removed': createJoinedScenario((peer) => peer.host.removeGuest(1), isDisconnected),
  'join-host-left': createJoinedScenario(
    (peer) => peer.host.stopHosting(),
    ({ status }) => status === 'off',
  ),
};
