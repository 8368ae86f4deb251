import type { NativePointerEvent, PointerEvent, ViewProps } from 'react-native';
import type { Unsubscribe } from '../../../base/emitter';
import type { Point } from '../layout/rect';
import type { PointerTracker } from './pointer-tracker';

/** What a browser reports for a pressed pointer that has no pressure sensor. */
const CONSTANT_PRESSURE = 0.5;

/** Browser events that react-native-web forwards and React Native's types lack. */
interface BrowserViewProps extends ViewProps {
  onMouseDown: (event: Event) => void;
  onContextMenu: (event: Event) => void;
}

/** Feeds `tracker` the presses and releases of a browser's mouse, pens and fingers. */
export function createPointerEventProps(tracker: PointerTracker): BrowserViewProps {
  return {
    onPointerDown({ nativeEvent, currentTarget }: PointerEvent) {
      if (nativeEvent.button !== 0) return;
      tracker.startPointer(nativeEvent.pointerId, getPoint(nativeEvent), getPressure(nativeEvent));
      // Capture keeps the events coming outside the window, and after the pressed view is removed.
      if (currentTarget instanceof Element) currentTarget.setPointerCapture(nativeEvent.pointerId);
    },
    onPointerUp: ({ nativeEvent }) => tracker.endPointer(nativeEvent.pointerId),
    onPointerCancel: ({ nativeEvent }) => tracker.cancelPointer(nativeEvent.pointerId),
    // A clicked control must not take the focus, or the next key would draw a focus ring on it.
    onMouseDown: (event) => event.preventDefault(),
    // A long press is a held note, and the menu would cancel it.
    onContextMenu: (event) => event.preventDefault(),
  };
}

/**
 * Feeds `tracker` the moves over `surface` before React and react-native-web see them. A browser
 * sends two events per finger and frame, and their dispatch would delay the next finger's note.
 */
export function subscribeToPointerMoves(surface: Element, tracker: PointerTracker): Unsubscribe {
  const controller = new AbortController();
  const options = { capture: true, passive: true, signal: controller.signal };

  function stopIfOnSurface(event: Event): void {
    if (event.target instanceof Node && surface.contains(event.target)) event.stopPropagation();
  }

  surface.ownerDocument.addEventListener(
    'pointermove',
    (event) => {
      tracker.movePointer(event.pointerId, getPoint(event));
      stopIfOnSurface(event);
    },
    options,
  );
  surface.ownerDocument.addEventListener('touchmove', stopIfOnSurface, options);
  return () => controller.abort();
}

function getPoint({ clientX, clientY }: Pick<NativePointerEvent, 'clientX' | 'clientY'>): Point {
  return { x: clientX, y: clientY };
}

function getPressure({ pointerType, pressure }: NativePointerEvent): number | null {
  return pointerType === 'pen' && pressure > 0 && pressure !== CONSTANT_PRESSURE ? pressure : null;
}
