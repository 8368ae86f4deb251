import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { renderApp } from '../../test/screens/render-app';

async function showError() {
  const { services } = await renderApp();
  await act(async () =>
    services.notifier.showNotification({
      kind: 'error',
      message: 'B♭ was not saved.',
      detail: 'Try again.',
    }),
  );
}

test('shows a notification with its detail', async () => {
  await showError();

  expect(screen.getByTestId('toast')).toHaveTextContent('B♭ was not saved.Try again.');
});

test('announces a notification in words', async () => {
  await showError();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'B flat was not saved. Try again.',
  );
});

test('moves to the top while the on-screen keyboard is open', async () => {
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await showError();
  isVisible.mockRestore();

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
});
