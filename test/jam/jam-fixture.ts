import { createAccompaniment } from '../../src/instrument/accompaniment';
import { createJamGuest } from '../../src/network/jam/jam-guest';
import { createJamHost } from '../../src/network/jam/jam-host';
import type { Settings } from '../../src/settings/settings-schema';
import { createSettingsStore } from '../../src/settings/settings-store';
import { createBeatGrid } from '../../src/timing/beat-grid';
import type { Clock } from '../../src/timing/clock';
import { createScheduler } from '../../src/timing/scheduler';
import { createNotePlayer } from '../connections/note-player';
import { createEventLog, SILENT_OUTPUT } from '../fakes/event-log';
import { createFakeClock } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';
import { createMemoryNetwork, type LinkModel, type Transmission } from '../fakes/memory-network';
import { createSeededRandom } from '../fakes/seeded-random';

export const HOST_ADDRESS = { address: '10.0.0.1', port: 47322 };

/** Promise callbacks, such as the opening of a socket, run between steps of this length. */
const ADVANCE_STEP_MS = 50;

export interface DeviceOptions {
  settings?: Partial<Settings>;
  clockOffsetMs?: number;
  clockDriftPpm?: number;
}

export type JamNetwork = ReturnType<typeof createJamNetwork>;
export type Jam = Awaited<ReturnType<typeof createJam>>;
export type HostDevice = ReturnType<JamNetwork['addHostDevice']>;
export type GuestDevice = ReturnType<JamNetwork['addGuestDevice']>;

export function parseDatagram({ data }: { data: Uint8Array }) {
  return JSON.parse(new TextDecoder().decode(data));
}

function createDeviceClock(clock: Clock, { clockOffsetMs = 0, clockDriftPpm = 0 }: DeviceOptions) {
  const rate = 1 + clockDriftPpm / 1e6;
  let offsetMs = clockOffsetMs;
  return {
    ...clock,
    getTimeMs: () => clock.getTimeMs() * rate + offsetMs,
    /** A monotonic clock falls behind while its device sleeps. */
    rewindByMs: (durationMs: number) => void (offsetMs -= durationMs),
  };
}

/** An in-memory network in virtual time, to which a test adds hosts and guests. */
export function createJamNetwork() {
  const clock = createFakeClock(1000);
  const memoryNetwork = createMemoryNetwork(clock);
  const random = createSeededRandom(1);
  let deviceCount = 0;

  async function advanceByMs(durationMs: number) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
      await flushPromises();
      clock.advanceByMs(Math.min(remainingMs, ADVANCE_STEP_MS));
    }
  }

  function addDevice(options: DeviceOptions = {}) {
    deviceCount += 1;
    const address = `10.0.0.${deviceCount}`;
    const deviceClock = createDeviceClock(clock, options);
    const settings = createSettingsStore();
    settings.updateSettings(options.settings ?? {});
    const beatGrid = createBeatGrid(deviceClock, settings.getSettings().tempo);
    settings.subscribe(({ current }) => beatGrid.setTempo(current.tempo));
    return {
      address,
      clock: deviceClock,
      network: memoryNetwork.addDevice(address, deviceClock),
      getRandomBytes: (length: number) => Uint8Array.from({ length }, () => random() * 256),
      settings,
      beatGrid,
      scheduler: createScheduler(deviceClock, SILENT_OUTPUT),
      accompaniment: createAccompaniment(),
    };
  }

  function addHostDevice(options: DeviceOptions = {}) {
    const settings = { jamSessionName: 'Room 4', ...options.settings };
    const device = addDevice({ ...options, settings });
    const sound = createEventLog(device.clock);
    const soundEngine = {
      ...sound.output,
      playerCount: 1,
      retainedPrograms: new Map<number, readonly number[]>(),
      // It never resolves, so every test also shows that no load stalls the jam.
      retainPrograms(channel: number, programs: readonly number[]) {
        soundEngine.retainedPrograms.set(channel, programs);
        return new Promise<void>(() => {});
      },
      setPlayerCount: (playerCount: number) => void (soundEngine.playerCount = playerCount),
    };
    return { ...device, sound, soundEngine, jam: createJamHost({ ...device, soundEngine }) };
  }

  function addGuestDevice(options: DeviceOptions = {}) {
    const settings = { deviceName: `Player ${deviceCount}`, ...options.settings };
    const device = addDevice({ ...options, settings });
    return {
      ...device,
      ...createNotePlayer(device.clock, device.scheduler),
      jam: createJamGuest(device),
    };
  }

  return {
    clock,
    advanceByMs,
    addHostDevice,
    addGuestDevice,
    setLinkModel: memoryNetwork.setLinkModel,
    /** Logs every datagram from now on, and passes it to `linkModel`. */
    captureTraffic(linkModel: LinkModel = () => [1]) {
      const transmissions: Transmission[] = [];
      memoryNetwork.setLinkModel((transmission) => {
        transmissions.push(transmission);
        return linkModel(transmission);
      });
      return transmissions;
    },
    /** Adds a guest and lets it ask the host at `HOST_ADDRESS` to join. */
    async joinGuest(options?: DeviceOptions) {
      const guest = addGuestDevice(options);
      guest.jam.joinAddress(HOST_ADDRESS.address);
      await advanceByMs(10);
      return guest;
    },
    /** Adds a device with a bare socket, which sends exactly what the test writes. */
    async addRawClient() {
      const { network } = addDevice();
      const receivedMessages: Record<string, unknown>[] = [];
      const socket = await network.openSocket(0, {
        onDatagram: (datagram) => receivedMessages.push(parseDatagram(datagram)),
        onError: () => {},
      });
      return {
        network,
        socket,
        receivedMessages,
        sendMessage(fields: object, destination = HOST_ADDRESS) {
          const message = { v: 1, from: 'g3', ch: 0, n: 0, vel: 0, ts: 1034, ...fields };
          socket.sendDatagram(new TextEncoder().encode(JSON.stringify(message)), destination);
        },
      };
    },
  };
}

/** A running jam at `HOST_ADDRESS` with no guest. */
export async function createEmptyJam(hostOptions?: DeviceOptions) {
  const jamNetwork = createJamNetwork();
  const host = jamNetwork.addHostDevice(hostOptions);
  host.jam.startHosting();
  await jamNetwork.advanceByMs(10);
  return { ...jamNetwork, host };
}

/** A running jam with one guest, "Player 1", on channel 1. */
export async function createJam(options: { host?: DeviceOptions; guest?: DeviceOptions } = {}) {
  const jam = await createEmptyJam(options.host);
  return { ...jam, guest: await jam.joinGuest(options.guest) };
}

/** A running jam, and a guest that lists it as `hostPeerId` and has not joined. */
export async function createJamWithSearchingGuest() {
  const jam = await createEmptyJam();
  const guest = jam.addGuestDevice();
  guest.jam.startSearching();
  await jam.advanceByMs(10);
  return { ...jam, guest, hostPeerId: guest.jam.state.hosts[0].peerId };
}

/** As `createJam`, with seven more guests. */
export async function createFullJam() {
  const jam = await createJam();
  for (let index = 0; index < 7; index += 1) await jam.joinGuest();
  return jam;
}
