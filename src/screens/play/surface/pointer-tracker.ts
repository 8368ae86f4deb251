import { createEmitter, type Subscribe, type Unsubscribe } from '../../../base/emitter';
import type { InputId } from '../../../instrument/instrument-context';
import { containsPoint, type Point, type Rect } from '../layout/rect';

const MAX_POINTER_COUNT = 10;

/** Where regions overlap, the one on the higher layer receives the pointer. */
export const LAYERS = { instrument: 0, button: 1, overlay: 2, overlayButton: 3 } as const;

export interface PointerStart extends Point {
  inputId: InputId;
  /** 0..1, or `null` if the device does not measure it. */
  pressure: number | null;
}

/** `cancelled`: the system cancelled the pointer. `abandoned`: the app stopped tracking it. */
type GestureEndReason = 'lifted' | 'cancelled' | 'abandoned';

/** Tracks one pointer from the region where it went down, wherever it then moves. */
export interface PointerGesture {
  onMove?: (point: Point) => void;
  onEnd?: (reason: GestureEndReason) => void;
}

export interface HitRegion {
  rect: Rect;
  layer: number;
  startGesture: (start: PointerStart) => PointerGesture;
}

/** Routes every finger, mouse and pen on Play to its region. Repeated events are ignored. */
export interface PointerTracker {
  addRegion: (region: HitRegion) => Unsubscribe;
  startPointer: (pointerId: number, point: Point, pressure: number | null) => void;
  movePointer: (pointerId: number, point: Point) => void;
  endPointer: (pointerId: number) => void;
  cancelPointer: (pointerId: number) => void;
  /** Cancels each tracked pointer that is not in `activePointerIds`, whose end was lost. */
  cancelMissingPointers: (activePointerIds: readonly number[]) => void;
  /** Stops tracking every pointer that is down. */
  abandonPointers: () => void;
  /** New pointers at or to the right of `x` belong to a sheet and are ignored. */
  setCoveredX: (x: number) => void;
  subscribeToStarts: Subscribe<Point>;
}

export function createPointerTracker(): PointerTracker {
  const regions = new Set<HitRegion>();
  const pointers = new Map<number, { gesture: PointerGesture; point: Point }>();
  const starts = createEmitter<Point>();
  let coveredX = Infinity;

  function findRegion(point: Point): HitRegion | undefined {
    let topRegion: HitRegion | undefined;
    for (const region of regions) {
      const isAbove = !topRegion || region.layer > topRegion.layer;
      if (isAbove && containsPoint(region.rect, point)) topRegion = region;
    }
    return topRegion;
  }

  function endGesture(pointerId: number, reason: GestureEndReason): void {
    const gesture = pointers.get(pointerId)?.gesture;
    pointers.delete(pointerId);
    gesture?.onEnd?.(reason);
  }

  function cancelPointer(pointerId: number): void {
    endGesture(pointerId, 'cancelled');
  }

  return {
    addRegion(region) {
      regions.add(region);
      return () => void regions.delete(region);
    },
    startPointer(pointerId, point, pressure) {
      if (pointers.has(pointerId) || pointers.size >= MAX_POINTER_COUNT || point.x >= coveredX)
        return;
      const gesture = findRegion(point)?.startGesture({
        ...point,
        pressure,
        inputId: `pointer:${pointerId}`,
      });
      if (gesture) pointers.set(pointerId, { gesture, point });
      starts.emit(point);
    },
    movePointer(pointerId, point) {
      const pointer = pointers.get(pointerId);
      if (!pointer || (pointer.point.x === point.x && pointer.point.y === point.y)) return;
      pointer.point = point;
      pointer.gesture.onMove?.(point);
    },
    endPointer: (pointerId) => endGesture(pointerId, 'lifted'),
    cancelPointer,
    cancelMissingPointers(activePointerIds) {
      [...pointers.keys()]
        .filter((pointerId) => !activePointerIds.includes(pointerId))
        .forEach(cancelPointer);
    },
    abandonPointers: () =>
      [...pointers.keys()].forEach((pointerId) => endGesture(pointerId, 'abandoned')),
    setCoveredX(x) {
      coveredX = x;
    },
    subscribeToStarts: starts.subscribe,
  };
}
