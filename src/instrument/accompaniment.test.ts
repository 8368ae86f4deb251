import { createSpecification } from '../../test/fakes/chord-fixtures';
import { createAccompaniment } from './accompaniment';

test('a jam’s chord takes precedence over a play-along’s', () => {
  const { state, setChord } = createAccompaniment();

  setChord('jam', createSpecification({ degree: 5 }));
  setChord('playAlong', createSpecification({ degree: 4 }));

  expect(state.chord?.symbol).toBe('G');
});

test('an equal specification keeps the same chord object', () => {
  const { state, setChord } = createAccompaniment();
  setChord('jam', createSpecification());
  const firstChord = state.chord;

  setChord('jam', createSpecification());

  expect(state.chord).toBe(firstChord);
});
