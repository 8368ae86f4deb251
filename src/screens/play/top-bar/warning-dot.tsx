import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../ui/tokens';

/** Marks a top-bar button whose screen has a problem to show. */
export function WarningDot(): ReactElement {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.warning,
  },
});
