import { expect, test, type WebSocketRoute } from '@playwright/test';
import { getLitCellIndices, openPlay } from './play-page';

test('a second window says where the app is, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await openPlay(page);
  const secondPage = await context.newPage();

  await secondPage.goto('/');
  await expect(secondPage.getByTestId('second-window-message')).toBeVisible();
  await page.close();

  await expect(secondPage.getByTestId('strip')).toBeVisible();
  await expect(secondPage.getByText(/couldn’t be opened/)).toBeHidden();
});

test('when the Node process stops, the window says so and still plays', async ({ page }) => {
  const bridges: WebSocketRoute[] = [];
  let isProcessRunning = true;
  await page.routeWebSocket('**/bridge', (bridge) =>
    isProcessRunning ? bridges.push(bridge) : bridge.close(),
  );
  await openPlay(page);
  await expect(page.getByTestId('stopped-process-message')).toBeHidden();

  isProcessRunning = false;
  await Promise.all(bridges.map((bridge) => bridge.close()));
  await expect(page.getByTestId('stopped-process-message')).toBeVisible();
  await page.keyboard.down('a');

  await expect.poll(() => getLitCellIndices(page)).toEqual([0]);
});

test('closing the window during a recording asks first', async ({ page }) => {
  await openPlay(page);
  await page.getByTestId('record-button').click();

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  await expect(page.getByTestId('record-button')).toHaveAttribute('aria-pressed', 'true');
});
