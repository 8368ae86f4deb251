import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '../../desktop/node/desktop-address';
import { createBuildContentHandler } from '../../desktop/node/build-content';
import { spawnExpo } from '../../scripts/expo/expo-process';
import { REPOSITORY_ROOT } from '../../scripts/repository-root';

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');

interface ScenarioOptions {
  hasLongNames?: boolean;
  insets?: { top?: number; right?: number; bottom?: number; left?: number };
}

export async function buildSimulatedApp() {
  const expo = spawnExpo(DEV_DIRECTORY, ['export', '--platform=web', '--output-dir=build']);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export of dev/ exited with code ${exitCode}`);
}

/** Serves the last build of the dev entry on a free loopback port. */
export async function serveSimulatedApp() {
  const { handleRequest } = createBuildContentHandler(path.join(DEV_DIRECTORY, 'build'));
  const server = createServer(handleRequest).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** Resolves when the scenario has reached its state. */
    async openScenario(page: Page, name: string, { hasLongNames, insets }: ScenarioOptions = {}) {
      if (insets) {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      }
      const query = `scenario=${name}${hasLongNames ? '&names=long' : ''}`;
      await page.goto(`http://${LOOPBACK_ADDRESS}:${port}/?${query}`, { waitUntil: 'commit' });
      await page.locator('html[data-scenario=ready]').waitFor({ state: 'attached' });
    },
    closeServer: () => void server.close(),
  };
}

export type SimulatedApp = Awaited<ReturnType<typeof serveSimulatedApp>>;
