import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { createTouchscreen } from './touches';

/** Renders the app with a touchscreen, and reads what the sampler plays as MIDI notes. */
export async function renderPlay(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  return {
    ...app,
    ...createTouchscreen(),
    getStartedNotes: () => app.audio.getStartedNotes().map(({ note }) => note),
    getSoundingNotes: () => app.audio.getSoundingNotes().map(({ note }) => note),
  };
}

export function getLitCellIndices(): number[] {
  return screen
    .getAllByTestId(/^strip-cell-/, { includeHiddenElements: true })
    .flatMap((cell, index) => (cell.props.accessibilityState.selected ? [index] : []));
}
