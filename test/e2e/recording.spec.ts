import { expect, test, type Page } from '@playwright/test';
import { parseMidi } from 'midi-file';
import { readFileSync } from 'node:fs';
import { getAudibleNotes, waitForSilence } from './audio-probe';
import { findAxeViolations } from './find-axe-violations';
import { LANDSCAPE_PHONE, openPlay } from './play-page';
import { EMPTY_LIST_TEXT, recordSketch } from './recording-steps';
import { createTouchscreen, getViewPoint } from './touchscreen';

test.use({ viewport: LANDSCAPE_PHONE });

test.beforeEach(({ page }) => openPlay(page));

/** Drags across an element between two fractions of its width. */
async function dragAcross(page: Page, testID: string, startFraction: number, endFraction: number) {
  await page.getByTestId(testID).hover();
  const { x, y, width, height } = (await page.getByTestId(testID).boundingBox())!;
  await page.mouse.move(x + width * startFraction, y + height * 0.8);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height * 0.8, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 6: Rec, five notes and Rec give one "Sketch 1" with 5 notes', async ({
  page,
}) => {
  await recordSketch(page);

  await expect(page.getByTestId('recording-row')).toContainText(/Sketch 1[^]* 5 notes/);
});

test('acceptance check 7: exporting Sketch 1 saves a .mid file with its 5 notes', async ({
  page,
}) => {
  await recordSketch(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-midi-button').click(),
  ]);

  const { tracks } = parseMidi(readFileSync(await download.path()));
  const notes = tracks[0].flatMap((event) => (event.type === 'noteOn' ? [event.noteNumber] : []));
  expect(download.suggestedFilename()).toBe('Sketch 1.mid');
  expect(notes).toEqual([60, 62, 64, 65, 67]);
});

test('acceptance check 8: Rec twice says "Nothing recorded." and lists nothing', async ({
  page,
}) => {
  await page.getByTestId('record-button').click();
  await page.getByTestId('record-button').click();

  await expect(page.getByText('Nothing recorded.')).toBeVisible();
  await page.getByTestId('recordings-button').click();
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test('a name given after a long press is there after a relaunch', async ({ page }) => {
  await recordSketch(page, [0]);
  await page.getByTestId('recording-row').click({ delay: 800 });
  await page.getByRole('textbox', { name: 'Name' }).fill("Étude ♭7 🎹 '); DROP TABLE");
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();

  await page.reload();

  await expect(page.getByTestId('recording-row')).toContainText("Étude ♭7 🎹 '); DROP TABLE");
});

test('Keep editing returns the focus to the name', async ({ page }) => {
  await recordSketch(page, [0]);
  await page.getByTestId('recording-menu-button').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Chorus');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('a swipe asks, plays nothing, and then deletes', async ({ page }) => {
  await recordSketch(page, [0]);

  await dragAcross(page, 'recording-row', 0.9, 0.3);
  await expect(page.getByText('Delete “Sketch 1”?')).toBeVisible();
  await expect(page.getByTestId('timeline')).toHaveCount(0);
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test.describe('with a touchscreen', () => {
  test.use({ hasTouch: true });

  test('a finger on a row scrolls the list', async ({ page }) => {
    await page.setViewportSize({ width: 667, height: 240 });
    await recordSketch(page, [0]);
    await page.getByTestId('keep-recent-button').click({ trial: true });
    const point = await getViewPoint(page, 'recording-row', 0.5, 0.5);

    const finger = await (await createTouchscreen(page)).pressFinger(point);
    for (const distance of [20, 40, 60, 80])
      await finger.moveTo({ ...point, y: point.y - distance });
    await finger.lift();

    await expect(page.getByTestId('recording-row')).toBeInViewport({ ratio: 1 });
  });
});

test('an opened recording scrolls its controls into a short window', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 320 });
  await recordSketch(page, [0]);

  await page.getByRole('button', { name: 'Play Sketch 1' }).click();

  await expect(page.getByTestId('play-along-button')).toBeInViewport({ ratio: 1 });
});

test('playback sounds the recorded note while the playhead moves', async ({ page }) => {
  await recordSketch(page, [5], 1500);
  await waitForSilence(page);

  await page.getByTestId('recording-row').click();
  await page.getByTestId('loop-button').click();

  await expect.poll(() => getAudibleNotes(page, 72), { intervals: [100] }).toEqual([69]);
  const getPlayheadX = async () => (await page.getByTestId('playhead').boundingBox())!.x;
  await expect.poll(getPlayheadX).not.toBe(await getPlayheadX());
});

test('dragging on the timeline moves the playhead there', async ({ page }) => {
  await recordSketch(page, [0], 1500);
  await page.getByTestId('recording-row').click();
  await page.getByTestId('loop-button').click();
  await page.getByRole('button', { name: 'Pause Sketch 1' }).click();

  await dragAcross(page, 'timeline', 0.1, 0.75);

  const timeline = (await page.getByTestId('timeline').boundingBox())!;
  await expect
    .poll(async () => (await page.getByTestId('playhead').boundingBox())!.x - timeline.x)
    .toBeCloseTo(timeline.width * 0.75, -1);
  await expect(page.getByTestId('timeline')).not.toHaveAttribute('aria-valuenow', '0');
});

test('axe finds no violation in the empty list', async ({ page }) => {
  await page.getByTestId('chord-pad-1').click();
  await page.getByTestId('recordings-button').click();
  await page.getByTestId('keep-recent-button').waitFor();
  await page.getByText(EMPTY_LIST_TEXT).waitFor();

  expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
});

test('axe finds no violation in the player', async ({ page }) => {
  await page.getByTestId('chord-pad-1').click({ delay: 200 });
  await page.getByTestId('recordings-button').click();
  await page.getByTestId('keep-recent-button').click();
  await page.getByTestId('recording-row').click();
  await page.getByTestId('timeline').waitFor();

  expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
});

test('axe finds no violation in a recording’s menu', async ({ page }) => {
  await recordSketch(page, [0]);
  await page.getByTestId('recording-menu-button').click();
  await page.getByRole('menu').waitFor();

  expect(await findAxeViolations(page, '[role=dialog]')).toEqual([]);
});
