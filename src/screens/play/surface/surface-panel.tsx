import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useEscapeKey } from '../../../ui/use-escape-key';
import { colors, radii } from '../../../ui/tokens';
import { containsPoint, getRectStyle, type Rect } from '../layout/rect';
import { LAYERS } from './pointer-tracker';
import { useHitRegion, useSurface } from './surface-context';

interface SurfacePanelProps {
  rect: Rect;
  /** A pointer that goes down outside `rect` and these dismisses the panel, and still plays. */
  exemptRects: readonly Rect[];
  onDismiss: () => void;
}

/** The background of a menu on the surface. Its options are siblings on the layer above. */
export function SurfacePanel({ rect, exemptRects, onDismiss }: SurfacePanelProps): ReactElement {
  const { tracker } = useSurface();
  const dismissIfOutside = useEffectEvent((point: { x: number; y: number }) => {
    if (![rect, ...exemptRects].some((area) => containsPoint(area, point))) onDismiss();
  });

  useHitRegion({ rect, layer: LAYERS.overlay, startGesture: () => ({}) });
  useEscapeKey(onDismiss);
  useEffect(() => tracker.subscribeToStarts((point) => dismissIfOutside(point)), [tracker]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return <View style={[getRectStyle(rect), styles.panel]} />;
}

const styles = StyleSheet.create({
  panel: {
    zIndex: LAYERS.overlay,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px ${colors.scrim}`,
  },
});
