import type { ViewStyle } from 'react-native';

/** In points from the top left of the window, as is a `Rect`. */
export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= getRight(rect) && y >= rect.y && y <= getBottom(rect);
}

/** Grows `rect` on every side; a negative distance shrinks it. */
export function expandRect(rect: Rect, distanceX: number, distanceY = distanceX): Rect {
  return {
    x: rect.x - distanceX,
    y: rect.y - distanceY,
    width: rect.width + 2 * distanceX,
    height: rect.height + 2 * distanceY,
  };
}

export function splitIntoColumns(rect: Rect, columnCount: number, gap: number): Rect[] {
  const width = (rect.width - gap * (columnCount - 1)) / columnCount;
  return Array.from({ length: columnCount }, (_, index) => ({
    ...rect,
    x: rect.x + index * (width + gap),
    width,
  }));
}

export function splitIntoRows(rect: Rect, rowCount: number, gap: number): Rect[] {
  const height = (rect.height - gap * (rowCount - 1)) / rowCount;
  return Array.from({ length: rowCount }, (_, index) => ({
    ...rect,
    y: rect.y + index * (height + gap),
    height,
  }));
}

/** Allocates rectangles from the edges of `bounds`, each followed by `gap`. */
export interface RectAllocator {
  takeTop: (height: number) => Rect;
  takeLeft: (width: number) => Rect;
  takeRight: (width: number) => Rect;
  getRemainder: () => Rect;
}

export function createRectAllocator(bounds: Rect, gap: number): RectAllocator {
  let remainder = bounds;
  return {
    takeTop(height) {
      const allocated = { ...remainder, height };
      remainder = {
        ...remainder,
        y: remainder.y + height + gap,
        height: remainder.height - height - gap,
      };
      return allocated;
    },
    takeLeft(width) {
      const allocated = { ...remainder, width };
      remainder = {
        ...remainder,
        x: remainder.x + width + gap,
        width: remainder.width - width - gap,
      };
      return allocated;
    },
    takeRight(width) {
      const allocated = { ...remainder, x: getRight(remainder) - width, width };
      remainder = { ...remainder, width: remainder.width - width - gap };
      return allocated;
    },
    getRemainder: () => remainder,
  };
}

/** Positions a view at `rect` inside a parent whose top left is `origin`. */
export function getRectStyle(rect: Rect, origin: Point = { x: 0, y: 0 }): ViewStyle {
  return {
    position: 'absolute',
    left: rect.x - origin.x,
    top: rect.y - origin.y,
    width: rect.width,
    height: rect.height,
  };
}
