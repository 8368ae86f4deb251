import { expect, test, type Page } from '@playwright/test';
import { findAxeViolations } from './find-axe-violations';
import { DESKTOP_WINDOW, openPlay, PORTRAIT_PHONE } from './play-page';

async function openProgressions(page: Page) {
  await page.getByTestId('setup-button').click();
  await page.getByTestId('progression-button').click();
  await page.getByTestId('progressions-screen').waitFor();
}

async function openShortcuts(page: Page) {
  await page.keyboard.press('F1');
  await page.getByTestId('shortcut-list').waitFor();
}

async function chooseProgression(page: Page) {
  await openProgressions(page);
  await page.getByRole('radio').first().click();
}

const STATES: Record<string, (page: Page) => Promise<unknown>> = {
  'at rest': async () => {},
  'with a chord and a note held': (page) =>
    Promise.all([page.keyboard.down('z'), page.keyboard.down('s')]),
  'while recording': (page) => page.keyboard.press('Space'),
  'with the quality selector open': (page) => page.getByTestId('quality-button-3').click(),
  'with the Help menu open': (page) => page.getByTestId('help-button').click(),
  'with the progression guide': chooseProgression,
  'under the list of progressions': openProgressions,
  'under the shortcut list': openShortcuts,
};

for (const viewport of [DESKTOP_WINDOW, PORTRAIT_PHONE]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    for (const [stateName, enterState] of Object.entries(STATES)) {
      test(`axe finds no violation on Play ${stateName}`, async ({ page }) => {
        await openPlay(page);
        await enterState(page);

        expect(await findAxeViolations(page)).toEqual([]);
      });
    }

    test('axe finds no violation in any step of the tour', async ({ page }) => {
      await page.goto('/');
      const violations = [];

      for (let step = 1; step <= 5; step += 1) {
        const button = page.getByRole('button', { name: /^(Next|Done)$/ });
        await button.waitFor();
        violations.push(...(await findAxeViolations(page)));
        await button.click();
      }

      expect(violations).toEqual([]);
    });
  });
}
