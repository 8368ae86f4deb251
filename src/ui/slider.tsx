import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../base/clamp-number';
import { ADJUST_ACTIONS, createKeyDownProps } from './control-keys';
import { colors, MIN_TOUCH_TARGET, radii } from './tokens';
import { FOCUS_RING_STYLE } from './touchable';

interface SliderProps {
  accessibilityLabel: string;
  /** The value with its unit, for screen readers: "120 beats per minute". */
  valueText: string;
  /** An integer, as are `minimum`, `maximum` and `step`. */
  value: number;
  minimum: number;
  maximum: number;
  /** The change for one arrow key or screen-reader swipe. Dragging changes the value by 1. */
  step: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
  testID?: string;
}

const THUMB_SIZE = 24;

/** The system's slider, inside a view that adds the keys and spoken value that it lacks in a browser. */
export function Slider({
  accessibilityLabel,
  valueText,
  value,
  minimum,
  maximum,
  step,
  onChange,
  isDisabled = false,
  testID,
}: SliderProps): ReactElement {
  const containerRef = useRef<View>(null);

  function setValue(newValue: number): void {
    if (!isDisabled) onChange(clampNumber(Math.round(newValue), minimum, maximum));
  }
  const incrementValue = (): void => setValue(value + step);
  const decrementValue = (): void => setValue(value - step);

  return (
    <View
      ref={containerRef}
      testID={testID}
      accessible
      // iOS gives `role="slider"` no trait, while a browser turns this role into `slider`.
      accessibilityRole="adjustable"
      tabIndex={isDisabled ? -1 : 0}
      aria-label={accessibilityLabel}
      aria-disabled={isDisabled}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? incrementValue() : decrementValue()
      }
      // Before the gesture starts: react-native-web cancels one whose ancestor loses the focus.
      onPointerDown={() => containerRef.current?.focus()}
      style={[styles.container, isDisabled && styles.disabled]}
      {...createKeyDownProps({
        ArrowRight: incrementValue,
        ArrowUp: incrementValue,
        ArrowLeft: decrementValue,
        ArrowDown: decrementValue,
        Home: () => setValue(minimum),
        End: () => setValue(maximum),
      })}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          disabled={isDisabled}
          onValueChange={setValue}
          minimumTrackTintColor={colors.text}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.small, userSelect: 'none', ...FOCUS_RING_STYLE },
  slider: { height: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
