import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services-context';
import { createPointerEventProps, subscribeToPointerMoves } from './pointer-event-props';
import { createPointerTracker } from './pointer-tracker';
import { ReducedMotionContext, SurfaceContext, type Surface } from './surface-context';
import { createTouchEventProps } from './touch-event-props';
import { useAccessibilitySetting } from '../../../ui/use-accessibility-setting';

interface TouchSurfaceProps extends Pick<Surface, 'coveredX' | 'enabledRects'> {
  children: ReactNode;
}

/**
 * The one view that receives Play's pointers. A `Pressable` serves a single finger, and Android
 * sends every finger to the view that the first one hit, so controls register hit regions instead.
 */
export function TouchSurface({
  coveredX,
  enabledRects,
  children,
}: TouchSurfaceProps): ReactElement {
  const { platform } = useServices();
  const viewRef = useRef<View>(null);
  const [tracker] = useState(createPointerTracker);
  const isMotionReduced = useAccessibilitySetting('reduceMotionChanged');
  const surface = useMemo(
    () => ({ tracker, coveredX, enabledRects }),
    [tracker, coveredX, enabledRects],
  );
  const usesTouchEvents = platform.pointerEventFamily === 'touch';
  const eventProps = useMemo(
    () => (usesTouchEvents ? createTouchEventProps(tracker) : createPointerEventProps(tracker)),
    [tracker, usesTouchEvents],
  );
  const isScreenReaderEnabled = useAccessibilitySetting('screenReaderChanged');

  useEffect(() => {
    if (!usesTouchEvents && viewRef.current instanceof Element) {
      return subscribeToPointerMoves(viewRef.current, tracker);
    }
  }, [tracker, usesTouchEvents]);
  useEffect(() => {
    tracker.setCoveredX(coveredX);
    if (coveredX !== Infinity) tracker.abandonPointers();
  }, [tracker, coveredX]);
  useEffect(
    () =>
      platform.subscribeToAppState(
        (appState) => appState !== 'active' && tracker.abandonPointers(),
      ),
    [platform, tracker],
  );

  // A phone drops the remaining events of a touch whose target view is removed, which would leave
  // a note stuck, so the surface is always the target. That also stops TalkBack's explore by touch,
  // and a screen reader sends no raw touches.
  const isOnlyTarget = usesTouchEvents && !isScreenReaderEnabled;
  return (
    <View
      ref={viewRef}
      testID="play-surface"
      role="main"
      style={[styles.surface, isOnlyTarget && styles.onlyTarget]}
      {...eventProps}
    >
      <SurfaceContext value={surface}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, touchAction: 'none', userSelect: 'none' },
  onlyTarget: { pointerEvents: 'box-only' },
});
