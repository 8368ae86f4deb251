import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { buildSimulatedApp, serveSimulatedApp } from '../../test/e2e/simulated-app';
import { getBrowserLaunchOptions } from '../browser-launch-options';
import { runCommand } from '../run-command';
import { captureFlow } from './capture-flow';
import { captureReadmePicture } from './capture-readme-picture';
import { DISPLAY_GROUPS } from './displays';
import { PLAY_FLOWS } from './play-flows';
import { SHEET_FLOWS } from './sheet-flows';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { readme: { type: 'boolean' }, 'skip-build': { type: 'boolean' } },
    allowPositionals: true,
  });
  const namePattern = new RegExp(positionals.join('|'));

  if (!values['skip-build']) await buildSimulatedApp();
  const app = await serveSimulatedApp();
  const browser = await chromium.launch(getBrowserLaunchOptions());
  if (values.readme) {
    await captureReadmePicture(browser, app);
  } else {
    for (const flow of [...PLAY_FLOWS, ...SHEET_FLOWS]) {
      for (const displays of DISPLAY_GROUPS) {
        await captureFlow(browser, app, flow, displays, namePattern);
      }
    }
  }
  await browser.close();
  app.closeServer();
});
