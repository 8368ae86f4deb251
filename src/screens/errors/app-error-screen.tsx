import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RetryButton } from '../../ui/retry-button';
import { StatusView } from '../../ui/status-view';
import { colors } from '../../ui/tokens';
import { useServices } from '../services-context';

/** Replaces the root layout after it threw while rendering, which would end a release build. */
export function AppErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { instrument, metronome, recordings } = useServices();

  // The controls that would stop these are no longer on the screen.
  useEffect(() => {
    instrument.releaseAll();
    recordings.player.pausePlayback();
    void recordings.recorder.stopRecording();
    metronome.setSuspended(true);
    return () => metronome.setSuspended(false);
  }, [instrument, metronome, recordings]);

  return (
    <SafeAreaView testID="app-error-screen" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          kind="error"
          title="The instrument ran into a problem"
          message="Try again. If this keeps happening, close the app and open it again."
        >
          <RetryButton onRetry={retry} />
        </StatusView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
});
