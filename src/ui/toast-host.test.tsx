import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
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
