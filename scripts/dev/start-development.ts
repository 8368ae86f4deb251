import getPort from 'get-port';
import { openAppWindow } from '../../desktop/node/app-window';
import { DESKTOP_PORT, DESKTOP_URL } from '../../desktop/node/desktop-address';
import { startDesktopServer } from '../../desktop/node/desktop-server';
import { attachNetworkBridge } from '../../desktop/node/network/network-bridge';
import { runCommand } from '../run-command';
import { createMetroProxy } from './metro-proxy';
import { startPhoneMetro, startWorkspaceMetro } from './metro-server';

const PREFERRED_PHONE_PORT = 8081;

runCommand(async () => {
  const phonePort = await getPort({ port: PREFERRED_PHONE_PORT });
  const desktopMetroPort = await getPort({ host: '127.0.0.1' });
  await startDesktopServer({
    port: DESKTOP_PORT,
    attachBridge: attachNetworkBridge,
    async createContentHandler() {
      await Promise.all([
        startWorkspaceMetro('desktop', desktopMetroPort),
        startPhoneMetro(phonePort),
      ]);
      return createMetroProxy(desktopMetroPort);
    },
  });

  console.log(`\nDesktop app:      ${DESKTOP_URL} (the first load takes about a minute)`);
  console.log(`Phone dev server: http://localhost:${phonePort} (for a development build)`);
  console.log('Press Ctrl+C to stop.\n');
  openAppWindow();
});
