import { expect, test } from '@playwright/test';
import { DESKTOP_WINDOW, openPlay } from './play-page';
import { relaunchApp } from './relaunch-app';

test.use({ viewport: DESKTOP_WINDOW });

test('acceptance check 1: the tour appears on a fresh install, and not after Skip and a relaunch', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('tour')).toContainText('Slide along the strip');

  await page.getByTestId('tour-skip').click();
  await expect(page.getByTestId('tour')).toBeHidden();
  await relaunchApp(page);

  await expect(page.getByTestId('strip')).toBeVisible();
  await expect(page.getByTestId('tour')).toBeHidden();
});

test('the whole tour can be taken with the keyboard', async ({ page }) => {
  const tour = page.getByTestId('tour');
  await page.goto('/');
  await expect(tour).toContainText('Slide along');

  for (const key of 'asdf') await page.keyboard.press(key);
  await expect(tour).toContainText('wobble');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(tour).toContainText('Hold a big pad');
  await page.keyboard.press('z');
  await expect(tour).toContainText('Tap Arp');
  await page.keyboard.press('p');
  await page.keyboard.down('z');
  await expect(tour).toContainText('Tap Rec');
  await page.keyboard.up('z');
  for (const key of ['Space', 'a', 's', 'Space']) await page.keyboard.press(key, { delay: 100 });
  await expect(tour).toContainText('That’s your tune');
  await page.keyboard.press('Enter');

  await expect(tour).toBeHidden();
});

test('Help replays the tour', async ({ page }) => {
  await openPlay(page);

  await page.getByTestId('help-button').click();
  await page.getByRole('button', { name: 'Take the Tour' }).click();

  await expect(page.getByTestId('tour')).toContainText('Slide along the strip');
});

test('the gesture hint moves', async ({ page }) => {
  await page.goto('/');
  const firstBox = await page.getByTestId('tour-hint').boundingBox();

  await expect.poll(() => page.getByTestId('tour-hint').boundingBox()).not.toEqual(firstBox);
});

test('under Reduce Motion the gesture hint rests in the middle of the strip', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  const getCenterX = async () => {
    const box = await page.getByTestId('tour-hint').boundingBox();
    return box && box.x + box.width / 2;
  };

  await expect.poll(getCenterX).toBe(DESKTOP_WINDOW.width / 2);
  await page.waitForTimeout(300);

  expect(await getCenterX()).toBe(DESKTOP_WINDOW.width / 2);
});
