import { act, fireEvent, screen } from '@testing-library/react-native';
import type { NetworkMode } from '../../src/network/connection-controller';
import { renderPlay } from '../screens/render-play';
import { createPeers } from './connection-fixture';

/** Opens Connections from Play in a wide window, where Play stays playable beside it. */
export async function renderConnections(options: Parameters<typeof renderPlay>[0] = {}) {
  const app = await renderPlay({ platform: { canHostJam: true }, ...options });
  const peers = createPeers(app, (step) => act(step));
  await app.tapView('connections-button');

  /** Presses a control of the sheet by its testID, and lets the network answer. */
  async function pressControl(testID: string) {
    fireEvent.press(screen.getByTestId(testID));
    await peers.advanceByMs();
  }

  return {
    ...app,
    ...peers,
    pressControl,
    async pressLabel(accessibilityLabel: string) {
      fireEvent.press(screen.getByLabelText(accessibilityLabel));
      await peers.advanceByMs();
    },
    /** For the first mode of a test, which shows the permission explanation. */
    async chooseMode(mode: NetworkMode) {
      await pressControl(`connection-mode-${mode}`);
      await pressControl('permission-continue');
    },
    /** Opens the dialog of the row `testID`, types `text` and submits it. */
    async submitPrompt(testID: string, text: string) {
      await pressControl(testID);
      fireEvent.changeText(screen.getByTestId(`${testID}-field`), text);
      await pressControl(`${testID}-submit`);
    },
  };
}

export function getIndicatorLabel(): string {
  const { props } = screen.getByTestId('connections-button', { includeHiddenElements: true });
  return props.accessibilityLabel ?? props['aria-label'];
}
