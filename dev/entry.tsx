import '@expo/metro-runtime';
import { createWindowPlatform } from '../desktop/window/create-window-platform';
import { startApp } from '../src/entry/start-app';
import { createSystemClock } from '../src/timing/clock';
import { createMemoryNetwork } from '../test/fakes/memory-network';

const clock = createSystemClock();
const network = createMemoryNetwork(clock);

startApp({
  ...createWindowPlatform(clock, network.addDevice('192.168.1.10')),
  keyboard: null,
  playHapticTick: () => {},
  canHostJam: false,
});
