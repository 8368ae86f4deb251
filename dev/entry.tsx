import '@expo/metro-runtime';
import { createWindowPlatform } from '../desktop/window/create-window-platform';
import { startApp } from '../src/entry/start-app';
import { openSqliteDatabase } from '../src/platform/open-sqlite-database';
import type { Platform } from '../src/services/platform';
import { createSystemClock } from '../src/timing/clock';
import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios/all-scenarios';
import { createSimulatedNetwork } from './simulated-network';

const query = new URLSearchParams(location.search);
const scenarioName = query.get('scenario');
const hasLongNames = query.get('names') === 'long';
const scenario = scenarioName ? SCENARIOS[scenarioName] : DEFAULT_SCENARIO;
if (!scenario) {
  throw new RangeError(
    `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; received ${scenarioName}`,
  );
}

const clock = createSystemClock();
const network = createSimulatedNetwork(clock, hasLongNames);
const phone: Platform = {
  ...createWindowPlatform(clock, network.appDevice),
  // A named scenario starts from a fresh install and leaves the stored data alone.
  openDatabase: () => openSqliteDatabase(scenarioName ? ':memory:' : undefined),
  keyboard: null,
  playHapticTick: () => {},
  canHostJam: false,
};

if (location.pathname === '/') history.replaceState(null, '', scenario.path + location.search);
const services = startApp({ ...phone, ...scenario.overridePlatform?.(phone) });

void services.settingsRestored.then(async () => {
  if (scenarioName) services.settings.updateSettings({ tourCompleted: true });
  if (hasLongNames) {
    services.connections.renameDevice('Maximiliana Wolfeschlegelstein');
    services.connections.host.renameSession('Year 5 music on Wednesday, 4B');
  }
  await scenario.runSteps?.({ ...network, services });
  document.documentElement.dataset.scenario = 'ready';
});
