import { createContext, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { containsPoint, getCenter, type Rect } from '../layout/rect';
import { LAYERS, type HitRegion, type PointerTracker } from './pointer-tracker';

export interface Surface {
  tracker: PointerTracker;
  /** A sheet covers everything from this x to the right edge. */
  coveredX: number;
  /** During the tour, the only areas whose controls respond. */
  enabledRects: readonly Rect[] | null;
}

export const SurfaceContext = createContext<Surface | null>(null);

/** Apart from `SurfaceContext`, so that opening a sheet does not render every cell and pad. */
export const ReducedMotionContext = createContext(false);

export function useSurface(): Surface {
  const surface = useContext(SurfaceContext);
  if (!surface) throw new Error('useSurface must be called inside TouchSurface');
  return surface;
}

/** Returns whether a control at `rect` is neither under a sheet nor dimmed by the tour. */
export function useIsReachable(rect: Rect, layer: number): boolean {
  const { coveredX, enabledRects } = useSurface();
  if (rect.x >= coveredX) return false;
  if (!enabledRects || layer >= LAYERS.overlay) return true;
  return enabledRects.some(
    (enabledRect) =>
      containsPoint(enabledRect, getCenter(rect)) || containsPoint(rect, getCenter(enabledRect)),
  );
}

/** Receives the pointers that go down in `rect`, while it is reachable. */
export function useHitRegion({ rect, layer, startGesture }: HitRegion): void {
  const { tracker } = useSurface();
  const isReachable = useIsReachable(rect, layer);
  // In React 19.2, `useEffectEvent` keeps its first callback inside a `memo` component.
  const startGestureRef = useRef(startGesture);
  const { x, y, width, height } = rect;

  useLayoutEffect(() => {
    startGestureRef.current = startGesture;
  });
  useEffect(() => {
    if (!isReachable) return;
    return tracker.addRegion({
      rect: { x, y, width, height },
      layer,
      startGesture: (start) => startGestureRef.current(start),
    });
  }, [tracker, isReachable, x, y, width, height, layer]);
}
