import type { Page } from '@playwright/test';
import axe from 'axe-core';

const STILL_FRAME_COUNT = 20;

/**
 * Contrast is measured with opacity, so fades must have ended. A sheet starts its fade some frames
 * after it is opened, and a spinner never ends.
 */
function waitUntilStill(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    const isFading = (animation: Animation) =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
    for (let frameCount = 0; frameCount < requiredFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      if (document.getAnimations().some(isFading)) frameCount = 0;
    }
  }, STILL_FRAME_COUNT);
}

/** Returns each violation within `selector` as its rule and the elements that break it. */
export async function findAxeViolations(page: Page, selector = 'html'): Promise<string[]> {
  await page.evaluate(axe.source);
  await waitUntilStill(page);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(selector)})`,
  );
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ target }) => target).join(', ')}`,
  );
}
