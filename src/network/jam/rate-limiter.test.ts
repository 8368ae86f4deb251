import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createRateLimiter } from './rate-limiter';

function createExhaustedLimiter() {
  const clock = createFakeClock();
  const limiter = createRateLimiter(clock, { maxCount: 2, windowMs: 100 });
  limiter.tryAcquire('first');
  limiter.tryAcquire('first');
  return { clock, limiter };
}

test('refuses a key that has reached its limit, and no other', () => {
  const { limiter } = createExhaustedLimiter();

  expect([limiter.tryAcquire('first'), limiter.tryAcquire('second')]).toEqual([false, true]);
});

test('allows the key again in the next window', () => {
  const { clock, limiter } = createExhaustedLimiter();

  clock.advanceByMs(100);

  expect(limiter.tryAcquire('first')).toBe(true);
});

test('clears its counts rather than hold more than 1,024 keys', () => {
  const { limiter } = createExhaustedLimiter();

  for (let index = 0; index < 1024; index += 1) limiter.tryAcquire(`key ${index}`);

  expect(limiter.tryAcquire('first')).toBe(true);
});
