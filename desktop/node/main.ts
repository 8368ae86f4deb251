import { parseArgs } from 'node:util';
import { runCommand } from '../../scripts/run-command';
import { openAppWindow } from './app-window';
import { createBuildContentHandler } from './build-content';
import { DESKTOP_PORT, DESKTOP_URL } from './desktop-address';
import { BUILD_DIRECTORY, buildIfOutdated } from './desktop-build';
import { startDesktopServer } from './desktop-server';
import { attachNetworkBridge } from './network/network-bridge';
import { watchWindowClose } from './window-lifetime';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'no-window': { type: 'boolean' } } });
  const { bridge } = await startDesktopServer({
    port: DESKTOP_PORT,
    attachBridge: attachNetworkBridge,
    async createContentHandler() {
      await buildIfOutdated();
      return createBuildContentHandler(BUILD_DIRECTORY);
    },
  });
  console.log(`Desktop app: ${DESKTOP_URL}`);
  const browser = values['no-window'] ? undefined : openAppWindow();
  if (browser) watchWindowClose(browser, bridge, () => process.exit());
});
