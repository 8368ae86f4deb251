import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../ui/toast-host';
import { colors } from '../ui/tokens';
import { EscapeKeyContext } from '../ui/use-escape-key';
import { PlayScreen } from './play/play-screen';
import { useServices } from './services-context';
import { useAppReady } from './use-app-ready';

/**
 * Play is always mounted, and each other route is a sheet drawn over it. A native modal would take
 * every touch, and Play has to stay playable beside a sheet.
 */
export function RootLayout(): ReactElement {
  const { notifier, platform } = useServices();
  const isReady = useAppReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <EscapeKeyContext value={platform.keyboard?.subscribeToEscapeKey ?? null}>
          <PlayScreen />
          <Slot />
          <ToastHost subscribe={notifier.subscribe} />
        </EscapeKeyContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
