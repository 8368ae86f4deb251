import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Subscribe } from '../../src/base/emitter';
import { MessageCard } from '../../src/ui/message-card';
import { colors } from '../../src/ui/tokens';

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
      <MessageCard
        testID="stopped-process-message"
        icon={Unplug}
        iconColor={colors.warning}
        message="The app’s background process has stopped."
        detail="You can still play and record. For connections and other sounds, close this window and start the app again."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    // On the blank part of the strip, above the toasts and away from a side sheet.
    bottom: '31%',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
