import { expect, test } from '@playwright/test';
import { findAxeViolations } from './find-axe-violations';
import { relaunchApp } from './relaunch-app';

test.use({ viewport: { width: 1180, height: 820 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/setup');
  await page.getByTestId('setup-screen').waitFor();
});

test('a choice is still there after a relaunch', async ({ page }) => {
  await page.getByTestId('scale-option-dorian').click();

  await relaunchApp(page);

  await expect(page.getByTestId('scale-option-dorian')).toBeChecked();
});

test('Space picks the focused option', async ({ page }) => {
  await page.getByTestId('key-option-7').press('Space');

  await expect(page.getByTestId('key-option-7')).toBeChecked();
});

test('an arrow key moves the tempo slider by 5 BPM', async ({ page }) => {
  await page.getByRole('slider', { name: 'Tempo' }).press('ArrowRight');

  await expect(page.getByTestId('tempo-value')).toHaveText('125');
});

test('a click in the middle of the tempo slider sets the middle tempo', async ({ page }) => {
  await page.getByTestId('tempo-slider').click();

  await expect(page.getByTestId('tempo-value')).toHaveText('140');
});

test.describe('with a touchscreen', () => {
  test.use({ hasTouch: true });

  test('a tap in the middle of the tempo slider sets the middle tempo', async ({ page }) => {
    await page.getByTestId('tempo-slider').tap();

    await expect(page.getByTestId('tempo-value')).toHaveText('140');
  });
});

test('the tempo slider follows the window after a resize', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 820 });

  await page.getByTestId('tempo-slider').click();

  await expect(page.getByTestId('tempo-value')).toHaveText('140');
});

test('Escape closes one sheet at a time, also from the search field', async ({ page }) => {
  await page.getByTestId('instrument-button').click();

  await page.getByTestId('sound-search').press('Escape');
  await expect(page.getByTestId('setup-screen')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('close-button')).toHaveCount(0);
});

test('Setup keeps its scroll position while a sound is picked', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByTestId('instrument-button').scrollIntoViewIfNeeded();
  await page.getByTestId('instrument-button').click();
  await page.getByTestId('favorite-sound-12').click();

  await page.getByTestId('back-button').click();

  await expect(page.getByRole('button', { name: /^Marimba/ })).toBeInViewport();
});

test('every control is at least 44 pt on a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const controls = page
    .getByTestId('setup-screen')
    .locator('[role=radio], [role=switch], [role=slider], [role=button]');

  const getSmallestSide = () =>
    controls.evaluateAll((elements: HTMLElement[]) =>
      Math.min(...elements.flatMap((element) => [element.offsetWidth, element.offsetHeight])),
    );

  await expect.poll(getSmallestSide).toBe(44);
});

test('axe finds no violation on Setup', async ({ page }) => {
  expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
});

for (const query of ['', 'guitar', 'kazoo']) {
  test(`axe finds no violation on the sound list for the search "${query}"`, async ({ page }) => {
    await page.getByTestId('instrument-button').click();
    await page.getByTestId('sound-search').fill(query);

    expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
  });
}
