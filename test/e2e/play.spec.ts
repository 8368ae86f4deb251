import { expect, test } from '@playwright/test';
import {
  clearSourceLog,
  getAudibleNotes,
  getOnsets,
  getOutputPeak,
  waitForSilence,
} from './audio-probe';
import {
  getLitCellIndices,
  getMonitoredNoteNames,
  LANDSCAPE_PHONE,
  openMidiMonitor,
  openPlay,
} from './play-page';
import { relaunchApp } from './relaunch-app';
import { createTouchscreen, getViewPoint } from './touchscreen';

test.use({ viewport: LANDSCAPE_PHONE, hasTouch: true });
test.beforeEach(({ page }) => openPlay(page));

test('acceptance check 2: a slide in C Pentatonic Major sounds only C, D, E, G and A', async ({
  page,
}) => {
  const { pressFinger, tapView } = await createTouchscreen(page);
  await tapView('setup-button');
  await page.getByTestId('scale-option-pentatonicMajor').tap();
  await page.getByTestId('close-button').tap();

  const finger = await pressFinger(await getViewPoint(page, 'strip', 0));
  for (let step = 1; step <= 33; step += 1)
    await finger.moveTo(await getViewPoint(page, 'strip', step / 33));
  await finger.lift();
  await openMidiMonitor(page);

  await expect
    .poll(() => getMonitoredNoteNames(page))
    .toEqual('C4 D4 E4 G4 A4 C5 D5 E5 G5 A5 C6'.split(' '));
});

test('acceptance check 3: the MIDI monitor reads 0 at the bottom of the strip and 127 at its top', async ({
  page,
}) => {
  const { pressFinger } = await createTouchscreen(page);
  await openMidiMonitor(page);

  const finger = await pressFinger(await getViewPoint(page, 'strip', 0.1, 0.99));
  await expect(page.getByTestId('monitor-note')).toHaveCount(1);
  await expect(page.getByTestId('modulation-value')).toHaveText('0');
  await finger.lift();

  await pressFinger(await getViewPoint(page, 'strip', 0.1, 0.01));
  await expect(page.getByTestId('modulation-value')).toHaveText('127');
});

test('acceptance check 4: pad I in first inversion sounds and lights E4, G4 and C5', async ({
  page,
}) => {
  const { pressFinger, tapView } = await createTouchscreen(page);
  await tapView('inversion-up');

  await pressFinger('chord-pad-1');

  await expect.poll(() => getAudibleNotes(page, 74)).toEqual([64, 67, 72]);
  await expect.poll(() => getLitCellIndices(page)).toEqual([2, 4, 7]);
});

test('acceptance check 5: Arp Up at 1/8 and 120 BPM ascends every 250 ms, and stops on release', async ({
  page,
}) => {
  const { pressFinger, tapView } = await createTouchscreen(page);
  await openMidiMonitor(page);
  await tapView('arp-button');
  await clearSourceLog(page);

  const finger = await pressFinger('chord-pad-1');
  await page.getByTestId('monitor-note').nth(7).waitFor({ state: 'attached' });
  await finger.lift();

  await waitForSilence(page);
  const { frames, sampleRate } = await getOnsets(page);
  const onsetsMs = frames.map((frame) => Math.round(((frame - frames[0]) / sampleRate) * 1000));
  expect(onsetsMs.slice(0, 8)).toEqual([0, 250, 500, 750, 1000, 1250, 1500, 1750]);
  expect((await getMonitoredNoteNames(page)).slice(0, 8)).toEqual(
    'C4 E4 G4 C4 E4 G4 C4 E4'.split(' '),
  );
});

test('acceptance check 12: changing the key stops a held note', async ({ page }) => {
  const { pressFinger, tapView } = await createTouchscreen(page);
  await tapView('setup-button');
  await pressFinger('strip-cell-0');
  await expect.poll(() => getAudibleNotes(page, 70)).toEqual([60]);

  await tapView('key-option-2');

  await expect(page.getByTestId('strip-cell-0')).toHaveAccessibleName('D, degree 1');
  await waitForSilence(page);
  await expect.poll(() => getLitCellIndices(page)).toEqual([]);
});

test('ten fingers work at once across the strip, a pad and a button', async ({ page }) => {
  const { pressFinger, tapView } = await createTouchscreen(page);
  for (let cellIndex = 7; cellIndex < 15; cellIndex += 1)
    await pressFinger(`strip-cell-${cellIndex}`);
  await pressFinger('chord-pad-1');

  await tapView('inversion-up');

  await expect.poll(() => getLitCellIndices(page)).toEqual([2, 4, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test('when the system cancels nine fingers, everything ends', async ({ page }) => {
  const { pressFinger, cancelAllTouches } = await createTouchscreen(page);
  for (let cellIndex = 0; cellIndex < 9; cellIndex += 1)
    await pressFinger(`strip-cell-${cellIndex}`);
  await expect.poll(() => getOutputPeak(page)).toBeGreaterThan(0.05);

  await cancelAllTouches();

  await waitForSilence(page);
  await expect.poll(() => getLitCellIndices(page)).toEqual([]);
});

test('a live note starts at the current audio time, before anything is rendered', async ({
  page,
}) => {
  const { pressFinger } = await createTouchscreen(page);
  await page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    const cell = document.querySelector('[data-testid=strip-cell-3]');
    AudioBufferSourceNode.prototype.start = function (time = 0, ...rest) {
      document.body.dataset.firstStart ??= JSON.stringify({
        isAhead: time > this.context.currentTime + 0.001,
        isCellLit: cell?.ariaPressed === 'true',
      });
      start.call(this, time, ...rest);
    };
  });

  await pressFinger('strip-cell-3');

  await expect(page.locator('body')).toHaveAttribute(
    'data-first-start',
    '{"isAhead":false,"isCellLit":false}',
  );
});

test('a tap plays its cell once', async ({ page }) => {
  await openMidiMonitor(page);

  await page.getByTestId('strip-cell-0').tap();
  await page.getByTestId('strip-cell-1').click();

  await expect.poll(() => getMonitoredNoteNames(page)).toEqual(['C4', 'D4']);
});

test('a mouse released outside the window leaves no note sounding', async ({ page }) => {
  await page.getByTestId('strip-cell-3').hover();
  await page.mouse.down();
  await page.mouse.move(-50, -50);
  await expect.poll(() => getLitCellIndices(page)).toEqual([0]);

  await page.mouse.up();

  await expect.poll(() => getLitCellIndices(page)).toEqual([]);
});

test('a pen’s pressure sets the velocity, and a mouse plays 100', async ({ page }) => {
  await openMidiMonitor(page);
  const session = await page.context().newCDPSession(page);
  const pen = {
    ...(await getViewPoint(page, 'strip-cell-0')),
    pointerType: 'pen',
    button: 'left',
    clickCount: 1,
  } as const;

  await session.send('Input.dispatchMouseEvent', { ...pen, type: 'mousePressed', force: 1 });
  await session.send('Input.dispatchMouseEvent', { ...pen, type: 'mouseReleased' });
  await page.getByTestId('strip-cell-1').click();

  await expect(page.getByTestId('monitor-note')).toHaveText([/velocity 100/i, /velocity 127/i]);
});

test('a chosen chord quality is there after a relaunch', async ({ page }) => {
  await page.getByTestId('quality-button-5').tap();
  await page.getByTestId('quality-option-dominant7').tap();
  await expect(page.getByTestId('chord-pad-5')).toContainText('G7');

  await relaunchApp(page);

  await expect(page.getByTestId('chord-pad-5')).toContainText('G7');
});
