import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Subscribe } from '../../src/base/emitter';
import { Text } from '../../src/ui/text';
import { colors, radii, spacing } from '../../src/ui/tokens';

/** Stays on screen while the Node process is gone. Pointers pass through it. */
export function StoppedProcessBanner({
  subscribeToConnection,
}: {
  subscribeToConnection: Subscribe<boolean>;
}): ReactElement | null {
  const [isConnected, setConnected] = useState(true);
  useEffect(() => subscribeToConnection(setConnected), [subscribeToConnection]);
  if (isConnected) return null;

  return (
    <View style={styles.frame}>
      <View testID="stopped-process-message" role="alert" style={styles.banner}>
        <Unplug aria-hidden size={22} color={colors.warning} style={styles.icon} />
        <View style={styles.texts}>
          <Text variant="label">The app’s background process has stopped.</Text>
          <Text variant="caption">
            You can still play and record. For connections and other sounds, close this window and
            start the app again.
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 64,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.large,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    maxWidth: 480,
    padding: spacing.large,
    borderRadius: radii.large,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 28px ${colors.scrim}`,
  },
  icon: { flexShrink: 0 },
  texts: { flexShrink: 1, gap: spacing.hairline },
});
