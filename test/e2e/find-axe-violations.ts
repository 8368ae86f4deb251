import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Returns each violation within `selector` as its rule and the elements that break it. */
export async function findAxeViolations(page: Page, selector = 'html'): Promise<string[]> {
  // Contrast is measured with opacity, so fades must have ended. A spinner never ends.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(selector)})`,
  );
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ target }) => target).join(', ')}`,
  );
}
