import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, spacing } from '../../../ui/tokens';
import { getRectStyle, type Point, type Rect } from '../layout/rect';
import { useIsReachable } from './surface-context';

export interface SurfaceControlProps extends Pick<
  ViewProps,
  'testID' | 'aria-expanded' | 'aria-disabled'
> {
  /** Contains the text of `children`, so that a voice-control user can say what they see. */
  accessibilityLabel: string;
  rect: Rect;
  layer: number;
  /** The top left of the parent view, if that is not the surface. */
  origin?: Point;
  /** For a toggle, a selected option, or a cell or pad that sounds. */
  isOn?: boolean;
  /** A screen reader's double tap, or Enter while the control has the focus. */
  onActivate: () => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the control without being part of its name: key caps and badges. */
  annotations?: ReactNode;
  children?: ReactNode;
}

/** Props that only a browser or only Android reads, and that React Native's types lack. */
interface ExtraViewProps {
  'aria-pressed': boolean | undefined;
  onClick: (event: { nativeEvent: { detail?: number } }) => void;
}

/** VoiceOver's double tap is `onAccessibilityTap`, and it would announce this as an extra action. */
const ACCESSIBILITY_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : undefined;

/** What makes a control on the surface work without raw pointers: by screen reader and keyboard. */
export function SurfaceControl({
  accessibilityLabel,
  rect,
  layer,
  origin,
  isOn,
  onActivate,
  style,
  annotations,
  ...viewProps
}: SurfaceControlProps): ReactElement {
  const isReachable = useIsReachable(rect, layer);
  const [isHovered, setHovered] = useState(false);
  const viewRef = useRef<View>(null);
  const wasActivatedByKey = useRef(false);
  const isExpanded = viewProps['aria-expanded'];

  // A menu that was opened from the keyboard gives the focus back when it closes.
  useEffect(() => {
    if (isExpanded !== false || !wasActivatedByKey.current) return;
    wasActivatedByKey.current = false;
    viewRef.current?.focus();
  }, [isExpanded]);

  const extraProps: ExtraViewProps = {
    'aria-pressed': isOn,
    onClick({ nativeEvent }) {
      // A click with a count comes from a pointer, which the hit region has handled already.
      if (nativeEvent.detail) return;
      wasActivatedByKey.current = true;
      onActivate();
    },
  };

  return (
    <>
      <View
        ref={viewRef}
        accessible
        role="button"
        aria-label={accessibilityLabel}
        aria-hidden={!isReachable}
        accessibilityState={{ selected: isOn }}
        tabIndex={isReachable ? 0 : -1}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType !== 'touch')}
        onPointerLeave={() => setHovered(false)}
        style={[
          getRectStyle(rect, origin),
          styles.control,
          { zIndex: layer },
          style,
          isHovered && isReachable && styles.hovered,
        ]}
        {...extraProps}
        {...viewProps}
      />
      {annotations ? (
        <View
          aria-hidden
          style={[getRectStyle(rect, origin), styles.annotations, { zIndex: layer }]}
        >
          {annotations}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  control: { cursor: 'pointer', outlineColor: colors.text, outlineOffset: spacing.hairline / 2 },
  annotations: { alignItems: 'center', pointerEvents: 'none' },
  hovered: { filter: 'brightness(1.15)' },
});
