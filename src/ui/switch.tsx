import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from './list-row';
import { colors, spacing } from './tokens';

interface SwitchProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'accessibilityLabel' | 'isDisabled' | 'testID' | 'style'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 140;

/** A `ListRow` that is one switch, so its title is both label and touch target. */
export function Switch({ isOn, onChange, ...rowProps }: SwitchProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.success : colors.border }]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.hairline,
    padding: spacing.hairline,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.text,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
});
