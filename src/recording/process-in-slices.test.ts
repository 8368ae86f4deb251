import { createFakeClock } from '../../test/fakes/fake-clock';
import { flushPromises } from '../../test/fakes/flush-promises';
import { processInSlices } from './process-in-slices';

test('lets timers run between slices, and still processes every item in order', async () => {
  const clock = createFakeClock();
  const items = Array.from({ length: 40 }, (_, index) => index);
  const processedItems: number[] = [];
  const countsAtTimers: number[] = [];

  void processInSlices(clock, items, (item) => {
    processedItems.push(item);
    clock.blockForMs(1);
  });
  while (clock.getTimerCount() > 0) {
    countsAtTimers.push(processedItems.length);
    clock.advanceByMs(0);
    await flushPromises();
  }

  expect(countsAtTimers).toEqual([16, 32]);
  expect(processedItems).toEqual(items);
});
