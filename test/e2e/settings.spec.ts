import { expect, test } from '@playwright/test';
import { findAxeViolations } from './find-axe-violations';

test.use({ viewport: { width: 1180, height: 820 } });

for (const screenName of ['settings', 'about', 'licenses', 'midi-monitor']) {
  test(`axe finds no violation on /${screenName}`, async ({ page }) => {
    await page.goto(`/${screenName}`);
    await page.getByTestId(`${screenName}-screen`).waitFor();

    expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
  });
}

test('the desktop has no haptics switch', async ({ page }) => {
  await page.goto('/settings');

  await expect(page.getByTestId('latency-option-low')).toBeChecked();
  await expect(page.getByTestId('haptics-switch')).toHaveCount(0);
});

test('About shows the version', async ({ page }) => {
  await page.goto('/settings');

  await page.getByTestId('about-button').click();

  await expect(page.getByTestId('app-version')).toHaveText(/^Version \d+\.\d+\.\d+$/);
});

test('Tab moves into a sheet that has just opened', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('about-button').press('Enter');
  await page.getByTestId('about-screen').waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByTestId('back-button')).toBeFocused();
});

test('a sheet that was the first page loaded closes to Play', async ({ page }) => {
  await page.goto('/licenses');

  await page.getByTestId('close-button').click();

  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('strip')).toBeVisible();
});
