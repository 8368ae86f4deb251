import { createFakeClock } from '../../test/fakes/fake-clock';
import { flushPromises } from '../../test/fakes/flush-promises';
import { processInSlices } from './process-in-slices';

const ITEMS = Array.from({ length: 40 }, (_, index) => index);

/** Each item takes 1 ms. */
async function processItems() {
  const clock = createFakeClock();
  const processedItems: number[] = [];
  const itemCountsAtTimers: number[] = [];

  void processInSlices(clock, ITEMS, (item) => {
    processedItems.push(item);
    clock.blockForMs(1);
  });
  while (clock.getTimerCount() > 0) {
    itemCountsAtTimers.push(processedItems.length);
    clock.advanceByMs(0);
    await flushPromises();
  }
  return { processedItems, itemCountsAtTimers };
}

test('lets timers run between slices', async () => {
  const { itemCountsAtTimers } = await processItems();

  expect(itemCountsAtTimers).toEqual([16, 32]);
});

test('processes every item in order', async () => {
  const { processedItems } = await processItems();

  expect(processedItems).toEqual(ITEMS);
});
