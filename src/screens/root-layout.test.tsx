import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { renderPlay } from '../../test/screens/render-play';

test('a launch from an unknown link shows a playable Play', async () => {
  const app = await renderPlay({ initialUrl: '/no/such/screen' });

  await app.pressFinger('strip-cell-0');

  expect(screen).toHavePathname('/');
  expect(app.getSoundingNotes()).toEqual([60]);
});

test('an unknown link leaves nothing for Back to return to', async () => {
  await renderPlay();

  await act(async () => router.navigate('/no/such/screen'));

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});
