import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from '../../ui/text';
import { colors } from '../../ui/tokens';
import { isTabletSize } from './layout/play-layout';

/** The keyboard key of a control. The shortcut list gives screen readers the same information. */
export function KeyCap({
  label,
  style,
}: {
  label: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  // In a smaller window the caps would crowd the labels.
  if (!isTabletSize(useWindowDimensions())) return null;
  return (
    <View aria-hidden style={[styles.cap, style]}>
      <Text allowFontScaling={false} color={colors.secondaryText} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: {
    minWidth: 17,
    height: 17,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.panel,
  },
  label: { fontSize: 10 },
});
