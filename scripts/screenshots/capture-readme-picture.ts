import type { Browser } from '@playwright/test';
import path from 'node:path';
import type { SimulatedApp } from '../../test/e2e/simulated-app';
import { REPOSITORY_ROOT } from '../repository-root';
import { LANDSCAPE_PHONE } from './displays';
import { ANIMATION_DURATION_MS, createDriver } from './flow';

/** Saves Play with chord I held in first inversion and a finger on the upper A. */
export async function captureReadmePicture(browser: Browser, app: SimulatedApp): Promise<void> {
  const page = await browser.newPage({
    hasTouch: true,
    viewport: LANDSCAPE_PHONE,
    deviceScaleFactor: 1.5,
  });
  const driver = await createDriver(page);
  await app.openScenario(page, 'play', { insets: { top: 13, right: 21, bottom: 21, left: 21 } });
  await driver.tapViews('inversion-up');
  await driver.holdView('chord-pad-1');
  await driver.holdView('strip-cell-12', 0.37);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(REPOSITORY_ROOT, 'docs/images/play.png') });
}
