import type { Browser, Page } from '@playwright/test';
import path from 'node:path';
import type { SimulatedApp } from '../../test/e2e/simulated-app';
import { REPOSITORY_ROOT } from '../repository-root';
import {
  applyDisplay,
  formatDisplayName,
  LANDSCAPE_PHONE,
  shrinkTextsToFit,
  type Display,
} from './displays';
import { ANIMATION_DURATION_MS, createDriver, type Flow, type ScreenState } from './flow';

/** Chromium paints newly scrolled-in content a few frames late. */
const PAINT_DURATION_MS = 150;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

/** Saves each picture of `flow` on `displays` whose name matches `namePattern`. */
export async function captureFlow(
  browser: Browser,
  app: SimulatedApp,
  { scenario, hasLongNames, states }: Flow,
  displays: Display[],
  namePattern: RegExp,
): Promise<void> {
  const getDisplays = (state: ScreenState): Display[] =>
    displays.filter((display) => namePattern.test(formatPictureName(state, display)));
  const lastStateIndex = states.findLastIndex((state) => getDisplays(state).length > 0);
  if (lastStateIndex === -1) return;

  const page = await browser.newPage({ hasTouch: true, viewport: displays[0] });
  const session = await page.context().newCDPSession(page);
  const driver = await createDriver(page);
  await app.openScenario(page, scenario, { hasLongNames });

  async function showDisplay(display: Display): Promise<void> {
    await applyDisplay(page, session, display);
    await waitForOpenSheet(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  for (const state of states.slice(0, lastStateIndex + 1)) {
    if (state.runSteps) {
      // At this size every control is on Play, and stays reachable beside a sheet.
      await showDisplay(LANDSCAPE_PHONE);
      await state.runSteps(driver);
    }
    for (const display of getDisplays(state)) {
      await showDisplay(display);
      if (state.prepareCapture) {
        await state.prepareCapture(driver);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await shrinkTextsToFit(page, display);
      await capturePages(page, formatPictureName(state, display), state.maxPageCount ?? 1);
      await driver.releaseViews();
    }
  }
  await page.close();
}

/** A sheet's first render is deferred, so on a busy machine it comes long after its route. */
async function waitForOpenSheet(page: Page): Promise<void> {
  if (new URL(page.url()).pathname !== '/') await page.getByTestId('close-button').waitFor();
}

function formatPictureName(state: ScreenState, display: Display): string {
  return `${state.name}_${formatDisplayName(display)}`;
}

async function capturePages(page: Page, pictureName: string, maxPageCount: number): Promise<void> {
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex++) {
    const isLastPage = maxPageCount === 1 || (await scrollSheetToPage(page, pageIndex));
    const suffix = maxPageCount === 1 ? '' : `_${String(pageIndex + 1).padStart(2, '0')}`;
    if (pageIndex > 0) await page.waitForTimeout(PAINT_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${pictureName}${suffix}.png`) });
    if (isLastPage) break;
  }
  console.log(pictureName);
}

/** Returns whether the end of the open sheet is now in view. */
function scrollSheetToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.locator('[role=dialog] div').evaluateAll((views, index) => {
    const scrollView = views.find((view) => getComputedStyle(view).overflowY === 'auto');
    if (!scrollView) return true;
    const { clientHeight, scrollHeight } = scrollView;
    const scrollOffset = index * clientHeight * 0.9;
    scrollView.scrollTop = scrollOffset;
    return scrollOffset + clientHeight >= scrollHeight;
  }, pageIndex);
}
