import { act, screen } from 'expo-router/testing-library';
import { pressControl } from '../../../test/screens/press-control';
import { PORTRAIT_PHONE, setWindowSize } from '../../../test/screens/render-app';
import { renderPlay } from '../../../test/screens/render-play';
import * as playLayout from '../play/layout/play-layout';
import * as tempoSection from '../setup/tempo-section';

function throwRenderError(): never {
  throw new Error('render failed');
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a sheet that throws while rendering', () => {
  async function openFailingSheet() {
    const app = await renderPlay();
    const renderSpy = jest.spyOn(tempoSection, 'TempoSection').mockImplementation(throwRenderError);
    await app.tapView('setup-button');
    return { ...app, renderSpy };
  }

  test('leaves Play playable', async () => {
    const app = await openFailingSheet();

    await app.pressFinger('strip-cell-0');

    expect(app.getSoundingNotes()).toEqual([60]);
  });

  test('can be closed', async () => {
    await openFailingSheet();

    await pressControl('close-button');

    expect(screen).toHavePathname('/');
  });

  test('opens on Try again', async () => {
    const { renderSpy } = await openFailingSheet();
    renderSpy.mockRestore();

    await pressControl('retry-button');

    expect(screen.getByTestId('tempo-slider')).toBeOnTheScreen();
  });
});

describe('when Play throws while rendering', () => {
  async function failPlayRender() {
    const renderSpy = jest
      .spyOn(playLayout, 'computePlayLayout')
      .mockImplementation(throwRenderError);
    await act(async () => setWindowSize(PORTRAIT_PHONE));
    return renderSpy;
  }

  test('a latched chord ends', async () => {
    const app = await renderPlay();
    await app.tapView('chord-latch-button');
    await app.tapView('chord-pad-1');

    await failPlayRender();
    await app.advanceByMs(1000);

    expect(app.getSoundingNotes()).toEqual([]);
  });

  test('a running recording is saved', async () => {
    const app = await renderPlay();
    await app.tapView('record-button');
    await app.tapView('strip-cell-0');

    await failPlayRender();

    expect(app.services.recordings.library.state.recordings).toMatchObject([{ name: 'Sketch 1' }]);
  });

  test('Try again shows Play', async () => {
    await renderPlay();
    const renderSpy = await failPlayRender();
    renderSpy.mockRestore();

    await pressControl('retry-button');

    expect(screen.getByTestId('strip')).toBeOnTheScreen();
  });
});
