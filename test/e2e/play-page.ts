import type { Page } from '@playwright/test';
import { installAudioProbe } from './audio-probe';

export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const PORTRAIT_PHONE = { width: 390, height: 844 };
export const DESKTOP_WINDOW = { width: 1180, height: 820 };

/** Opens a fresh install, skips its tour, and waits until the audio output runs. */
export async function openPlay(page: Page) {
  await installAudioProbe(page);
  await page.goto('/');
  await page.getByTestId('tour-skip').click();
  await page.waitForFunction(() => window.audioProbe.analyser);
}

export function getLitCellIndices(page: Page) {
  return page
    .getByTestId(/^strip-cell-/)
    .evaluateAll((cells) =>
      cells.flatMap((cell, index) => (cell.ariaPressed === 'true' ? [index] : [])),
    );
}

export async function openMidiMonitor(page: Page) {
  await page.getByTestId('setup-button').click();
  await page.getByTestId('setup-settings-button').click();
  await page.getByRole('button', { name: /^MIDI monitor/ }).click();
}

/** Returns the names of the notes in the open MIDI monitor, oldest first. */
export async function getMonitoredNoteNames(page: Page) {
  const labels = await page
    .getByTestId('monitor-note')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  return labels.map((label) => label.split(',')[0]).reverse();
}
