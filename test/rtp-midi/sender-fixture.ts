import { startMidiSender } from '../../src/network/rtp-midi/midi-sender';
import { createSettingsStore } from '../../src/settings/settings-store';
import { createScheduler } from '../../src/timing/scheduler';
import { createNotePlayer } from '../connections/note-player';
import { SILENT_OUTPUT } from '../fakes/event-log';
import { createFakeClock } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';
import { createMemoryNetwork, type MemoryDevice } from '../fakes/memory-network';
import { createSeededRandom } from '../fakes/seeded-random';
import { startSimulatedComputer, type SimulatedComputerOptions } from './simulated-computer';

export const PHONE = { address: '10.0.0.2', port: 5004 };
export const COMPUTER_ADDRESS = '10.0.0.3';

interface FixtureOptions {
  seed?: number;
  computer?: Partial<SimulatedComputerOptions>;
  /** Runs before the sender starts. */
  preparePhone?: (phone: MemoryDevice) => unknown;
}

/** A phone named "Blue Fox" that is waiting, and a computer named "Studio". A datagram takes 1 ms. */
export async function createSenderFixture(options: FixtureOptions = {}) {
  const clock = createFakeClock();
  const network = createMemoryNetwork(clock);
  const phone = network.addDevice(PHONE.address);
  const scheduler = createScheduler(clock, SILENT_OUTPUT);
  const settings = createSettingsStore();
  settings.updateSettings({ deviceName: 'Blue Fox' });
  await options.preparePhone?.(phone);

  const random = createSeededRandom(options.seed ?? 1);
  const sender = startMidiSender({ network: phone, clock, random, scheduler, settings });
  const computerDevice = network.addDevice(COMPUTER_ADDRESS);
  const computer = await startSimulatedComputer(computerDevice, {
    name: 'Studio',
    ...options.computer,
  });
  await flushPromises();
  clock.advanceByMs(0);

  /** Lets ports close and open, which takes both timers and promises. */
  async function settlePorts() {
    await flushPromises();
    clock.advanceByMs(300);
    await flushPromises();
    clock.advanceByMs(20);
  }

  function dropNextPhonePackets(dropCount: number) {
    let remainingCount = dropCount;
    network.setLinkModel(({ source }) =>
      source.address === PHONE.address && remainingCount-- > 0 ? [] : [1],
    );
  }

  return {
    clock,
    network,
    phone,
    settings,
    sender,
    computer,
    computerDevice,
    player: createNotePlayer(clock, scheduler),
    settlePorts,
    dropNextPhonePackets,
  };
}

/** As `createSenderFixture`, after the computer has connected and its first commands are read. */
export async function createConnectedFixture(options: FixtureOptions = {}) {
  const fixture = await createSenderFixture(options);
  fixture.computer.sendInvitation(PHONE);
  fixture.clock.advanceByMs(100);
  fixture.computer.takeCommands();
  return fixture;
}
