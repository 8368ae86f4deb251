import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/tokens';
import { KeyCap } from '../key-cap';
import { containsPoint, expandRect, type Rect } from '../layout/rect';
import { LAYERS } from './pointer-tracker';
import { useHitRegion } from './surface-context';
import { SurfaceControl, type SurfaceControlProps } from './surface-control';

/** How far a finger may slip off a button and still press it. */
const PRESS_RETENTION = 12;

export interface SurfaceButtonProps extends Omit<SurfaceControlProps, 'onActivate' | 'layer'> {
  onPress: () => void;
  layer?: number;
  /** The keyboard key that does the same. */
  keyLabel?: string;
}

/** A button that any one of several fingers can press. It acts when that finger lifts. */
export function SurfaceButton({
  onPress,
  layer = LAYERS.button,
  keyLabel,
  style,
  ...controlProps
}: SurfaceButtonProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const hitRect = expandToTouchTarget(controlProps.rect);

  useHitRegion({
    rect: hitRect,
    layer,
    startGesture() {
      let isInside = true;
      setPressed(true);
      return {
        onMove(point) {
          isInside = containsPoint(expandRect(hitRect, PRESS_RETENTION), point);
          setPressed(isInside);
        },
        onEnd(reason) {
          setPressed(false);
          if (isInside && reason === 'lifted') onPress();
        },
      };
    },
  });

  return (
    <SurfaceControl
      layer={layer}
      onActivate={onPress}
      style={[styles.button, style, isPressed && styles.pressed]}
      annotations={keyLabel && <KeyCap label={keyLabel} style={styles.keyCap} />}
      {...controlProps}
    />
  );
}

function expandToTouchTarget(rect: Rect): Rect {
  return expandRect(
    rect,
    Math.max(MIN_TOUCH_TARGET - rect.width, 0) / 2,
    Math.max(MIN_TOUCH_TARGET - rect.height, 0) / 2,
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  keyCap: { position: 'absolute', top: -6, right: -2 },
  pressed: { opacity: 0.7, transform: [{ scale: 0.95 }] },
});
