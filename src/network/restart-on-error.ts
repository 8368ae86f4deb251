import type { Unsubscribe } from '../base/emitter';
import type { CancelTimer, Clock } from '../timing/clock';

const RESTART_DELAY_MS = 1000;
/** An operation that has run this long without an error counts as recovered. */
const RECOVERY_DELAY_MS = 3000;

/** Runs an advertisement or a scan, which an error ends, until the returned function is called. */
export function restartOnError(
  clock: Clock,
  startOperation: (onError: () => void) => Unsubscribe,
  onFailureChange: (hasFailed: boolean) => void,
): Unsubscribe {
  let stopOperation: Unsubscribe | null = null;
  let cancelTimer: CancelTimer | null = null;
  let isStopped = false;

  function handleError(): void {
    if (isStopped) return;
    cancelTimer?.();
    cancelTimer = clock.startTimeout(restartOperation, RESTART_DELAY_MS);
    onFailureChange(true);
  }

  function restartOperation(): void {
    stopOperation?.();
    cancelTimer = clock.startTimeout(() => onFailureChange(false), RECOVERY_DELAY_MS);
    stopOperation = startOperation(handleError);
  }

  stopOperation = startOperation(handleError);
  return () => {
    if (isStopped) return;
    isStopped = true;
    cancelTimer?.();
    stopOperation?.();
    onFailureChange(false);
  };
}
