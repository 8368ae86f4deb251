import { simulateClassroom, type ClassroomResult } from '../../jam/classroom-simulation';
import { createBurstLossLink, createIndependentLossLink } from '../../jam/link-models';

const DURATION_MS = 30 * 60_000;
const TIMEOUT_MS = 15 * 60_000;
/** A player holds nothing longer than 3 s, and the host's heartbeat timeout is 1.5 s. */
const MAX_NOTE_LENGTH_MS = 4600;

describe.each([
  { name: 'independent loss', createLink: createIndependentLossLink, maxMissedRatio: 0.01 },
  { name: 'loss in 100 ms bursts', createLink: createBurstLossLink, maxMissedRatio: 0.15 },
])('eight guests for 30 minutes at 20% $name', ({ name, createLink, maxMissedRatio }) => {
  let result: ClassroomResult;

  beforeAll(async () => {
    result = await simulateClassroom(DURATION_MS, createLink);
    console.info(name, result);
  }, TIMEOUT_MS);

  test('are all still joined', () => {
    expect(result.joinedGuestCount).toBe(8);
  });

  test('leave no stuck note, during the run or at its end', () => {
    expect(result.stuckNoteCount).toBe(0);
    expect(result.longestNoteMs).toBeLessThan(MAX_NOTE_LENGTH_MS);
  });

  test.each(['strip', 'chord'] as const)(
    `miss under ${maxMissedRatio * 100}% of %s notes`,
    (part) => {
      expect(result[part].noteCount).toBeGreaterThan(30_000);
      expect(result[part].missedRatio).toBeLessThan(maxMissedRatio);
    },
  );

  test.each(['strip', 'chord'] as const)('sound under 2%% extra %s notes', (part) => {
    expect(result[part].extraRatio).toBeLessThan(0.02);
  });

  test('keep the host’s beat within 5 ms at p95', () => {
    expect(result.beatErrorP95Ms).toBeLessThan(5);
  });
});
