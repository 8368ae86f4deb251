import '@expo/metro-runtime';
import { createWindowPlatform } from '../desktop/window/create-window-platform';
import { startApp } from '../src/entry/start-app';
import { openSqliteDatabase } from '../src/platform/open-sqlite-database';
import { isTabletSize } from '../src/screens/play/layout/play-layout';
import type { Platform } from '../src/services/platform';
import { createSystemClock } from '../src/timing/clock';
import { DESKTOP_MESSAGES } from './desktop-messages';
import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios/all-scenarios';
import type { Scenario } from './scenarios/scenario';
import { simulateFontScale } from './simulate-font-scale';
import { createSimulatedNetwork } from './simulated-network';

const query = new URLSearchParams(location.search);
const scenarioName = query.get('scenario');
const hasLongNames = query.get('names') === 'long';

async function runScenario({
  overridePlatform,
  desktopMessage,
  runSteps,
}: Scenario): Promise<void> {
  const clock = createSystemClock();
  const network = createSimulatedNetwork(clock, hasLongNames);
  const device: Platform = {
    ...createWindowPlatform(clock, network.appDevice),
    // A named scenario starts from a fresh install and leaves the stored data alone.
    openDatabase: () => openSqliteDatabase(scenarioName ? ':memory:' : undefined),
    keyboard: null,
    playHapticTick: () => {},
    canHostJam: isTabletSize({ width: innerWidth, height: innerHeight }),
  };
  simulateFontScale();
  const services = startApp(
    { ...device, ...overridePlatform?.(device) },
    desktopMessage && DESKTOP_MESSAGES[desktopMessage],
  );

  await services.settingsRestored;
  if (scenarioName) services.settings.updateSettings({ tourCompleted: true });
  if (hasLongNames) {
    services.connections.renameDevice('Glockenspiel in the music room');
    services.connections.host.renameSession('Year 5 music on Wednesday, 4B');
  }
  await runSteps?.({ ...network, services });
  document.documentElement.dataset.scenario = 'ready';
}

const scenario = scenarioName ? SCENARIOS[scenarioName] : DEFAULT_SCENARIO;
if (!scenario) {
  const scenarioNames = Object.keys(SCENARIOS).join(', ');
  throw new RangeError(`scenario must be one of ${scenarioNames}; received ${scenarioName}`);
}
// The router has already read the URL, so the scenario's route needs a new page load.
const needsRedirect = location.pathname === '/' && scenario.path !== '/';
if (needsRedirect) location.replace(scenario.path + location.search);
else void runScenario(scenario);
