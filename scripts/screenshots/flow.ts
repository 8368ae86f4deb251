import type { Page } from '@playwright/test';
import { createTouchscreen, getViewPoint } from '../../test/e2e/touchscreen';

export interface Driver {
  page: Page;
  tapViews: (...testIDs: string[]) => Promise<void>;
  /** `yRatio` is measured from the view's top. */
  holdView: (testID: string, yRatio?: number) => Promise<void>;
  releaseViews: () => Promise<void>;
}

export type Step = (driver: Driver) => Promise<void>;

export interface ScreenState {
  name: string;
  /** Runs once, and leads here from the previous state of the flow. */
  runSteps?: Step;
  /** Runs before each picture, for what a resize or a timeout ends: held notes and toasts. */
  prepareCapture?: Step;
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

export async function createDriver(page: Page): Promise<Driver> {
  const touchscreen = await createTouchscreen(page);
  let isTouching = false;

  return {
    page,
    async tapViews(...testIDs) {
      for (const testID of testIDs) {
        await page.getByTestId(testID).first().tap();
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
    },
    async holdView(testID, yRatio = 0.5) {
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
export function createTapStep(...testIDs: string[]): Step {
  return (driver) => driver.tapViews(...testIDs);
}

/** Returns the step that puts a finger on each view. */
export function createHoldStep(...testIDs: string[]): Step {
  return async (driver) => {
    for (const testID of testIDs) await driver.holdView(testID);
  };
}

/** Returns the step that opens Setup, taps each view in it and closes it. */
export function createSetupStep(...testIDs: string[]): Step {
  return createTapStep('setup-button', ...testIDs, 'close-button');
}
