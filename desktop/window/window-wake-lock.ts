/** The browser drops a wake lock when the window is hidden, so it is requested on each return. */
export function acquireWindowWakeLock(): () => void {
  let sentinel: Promise<WakeLockSentinel | void> | undefined;

  function requestWakeLock(): void {
    if (document.hidden) return;
    // The browser refuses in battery saver mode; the screen then sleeps as the user has asked.
    sentinel = navigator.wakeLock.request('screen').catch(console.info);
  }

  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', requestWakeLock);
    void sentinel?.then((wakeLock) => wakeLock?.release());
  };
}
