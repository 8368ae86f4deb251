import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../test/screens/render-app';

test('opens on Play', async () => {
  await renderApp();

  expect(screen.getByTestId('strip')).toBeOnTheScreen();
});
