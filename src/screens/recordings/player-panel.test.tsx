import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../../test/screens/press-control';
import type { RenderedApp } from '../../../test/screens/render-app';
import { renderRecordings } from '../../../test/screens/render-recordings';
import { createTouchscreen } from '../../../test/screens/touches';

async function startPlayback() {
  const app = await renderRecordings();
  await pressControl('recording-row');
  fireEvent(screen.getByTestId('timeline'), 'layout', { nativeEvent: { layout: { width: 302 } } });
  await app.advanceByMs(100);
  return app;
}

function getSoundingNotes({ audio }: RenderedApp) {
  return audio.getSoundingNotes().map(({ note }) => note);
}

test('a tap on the row plays it through the sampler', async () => {
  const app = await startPlayback();

  expect(getSoundingNotes(app)).toEqual([63]);
});

test('a second tap pauses', async () => {
  const app = await startPlayback();

  await pressControl('recording-row');

  expect(getSoundingNotes(app)).toEqual([]);
});

test('closing the sheet stops playback', async () => {
  const app = await startPlayback();

  await pressControl('close-button');

  expect(getSoundingNotes(app)).toEqual([]);
});

test('marks the chord that is playing, by its numeral', async () => {
  const app = await startPlayback();

  await app.advanceByMs(2000);

  expect(screen.getByTestId('current-chord')).toHaveAccessibleName('V B flat, B flat major');
});

test('a tap on the timeline seeks', async () => {
  const app = await startPlayback();

  await act(async () => fireGestureHandler(getByGestureTestId('timeline-tap'), [{ x: 240 }]));
  await app.advanceByMs(100);

  expect(getSoundingNotes(app)).toEqual([70]);
  expect(screen.getByTestId('timeline')).toHaveAccessibilityValue({ text: '0:03 of 0:04' });
});

test('a screen reader seeks by a tenth of the length', async () => {
  const app = await startPlayback();
  const { player } = app.services.recordings;
  const positionMs = player.getPositionMs();

  await act(async () =>
    fireEvent(screen.getByTestId('timeline'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(player.getPositionMs()).toBe(positionMs + 400);
});

test('Loop starts the recording again', async () => {
  const app = await startPlayback();

  await pressControl('loop-button');
  await app.advanceByMs(4100);

  expect(app.audio.getStartedNotes().map(({ note }) => note)).toEqual([63, 70, 63]);
});

describe('Play along', () => {
  async function startPlayAlong() {
    const app = await startPlayback();
    await pressControl('play-along-button');
    await app.advanceByMs(200);
    return app;
  }

  test('returns to Play', async () => {
    await startPlayAlong();

    expect(screen.queryByTestId('recordings-screen')).toBeNull();
  });

  test('sets the recording’s key', async () => {
    await startPlayAlong();

    expect(screen.getByTestId('strip-cell-0')).toHaveAccessibleName(/^E flat, degree 1/);
  });

  test('loops the recording', async () => {
    const app = await startPlayAlong();

    await app.advanceByMs(4000);

    expect(getSoundingNotes(app)).toEqual([63]);
  });

  test('ends with Stop on Play', async () => {
    const app = await startPlayAlong();

    await createTouchscreen().tapView('play-along-stop-button');

    expect(getSoundingNotes(app)).toEqual([]);
  });

  test('restores the user’s key when it ends', async () => {
    await startPlayAlong();

    await createTouchscreen().tapView('play-along-stop-button');

    expect(screen.getByTestId('strip-cell-0')).toHaveAccessibleName(/^C, degree 1/);
  });
});
