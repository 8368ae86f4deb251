import type { Clock } from '../timing/clock';

const SLICE_DURATION_MS = 12;
const ITEMS_PER_CLOCK_READ = 16;

/** Calls `processItem` in order, and lets touches and timers run after each `SLICE_DURATION_MS`. */
export async function processInSlices<Item>(
  clock: Clock,
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceEndMs = clock.getTimeMs() + SLICE_DURATION_MS;
  let itemCount = 0;
  for (const item of items) {
    processItem(item);
    itemCount += 1;
    if (itemCount % ITEMS_PER_CLOCK_READ === 0 && clock.getTimeMs() >= sliceEndMs) {
      await new Promise<void>((resolve) => clock.startTimeout(resolve, 0));
      sliceEndMs = clock.getTimeMs() + SLICE_DURATION_MS;
    }
  }
}
