import { simulateClassroom } from './classroom-simulation';
import { createIndependentLossLink } from './link-models';

// test/native/jam runs the same simulation for 30 minutes, with limits on missed notes and the beat.
test('eight guests playing for 20 s at 20% loss leave no stuck note', async () => {
  const result = await simulateClassroom(20_000, createIndependentLossLink);

  expect(result.strip.noteCount).toBeGreaterThan(200);
  expect(result).toMatchObject({ joinedGuestCount: 8, stuckNoteCount: 0 });
});
