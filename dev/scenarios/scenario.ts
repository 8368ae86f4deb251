import type { Services } from '../../src/services/create-services';
import type { Platform } from '../../src/services/platform';
import type { SimulatedNetwork } from '../simulated-network';

export interface Simulation extends SimulatedNetwork {
  services: Services;
}

export type DesktopMessage = 'secondWindow' | 'stoppedProcess';

export interface Scenario {
  /** The route that shows the state. */
  path: string;
  /** Returns the parts of the simulated device to replace, before the app starts. */
  overridePlatform?: (platform: Platform) => Partial<Platform>;
  /** A message of the desktop window, drawn above the app. */
  desktopMessage?: DesktopMessage;
  /** Runs once the settings are restored, and resolves when the state is reached. */
  runSteps?: (simulation: Simulation) => Promise<void>;
}

const POLL_INTERVAL_MS = 50;

export async function waitUntil(isReached: () => boolean): Promise<void> {
  while (!isReached()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
