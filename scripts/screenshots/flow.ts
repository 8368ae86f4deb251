import type { Page } from '@playwright/test';
import { createTouchscreen, getViewPoint } from '../../test/e2e/touchscreen';

export type Driver = Awaited<ReturnType<typeof createDriver>>;

export interface ScreenState {
  name: string;
  /** Runs once, and leads here from the previous state of the flow. */
  runSteps?: (driver: Driver) => Promise<unknown>;
  /** Runs before each picture, for what a resize or a timeout ends: held notes and toasts. */
  prepareCapture?: (driver: Driver) => Promise<unknown>;
  /** The most pictures to take while scrolling down the open sheet. The default is 1. */
  maxPageCount?: number;
}

/** States that are reached in order, on one page load. */
export interface Flow {
  /** A name in `dev/scenarios`. */
  scenario: string;
  hasLongNames?: boolean;
  states: ScreenState[];
}

/** Longer than any entrance, exit or release animation. */
export const ANIMATION_DURATION_MS = 350;

export async function createDriver(page: Page) {
  const touchscreen = await createTouchscreen(page);
  let isTouching = false;

  return {
    page,
    async tapViews(...testIDs: string[]) {
      for (const testID of testIDs) {
        await page.getByTestId(testID).first().tap();
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
    },
    /** `yRatio` is measured from the view's top. */
    async holdView(testID: string, yRatio = 0.5) {
      isTouching = true;
      await touchscreen.pressFinger(await getViewPoint(page, testID, 0.5, yRatio));
    },
    async releaseViews() {
      if (isTouching) await touchscreen.cancelAllTouches();
      isTouching = false;
    },
  };
}

/** Returns the step that taps each view in turn. */
export function createTapStep(...testIDs: string[]) {
  return (driver: Driver) => driver.tapViews(...testIDs);
}

/** Returns the step that puts a finger on each view. */
export function createHoldStep(...testIDs: string[]) {
  return async (driver: Driver) => {
    for (const testID of testIDs) await driver.holdView(testID);
  };
}

/** Returns the step that opens Setup, taps each view in it and closes it. */
export function createSetupStep(...testIDs: string[]) {
  return createTapStep('setup-button', ...testIDs, 'close-button');
}
