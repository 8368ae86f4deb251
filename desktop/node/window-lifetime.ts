import type { EventEmitter } from 'node:events';

/** Long enough for a page to reload on a busy machine. */
const RECONNECT_TIMEOUT_MS = 10_000;

/**
 * Calls `onClose` when the window has closed. The browser's exit alone does not tell: on macOS it
 * outlives its last window, and it exits at once when it hands the window to a running browser.
 * Every window holds a connection to `bridge`, so that decides.
 */
export function watchWindowClose(
  browser: EventEmitter,
  bridge: EventEmitter,
  onClose: () => void,
): void {
  let connectionCount = 0;
  let hasConnected = false;
  let hasWindowProcessExited = false;
  let timeout: NodeJS.Timeout | undefined;

  function updateTimeout(): void {
    clearTimeout(timeout);
    if (connectionCount > 0) return;
    timeout = setTimeout(onClose, hasWindowProcessExited ? 0 : RECONNECT_TIMEOUT_MS);
  }

  browser.once('exit', (exitCode: number | null) => {
    const hasFailedToStart = !hasConnected && exitCode !== 0;
    if (hasFailedToStart) return;
    // A process that exits before any window connects has only handed the window over.
    hasWindowProcessExited = hasConnected;
    updateTimeout();
  });
  bridge.on('connection', (webSocket: EventEmitter) => {
    hasConnected = true;
    connectionCount += 1;
    updateTimeout();
    webSocket.once('close', () => {
      connectionCount -= 1;
      updateTimeout();
    });
  });
}
