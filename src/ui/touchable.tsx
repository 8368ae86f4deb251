import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { formatSpokenText } from '../theory/note-names';
import { createKeyDownProps } from './control-keys';
import { colors, MIN_TOUCH_TARGET, spacing } from './tokens';

export interface TouchableProps extends Pick<
  PressableProps,
  'testID' | 'accessibilityHint' | 'aria-expanded' | 'aria-busy'
> {
  accessibilityLabel: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'switch' | 'menuitem';
  /** For the `radio` and `switch` roles. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a 44 pt target with its role and its pressed, hover and focus looks. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isChecked,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // In a browser, Pressable handles Space only for the `button` role.
  const needsSpaceKey = role !== 'button' && !isDisabled;
  return (
    <Pressable
      role={role}
      aria-label={formatSpokenText(accessibilityLabel)}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        isDisabled && (isChecked ? styles.disabledChecked : styles.disabled),
      ]}
      onPointerUp={({ nativeEvent }) => {
        // A browser sends no click for a tap made while another finger holds a note.
        if (nativeEvent.isPrimary === false && !isDisabled) pressableProps.onPress();
      }}
      {...(needsSpaceKey && createKeyDownProps({ ' ': pressableProps.onPress }))}
      {...pressableProps}
    />
  );
}

/** Restyles the ring that a browser draws for `:focus-visible`. It draws nothing by itself. */
export const FOCUS_RING_STYLE: ViewStyle = {
  outlineColor: colors.focus,
  outlineOffset: -spacing.hairline,
};

const styles = StyleSheet.create({
  base: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    userSelect: 'none',
    ...FOCUS_RING_STYLE,
  },
  hovered: { filter: 'brightness(1.15)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  disabledChecked: { opacity: 0.8 },
});
