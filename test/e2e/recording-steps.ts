import { expect, type Page } from '@playwright/test';

export const EMPTY_LIST_TEXT = 'No recordings yet — tap Rec on the Play screen.';

export async function playCells(page: Page, cellIndices: number[], durationMs = 120) {
  for (const cellIndex of cellIndices) {
    await page.getByTestId(`strip-cell-${cellIndex}`).click({ delay: durationMs });
  }
}

/** Records the cells as "Sketch 1" and opens Recordings. */
export async function recordSketch(page: Page, cellIndices = [0, 1, 2, 3, 4], durationMs = 120) {
  await page.getByTestId('record-button').click();
  await playCells(page, cellIndices, durationMs);
  await page.getByTestId('record-button').click();
  await page.getByTestId('recordings-button').click();
  await expect(page.getByTestId('recording-row')).toHaveCount(1);
}
