import { createRoot } from 'react-dom/client';
import { SecondWindowScreen } from './second-window-screen';

const LOCK_NAME = 'app-window';
/** A reloaded page waits a moment for its previous self to release the lock. */
const MESSAGE_DELAY_MS = 500;

/** Resolves once no other window runs the app, whose database only one window can open. */
export async function waitUntilOnlyWindow(): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const messageRoot = createRoot(container);
  const messageTimer = setTimeout(
    () => messageRoot.render(<SecondWindowScreen />),
    MESSAGE_DELAY_MS,
  );

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles, which is for the life of the page.
      return new Promise<never>(() => {});
    });
  });

  clearTimeout(messageTimer);
  messageRoot.unmount();
  container.remove();
}
