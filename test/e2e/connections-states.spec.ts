import { expect, test, type Page } from '@playwright/test';
import { CONNECTION_SCENARIOS } from '../../dev/scenarios/all-scenarios';
import { findAxeViolations } from './find-axe-violations';
import { buildSimulatedApp, serveSimulatedApp, type SimulatedApp } from './simulated-app';

const BUILD_TIMEOUT_MS = 10 * 60_000;
const SMALLEST_PHONE = { width: 320, height: 568 };

let simulatedApp: SimulatedApp;

test.use({ viewport: SMALLEST_PHONE });
test.describe.configure({ timeout: 120_000 });

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await buildSimulatedApp();
  simulatedApp = await serveSimulatedApp();
});

test.afterAll(() => simulatedApp.closeServer());

/** Returns the texts on the screen that reach past a side of the window. */
function findClippedTexts(page: Page) {
  return page
    .getByTestId('connections-screen')
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
        .map((text) => text.textContent),
    );
}

for (const name of Object.keys(CONNECTION_SCENARIOS)) {
  test(`${name} is accessible and fits the smallest phone with long names`, async ({ page }) => {
    await simulatedApp.openScenario(page, name, { hasLongNames: true });
    await expect(page.getByTestId('connections-screen')).toBeVisible();

    expect(await findAxeViolations(page)).toEqual([]);
    expect(await findClippedTexts(page)).toEqual([]);
  });
}

test('the address form stays usable in the space above an on-screen keyboard', async ({ page }) => {
  await simulatedApp.openScenario(page, 'join-hosts');
  await page.getByTestId('join-address').click();
  await page.setViewportSize({ ...SMALLEST_PHONE, height: 300 });

  await expect(page.getByTestId('join-address-field')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('192.168.1.20');
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('jam-joined')).toContainText('Room 4 jam');
});

test('the address field has the focus as soon as its dialog is in the page', async ({ page }) => {
  await simulatedApp.openScenario(page, 'join-hosts');

  const focusedTestId = await page
    .getByTestId('join-address')
    .evaluate(async (row: HTMLElement) => {
      row.click();
      while (!document.querySelector('input')) await new Promise(requestAnimationFrame);
      return document.activeElement?.getAttribute('data-testid');
    });

  expect(focusedTestId).toBe('join-address-field');
});

test('closing the address dialog returns the focus to its row', async ({ page }) => {
  await simulatedApp.openScenario(page, 'join-hosts');
  await page.getByTestId('join-address').click();

  await page.getByTestId('join-address-field').press('Escape');

  await expect(page.getByTestId('join-address')).toBeFocused();
});

test('acceptance check 9: the app plays and records after the permission is denied', async ({
  page,
}) => {
  await simulatedApp.openScenario(page, 'permission-denied');
  await expect(page.getByText('Local network access is off.')).toBeVisible();
  await expect(page.getByTestId('connection-mode-off')).toBeChecked();
  await page.getByTestId('close-button').click();

  await page.getByTestId('record-button').click();
  await page.getByTestId('strip-cell-4').click();
  await page.getByTestId('record-button').click();
  await page.getByTestId('recordings-button').click();

  await expect(page.getByTestId('recording-row')).toContainText('1 note');
});
