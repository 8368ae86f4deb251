import { proxy } from 'valtio/vanilla';
import type { Unsubscribe } from '../../base/emitter';
import type { RandomSource } from '../../base/random';
import type { SettingsStore } from '../../settings/settings-store';
import type { CancelTimer, Clock } from '../../timing/clock';
import type { Scheduler } from '../../timing/scheduler';
import type { NetworkPlatform } from '../network-platform';
import { formatAddress, parseAddress, type AddressResult } from '../parse-address';
import { startComputerDiscovery } from './computer-discovery';
import type { DiscoveredComputer, MidiSender, MidiSenderState } from './midi-sender-types';
import { getInstanceName, getSessionName } from './names';
import { createPerformanceSource } from './performance-source';
import { DEFAULT_CONTROL_PORT, openPortPair, type PortPair } from './port-pair';
import { createSessionController } from './session-controller';

const REOPEN_DELAY_MS = 2000;

interface MidiSenderDependencies {
  network: NetworkPlatform;
  clock: Clock;
  random: RandomSource;
  scheduler: Pick<Scheduler, 'subscribe'>;
  /** Supplies `instrumentPreset` and `deviceName`. */
  settings: SettingsStore;
}

/** Opens the ports and advertises at once, so local network access must already be granted. */
export function startMidiSender(dependencies: MidiSenderDependencies): MidiSender {
  const { network, clock, random, scheduler, settings } = dependencies;
  const state = proxy<MidiSenderState>({
    deviceName: getInstanceName(settings.getSettings().deviceName),
    addresses: [],
    port: null,
    computers: [],
    hasDiscoveryFailed: false,
    connection: { status: 'closed' },
  });
  let lifecycle: 'active' | 'suspended' | 'stopped' = 'active';
  let ports: PortPair | null = null;
  /** Opening and closing are asynchronous, so each waits for the one before. */
  let portTransition = Promise.resolve();
  /** Counts requests to start or stop listening. A later one supersedes an unfinished start. */
  let lastRequestId = 0;
  /** Invited as soon as the ports are open. */
  let pendingComputer: DiscoveredComputer | null = null;
  let stopDiscovery: Unsubscribe | null = null;
  let cancelReopenTimer: CancelTimer | null = null;

  const performanceSource = createPerformanceSource(clock, scheduler, settings);
  const sessions = createSessionController(
    {
      clock,
      random,
      performanceSource,
      sendDatagram: (portName, data, remote) => ports?.sendDatagram(portName, data, remote),
      getLocalName: () => getSessionName(settings.getSettings().deviceName),
    },
    (connection) => (state.connection = connection),
  );

  /** `false` while the last session drains, although the ports are still open. */
  function isListening(): boolean {
    return state.port !== null;
  }

  async function openPorts(requestId: number): Promise<void> {
    if (requestId !== lastRequestId) return;
    ports ??= await openPortPair(network, {
      onDatagram(portName, datagram) {
        if (isListening()) sessions.handleDatagram(portName, datagram);
      },
      onError: handleFailure,
    });
    if (requestId !== lastRequestId) return;

    const { controlPort } = ports;
    state.port = controlPort;
    state.connection = { status: 'waiting' };
    stopDiscovery = startComputerDiscovery({ network, clock, settings, controlPort, state });
    if (pendingComputer) connectToComputer(pendingComputer);
  }

  function startListening(): void {
    cancelReopenTimer?.();
    const requestId = ++lastRequestId;
    portTransition = portTransition
      .then(() => openPorts(requestId))
      .catch((error: unknown) => {
        if (requestId === lastRequestId) handleFailure(error);
      });
  }

  function stopListening(): void {
    const { status } = state.connection;
    if (status === 'connecting' || status === 'connected' || status === 'lost') {
      pendingComputer = sessions.getLastComputer();
    }
    lastRequestId += 1;
    cancelReopenTimer?.();
    stopDiscovery?.();
    stopDiscovery = null;
    state.port = null;
    state.connection = { status: 'closed' };

    const draining = sessions.endSession();
    portTransition = portTransition.then(async () => {
      await draining;
      ports?.closePorts();
      ports = null;
    });
  }

  function handleFailure(error: unknown): void {
    if (lifecycle !== 'active') return;
    stopListening();
    const reason = error instanceof Error ? error.message : String(error);
    state.connection = { status: 'failed', reason };
    cancelReopenTimer = clock.startTimeout(startListening, REOPEN_DELAY_MS);
  }

  function connectToComputer(computer: DiscoveredComputer): void {
    pendingComputer = isListening() ? null : computer;
    if (isListening()) sessions.inviteComputer(computer);
  }

  function connectToAddress(input: string): AddressResult {
    const result = parseAddress(input, DEFAULT_CONTROL_PORT);
    if (!result.isValid) return result;
    const { address, port } = result.socketAddress;
    if (port === state.port && state.addresses.includes(address)) {
      return { isValid: false, message: 'That is this device’s address. Type the computer’s.' };
    }
    const name = formatAddress(result.socketAddress, DEFAULT_CONTROL_PORT);
    connectToComputer({ name, addresses: [address], port });
    return result;
  }

  startListening();

  return {
    state,
    connectToComputer,
    connectToAddress,
    retryConnection() {
      const { status } = state.connection;
      const computer = sessions.getLastComputer();
      if (status === 'failed') startListening();
      else if (computer && ['refused', 'unanswered', 'lost'].includes(status)) {
        connectToComputer(computer);
      }
    },
    disconnectPeer() {
      pendingComputer = null;
      void sessions.endSession();
      if (isListening()) state.connection = { status: 'waiting' };
    },
    suspendSender() {
      if (lifecycle !== 'active') return;
      lifecycle = 'suspended';
      stopListening();
    },
    resumeSender() {
      if (lifecycle !== 'suspended') return;
      lifecycle = 'active';
      startListening();
    },
    stopSender() {
      lifecycle = 'stopped';
      stopListening();
      performanceSource.closeSource();
      return portTransition;
    },
  };
}
