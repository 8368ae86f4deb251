import { expect, test } from '@playwright/test';
import { getAudibleNotes, installAudioProbe } from './audio-probe';

test("the page has the app's title", async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveTitle('Music Instrument Theory');
});

test('the page is cross-origin isolated', async ({ page }) => {
  await page.goto('/');

  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
});

test('the page starts with no error', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await page.goto('/', { waitUntil: 'networkidle' });

  expect(errors).toEqual([]);
});

test('the first press sounds although the piano has not loaded', async ({ page }) => {
  await installAudioProbe(page);
  await page.route('**/piano.*.bin', () => {});
  await page.goto('/');

  await page.getByTestId('strip-cell-0').hover({ force: true });
  await page.mouse.down();

  await expect.poll(() => getAudibleNotes(page, 70)).toEqual([60]);
});
