import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 700;

/**
 * Reloads once the database is idle. A settings write is a chain of messages to SQLite's worker
 * that shows nowhere, and a scripted reload is fast enough to overtake it.
 */
export async function relaunchApp(page: Page) {
  await page.evaluate(
    (idleDurationMs) =>
      new Promise((resolve) => {
        const { postMessage } = Worker.prototype;
        let timer = setTimeout(resolve, idleDurationMs);
        Worker.prototype.postMessage = function (...args: unknown[]) {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleDurationMs);
          Reflect.apply(postMessage, this, args);
        };
      }),
    IDLE_DURATION_MS,
  );
  await page.reload();
}
