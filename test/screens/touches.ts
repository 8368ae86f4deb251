import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import type { Point, Rect } from '../../src/screens/play/layout/rect';

type Touch = { identifier: number; pageX: number; pageY: number; force?: number };

/** Returns where a view of Play is drawn, from its own and its ancestors' absolute positions. */
function getViewRect(testID: string): Rect {
  const element = screen.getByTestId(testID, { includeHiddenElements: true });
  const { width, height } = StyleSheet.flatten(element.props.style);
  const rect = { x: 0, y: 0, width, height };
  for (let view: typeof element | null = element; view; view = view.parent) {
    if (typeof view.type !== 'string') continue;
    const { left = 0, top = 0 } = StyleSheet.flatten(view.props.style) ?? {};
    rect.x += left;
    rect.y += top;
  }
  return rect;
}

/** The ratios are measured from the view's top left. */
export function getViewPoint(testID: string, xRatio = 0.5, yRatio = 0.5): Point {
  const { x, y, width, height } = getViewRect(testID);
  return { x: x + width * xRatio, y: y + height * yRatio };
}

function resolvePoint(target: string | Point) {
  const { x, y } = typeof target === 'string' ? getViewPoint(target) : target;
  return { pageX: x, pageY: y };
}

/**
 * Sends Play the touch events of the current Jest preset's platform. Both reuse the lowest free
 * identifier. iOS reports `force` and only the touches that moved; Android reports every touch in
 * a move, and repeats the event once for each.
 */
export function createTouchscreen() {
  const touches = new Map<number, Touch>();

  async function sendEvent(name: string, changedTouches: Touch[]) {
    const repeatCount = Platform.OS === 'android' ? changedTouches.length : 1;
    const surface = screen.getByTestId('play-surface', { includeHiddenElements: true });
    await act(async () => {
      for (let index = 0; index < repeatCount; index += 1) {
        const nativeEvent = {
          ...changedTouches[index],
          changedTouches,
          touches: [...touches.values()],
        };
        fireEvent(surface, name, { nativeEvent });
      }
    });
  }

  /** `target` is a point, or the testID of the view whose centre is touched. */
  async function pressFinger(target: string | Point, force = 0) {
    let identifier = 0;
    while (touches.has(identifier)) identifier += 1;
    const touch: Touch = {
      identifier,
      ...resolvePoint(target),
      ...(Platform.OS === 'ios' && { force }),
    };
    touches.set(identifier, touch);
    await sendEvent('touchStart', [touch]);

    return {
      async moveTo(nextTarget: string | Point) {
        Object.assign(touch, resolvePoint(nextTarget));
        await sendEvent('touchMove', Platform.OS === 'android' ? [...touches.values()] : [touch]);
      },
      async lift() {
        touches.delete(identifier);
        await sendEvent('touchEnd', [touch]);
      },
      /** The finger leaves the screen and its end event never arrives. */
      loseEndEvent: () => void touches.delete(identifier),
    };
  }

  return {
    pressFinger,
    async tapView(target: string | Point) {
      await (await pressFinger(target)).lift();
    },
    async cancelAllTouches() {
      const cancelledTouches = [...touches.values()];
      touches.clear();
      await sendEvent('touchCancel', cancelledTouches);
    },
  };
}
