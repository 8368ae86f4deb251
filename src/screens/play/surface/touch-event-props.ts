import type { GestureResponderEvent, NativeTouchEvent, ViewProps } from 'react-native';
import type { Point } from '../layout/rect';
import type { PointerTracker } from './pointer-tracker';

/** Feeds `tracker` from React Native's touch events, which are what a phone sends. */
export function createTouchEventProps(tracker: PointerTracker): ViewProps {
  function cancelLostTouches({ nativeEvent }: GestureResponderEvent): void {
    tracker.cancelMissingPointers(nativeEvent.touches.map(getPointerId));
  }

  return {
    onTouchStart(event) {
      for (const touch of event.nativeEvent.changedTouches) {
        // Only an iPhone with 3D Touch reports a force; the others send 0, and Android nothing.
        tracker.startPointer(getPointerId(touch), getPoint(touch), touch.force || null);
      }
      cancelLostTouches(event);
    },
    onTouchMove({ nativeEvent }) {
      for (const touch of nativeEvent.changedTouches)
        tracker.movePointer(getPointerId(touch), getPoint(touch));
    },
    onTouchEnd(event) {
      for (const touch of event.nativeEvent.changedTouches) tracker.endPointer(getPointerId(touch));
      cancelLostTouches(event);
    },
    onTouchCancel(event) {
      for (const touch of event.nativeEvent.changedTouches)
        tracker.cancelPointer(getPointerId(touch));
      cancelLostTouches(event);
    },
  };
}

/** `identifier` is typed as a string, and is a number on both platforms. */
function getPointerId(touch: NativeTouchEvent): number {
  return Number(touch.identifier);
}

function getPoint(touch: NativeTouchEvent): Point {
  return { x: touch.pageX, y: touch.pageY };
}
