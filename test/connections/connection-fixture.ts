import type { NetworkMode } from '../../src/network/connection-controller';
import { createServices, type Services } from '../../src/services/create-services';
import type { Settings } from '../../src/settings/settings-schema';
import type { FakeClock } from '../fakes/fake-clock';
import { createFakePlatform, type FakePlatformOverrides } from '../fakes/fake-platform';
import type { MemoryNetwork } from '../fakes/memory-network';
import {
  startSimulatedComputer,
  type SimulatedComputerOptions,
} from '../rtp-midi/simulated-computer';

export const APP_ADDRESS = '192.168.1.10';

/** Promise callbacks, such as the opening of a socket, run between steps of this length. */
const ADVANCE_STEP_MS = 100;
/** Enough for a mode to start or stop, and for a peer to answer. */
const SETTLE_DURATION_MS = 500;

function turnModeOn({ connections }: Services, mode: NetworkMode) {
  connections.selectMode(mode);
  connections.acceptExplanation();
}

/** Returns the function that releases the cell. */
export function pressCell({ instrument }: Services, cellIndex: number) {
  instrument.strip.pressCell('finger', { cellIndex, modulation: 0 }, 100);
  return () => instrument.releaseInput('finger');
}

/** Adds devices to an app's network. `runStep` lets a screen test wrap each step in `act`. */
export function createPeers(
  { clock, memoryNetwork }: { clock: FakeClock; memoryNetwork: MemoryNetwork },
  runStep = (step: () => Promise<void>) => step(),
) {
  let peerCount = 0;

  async function advanceByMs(durationMs = SETTLE_DURATION_MS) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
      await runStep(async () => {
        clock.advanceByMs(Math.min(remainingMs, ADVANCE_STEP_MS));
        // The screen tests replace `setImmediate` with a fake timer.
        for (let index = 0; index < 50; index += 1) await Promise.resolve();
      });
    }
  }

  function addDevice() {
    const address = `192.168.1.${20 + peerCount++}`;
    return { address, network: memoryNetwork.addDevice(address) };
  }

  /** Adds the whole app, without its screens, in `mode`. */
  async function addApp(mode: NetworkMode, settings: Partial<Settings>) {
    const { address, network } = addDevice();
    const { platform, audio } = await createFakePlatform({ clock, network, canHostJam: true });
    const services = createServices(platform);
    await services.settingsRestored;
    services.settings.updateSettings({ tourCompleted: true, ...settings });
    turnModeOn(services, mode);
    await advanceByMs(2 * ADVANCE_STEP_MS);
    return { address, network, audio, services, ...services.connections };
  }

  return {
    advanceByMs,
    addHost: (settings: Partial<Settings> = {}) =>
      addApp('host', { jamSessionName: 'Room 4', ...settings }),
    async addGuest(settings: Partial<Settings> = {}, hostAddress = APP_ADDRESS) {
      const peer = await addApp('join', settings);
      peer.guest.joinAddress(hostAddress);
      await advanceByMs(3 * ADVANCE_STEP_MS);
      return peer;
    },
    async addComputer(options: Partial<SimulatedComputerOptions> = {}) {
      const { address, network } = addDevice();
      const computer = await startSimulatedComputer(network, { name: 'Studio', ...options });
      return { address, network, ...computer };
    },
  };
}

/** The app's services on a fake tablet, with no screen. */
export async function createConnectionFixture(overrides: FakePlatformOverrides = {}) {
  const device = await createFakePlatform({ canHostJam: true, ...overrides });
  const services = createServices(device.platform);
  await services.settingsRestored;
  services.settings.updateSettings({ tourCompleted: true });
  const messages: string[] = [];
  services.notifier.subscribe(({ message }) => messages.push(message));
  const peers = createPeers(device);
  const { connections, settings } = services;

  async function startMode(mode: NetworkMode) {
    turnModeOn(services, mode);
    await peers.advanceByMs();
  }

  return {
    ...device,
    ...peers,
    services,
    connections,
    settings,
    messages,
    startMode,
    getSoundingNotes: () => device.audio.getSoundingNotes().map(({ note }) => note),
    async joinNewHost(hostSettings?: Partial<Settings>) {
      const peer = await peers.addHost(hostSettings);
      await startMode('join');
      connections.guest.joinAddress(peer.address);
      await peers.advanceByMs();
      return peer;
    },
    async connectNewComputer() {
      const computer = await peers.addComputer();
      await startMode('midi');
      computer.sendInvitation({ address: APP_ADDRESS, port: 5004 });
      await peers.advanceByMs();
      return computer;
    },
  };
}
