import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

/** The ratios are measured from the view's top left. */
export async function getViewPoint(page: Page, testID: string, xRatio = 0.5, yRatio = 0.5) {
  const box = await page.getByTestId(testID).boundingBox();
  if (!box) throw new Error(`testID "${testID}" is not visible`);
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

/** Real multi-touch through Chromium's input pipeline. The context needs `hasTouch: true`. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touchPoints = new Map<number, Point & { id: number }>();
  let nextId = 0;

  const resolvePoint = async (target: string | Point) =>
    typeof target === 'string' ? getViewPoint(page, target) : target;

  /** `target` is a point, or the testID of the view whose centre is touched. */
  async function pressFinger(target: string | Point) {
    const touchPoint = { id: nextId++, ...(await resolvePoint(target)) };
    touchPoints.set(touchPoint.id, touchPoint);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [...touchPoints.values()],
    });

    return {
      async moveTo(nextTarget: string | Point) {
        Object.assign(touchPoint, await resolvePoint(nextTarget));
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [...touchPoints.values()],
        });
      },
      async lift() {
        touchPoints.delete(touchPoint.id);
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchEnd',
          touchPoints: [touchPoint],
        });
      },
    };
  }

  return {
    pressFinger,
    async tapView(target: string | Point) {
      await (await pressFinger(target)).lift();
    },
    async cancelAllTouches() {
      touchPoints.clear();
      await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },
  };
}
