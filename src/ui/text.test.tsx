import { render, screen } from '@testing-library/react-native';
import { Text } from './text';
import { fonts } from './tokens';

test('sets accidentals in their own font', () => {
  render(<Text>B♭7/F♯</Text>);

  expect(screen.getByText('♭')).toHaveStyle({ fontFamily: fonts.accidentals });
  expect(screen.getByText('♯')).toHaveStyle({ fontFamily: fonts.accidentals });
});

test('gives screen readers the words for accidentals', () => {
  render(<Text>Key of {'E♭'} Major</Text>);

  expect(screen.getByText('Key of E♭ Major')).toHaveAccessibleName('Key of E flat Major');
});
