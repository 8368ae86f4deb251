import { screen } from '@testing-library/react-native';
import { getIndicatorLabel, renderConnections } from '../../../test/connections/render-connections';

test('shows Host jam disabled on a phone, with the reason', async () => {
  await renderConnections({ platform: { canHostJam: false } });

  expect(screen.getByTestId('connection-mode-host')).toBeDisabled();
  expect(screen.getByText('Needs a tablet or computer')).toBeOnTheScreen();
});

test('resumes the stored mode with one tap', async () => {
  const app = await renderConnections({
    settings: { tourCompleted: true, connectionMode: 'host', networkPermissionExplained: true },
  });
  expect(getIndicatorLabel()).toBe('Connections, off');

  await app.pressControl('resume-connection-button');

  expect(screen.getByTestId('connection-mode-host')).toBeChecked();
  expect(getIndicatorLabel()).toBe('Connections, waiting for guests');
});

test('opens the system settings from the denied state', async () => {
  const app = await renderConnections();
  const openSystemSettings = jest.spyOn(app.networkDevice, 'openSystemSettings');
  app.networkDevice.setAccessAnswer('denied');
  await app.chooseMode('midi');

  await app.pressControl('open-settings-button');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('opens from Setup', async () => {
  const app = await renderConnections();
  await app.pressControl('close-button');
  await app.tapView('setup-button');

  await app.pressControl('setup-connections-button');

  expect(screen.getByTestId('connections-screen')).toBeOnTheScreen();
});
