import { getElement } from '../src/base/get-element';
import type { Clock } from '../src/timing/clock';
import { createMemoryNetwork, type MemoryDevice } from '../test/fakes/memory-network';
import { startSimulatedComputer } from '../test/rtp-midi/simulated-computer';
import { createSimulatedPlayer, type SimulatedPlayer } from './simulated-player';

export const APP_ADDRESS = '192.168.1.10';

/** The one-way delay of each added device's link, in turn. */
const LINK_DELAYS_MS = [6, 12, 48, 9, 18, 95, 4, 22];

const REJOIN_DELAY_MS = 1000;

const GUESTS = [
  { name: 'Blue Fox', longName: 'Blue Fox, multiinstrumentalist', instrumentPreset: 24 },
  { name: 'Orange Owl', longName: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW', instrumentPreset: 33 },
  { name: 'Violet Whale', longName: 'The tablet by the back windows', instrumentPreset: 89 },
  { name: 'Green Gecko', longName: 'Планшет музыкального класса 12', instrumentPreset: 12 },
  { name: 'Pink Puffin', longName: 'Étude ♭7 for twenty-two hands', instrumentPreset: 73 },
  { name: 'Red Panda', longName: 'Red Panda of the first violins', instrumentPreset: 31 },
  { name: 'Yellow Lark', longName: 'Yellow Lark on a borrowed pad', instrumentPreset: 108 },
  { name: 'Blue Heron', longName: 'Blue Heron, seat number twelve', instrumentPreset: 4 },
];

export interface SimulatedHost extends SimulatedPlayer {
  address: string;
}

/** The app's local network, to which a scenario adds other devices. */
export interface SimulatedNetwork {
  appDevice: MemoryDevice;
  /** Its jam is in E♭ Major at 96 BPM. */
  addHost: (name?: string) => SimulatedHost;
  /** They join the jam at `hostAddress`, and again after it has ended. */
  addGuests: (hostAddress: string, guestCount: number) => SimulatedPlayer[];
  /** `answer` is its reply to an invitation. */
  addComputer: (answer?: 'OK' | 'NO' | 'none', name?: string) => Promise<MemoryDevice>;
}

export function createSimulatedNetwork(clock: Clock, hasLongNames: boolean): SimulatedNetwork {
  const network = createMemoryNetwork(clock);
  const delaysByAddress = new Map<string, number>();
  const getDelayMs = (address: string): number => delaysByAddress.get(address) ?? 0;
  network.setLinkModel(({ source, destination }) => [
    getDelayMs(source.address) + getDelayMs(destination.address),
  ]);
  let addedGuestCount = 0;

  function addDevice(): { device: MemoryDevice; address: string } {
    const index = delaysByAddress.size;
    const address = `192.168.1.${20 + index}`;
    delaysByAddress.set(address, getElement(LINK_DELAYS_MS, index % LINK_DELAYS_MS.length));
    return { device: network.addDevice(address), address };
  }

  function addGuest(hostAddress: string): SimulatedPlayer {
    const { name, longName, instrumentPreset } = getElement(
      GUESTS,
      addedGuestCount++ % GUESTS.length,
    );
    const deviceName = hasLongNames ? longName : name;
    const player = createSimulatedPlayer(clock, addDevice().device, {
      deviceName,
      instrumentPreset,
    });
    player.guest.joinAddress(hostAddress);
    player.guest.subscribeToDisconnections(({ reason }) => {
      if (reason !== 'hostLeft' && reason !== 'unanswered') return;
      clock.startTimeout(() => player.guest.joinAddress(hostAddress), REJOIN_DELAY_MS);
    });
    return player;
  }

  return {
    appDevice: network.addDevice(APP_ADDRESS),
    addHost(name = 'Room 4 jam') {
      const { device, address } = addDevice();
      const jamSessionName = hasLongNames ? `${name} on Tuesday morning` : name;
      const player = createSimulatedPlayer(clock, device, { jamSessionName, key: 3, tempo: 96 });
      player.host.startHosting();
      return { ...player, address };
    },
    addGuests: (hostAddress, guestCount) =>
      Array.from({ length: guestCount }, () => addGuest(hostAddress)),
    async addComputer(answer = 'OK', name = 'Studio Mac') {
      const { device } = addDevice();
      const fullName = hasLongNames ? `${name} in the second-floor recording studio (2)` : name;
      await startSimulatedComputer(device, { name: fullName, answer });
      return device;
    },
  };
}
