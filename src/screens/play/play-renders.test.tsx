import type { ReactTestInstance } from 'react-test-renderer';
import { findRenderedElements } from '../../../test/screens/find-rendered-elements';
import { LANDSCAPE_PHONE, TABLET } from '../../../test/screens/render-app';
import { renderPlay } from '../../../test/screens/render-play';
import { getViewPoint } from '../../../test/screens/touches';

/** Returns the sorted testIDs of the controls or panels that hold `elements`. */
function getOwnerIds(elements: ReactTestInstance[]) {
  const getOwnerId = (element: ReactTestInstance | null): string =>
    element ? (element.props.testID ?? getOwnerId(element.parent)) : 'root';
  const views = elements.filter((element) => typeof element.type === 'string');
  return [...new Set(views.map(getOwnerId))].sort();
}

async function holdCellWhileRecording(windowSize: { width: number; height: number }) {
  const app = await renderPlay({ windowSize });
  await app.tapView('record-button');
  return app.pressFinger(getViewPoint('strip-cell-2', 0.5, 0.9));
}

test.each([LANDSCAPE_PHONE, TABLET])('modulation renders nothing at %j', async (windowSize) => {
  const finger = await holdCellWhileRecording(windowSize);

  const elements = await findRenderedElements(() =>
    finger.moveTo(getViewPoint('strip-cell-2', 0.5, 0.1)),
  );

  expect(elements).toHaveLength(0);
});

test('a slide to the next cell renders the two cells and the readout', async () => {
  const finger = await holdCellWhileRecording(LANDSCAPE_PHONE);

  const elements = await findRenderedElements(() => finger.moveTo('strip-cell-3'));

  expect(getOwnerIds(elements)).toEqual(['readout', 'strip-cell-2', 'strip-cell-3']);
});

test('on a tablet, a slide to the next cell renders the two cells and the panel', async () => {
  const finger = await holdCellWhileRecording(TABLET);

  const elements = await findRenderedElements(() => finger.moveTo('strip-cell-3'));

  expect(getOwnerIds(elements)).toEqual([
    'live-theory-panel',
    'strip-cell-2',
    'strip-cell-3',
    'theory-panel',
  ]);
});

test('a sustained fast slide renders nothing between the throttle’s intervals', async () => {
  const finger = await holdCellWhileRecording(LANDSCAPE_PHONE);
  for (let index = 0; index < 30; index += 1) await finger.moveTo(`strip-cell-${index % 2}`);

  const elements = await findRenderedElements(() => finger.moveTo('strip-cell-3'));

  expect(elements).toHaveLength(0);
});
