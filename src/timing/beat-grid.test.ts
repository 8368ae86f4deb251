import { createFakeClock } from '../../test/fakes/fake-clock';
import { createBeatGrid, getBeatAtTime } from './beat-grid';

test('the first holder starts the grid, and a second one joins its beat', () => {
  const clock = createFakeClock(1000);
  const grid = createBeatGrid(clock, 120);

  grid.acquireGrid(60);
  clock.advanceByMs(700);
  grid.acquireGrid(0);

  expect(grid.getTimeline().originMs).toBe(1060);
});

test('the grid is active until its last holder releases it', () => {
  const grid = createBeatGrid(createFakeClock(), 120);
  const releaseFirstHolder = grid.acquireGrid(0);
  const releaseSecondHolder = grid.acquireGrid(0);

  releaseFirstHolder();
  const isActiveWithOneHolder = grid.isActive();
  releaseSecondHolder();

  expect([isActiveWithOneHolder, grid.isActive()]).toEqual([true, false]);
});

test('a repeated release does not release another holder', () => {
  const grid = createBeatGrid(createFakeClock(), 120);
  const releaseGrid = grid.acquireGrid(0);
  grid.acquireGrid(0);

  releaseGrid();
  releaseGrid();

  expect(grid.isActive()).toBe(true);
});

test('subscribers are notified when hasBars changes', () => {
  const grid = createBeatGrid(createFakeClock(), 120);
  const hasBarsValues: boolean[] = [];
  grid.subscribe(() => hasBarsValues.push(grid.hasBars()));

  grid.acquireGrid(0, 'step');
  const releaseBars = grid.acquireGrid(0, 'bar');
  releaseBars();

  expect(hasBarsValues).toEqual([false, true, false]);
});

test('a tempo change keeps the beat position', () => {
  const clock = createFakeClock();
  const grid = createBeatGrid(clock, 120);
  clock.advanceByMs(1250);

  grid.setTempo(97);

  expect(getBeatAtTime(grid.getTimeline(), 1250)).toBeCloseTo(2.5);
});
