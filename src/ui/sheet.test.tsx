import { screen } from '@testing-library/react-native';
import { pressControl } from '../../test/screens/press-control';
import { renderApp } from '../../test/screens/render-app';

test('the first sheet has no back button', async () => {
  await renderApp({ initialUrl: '/setup' });

  expect(screen.queryByTestId('back-button')).toBeNull();
});

test.each([
  ['back-button', '/settings'],
  ['close-button', '/'],
])('on a sheet opened from another, %s leads to %s', async (testID, expectedPathname) => {
  const { view } = await renderApp({ initialUrl: '/settings' });
  await pressControl('about-button');

  await pressControl(testID);

  expect(view.getPathname()).toBe(expectedPathname);
});
