import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryState } from '../../recording/recording-library';
import { Button } from '../../ui/button';
import { RetryButton } from '../../ui/retry-button';
import { returnToPlay } from '../../ui/sheet-navigation';
import { StatusView } from '../../ui/status-view';
import { useServices } from '../services-context';

/** Stands in for the saved recordings while they load, if they fail to, and when there are none. */
export function ListStatus({ status }: Pick<LibraryState, 'status'>): ReactElement {
  const { library } = useServices().recordings;
  return (
    <View style={styles.container}>
      {status === 'loading' && <StatusView kind="loading" title="Loading recordings…" />}
      {status === 'failed' && (
        <StatusView
          kind="error"
          title="Couldn’t load your recordings"
          message="Nothing was deleted. Try again, or close and reopen the app."
        >
          <RetryButton onRetry={library.loadRecordings} />
        </StatusView>
      )}
      {status === 'ready' && (
        <StatusView
          kind="empty"
          icon={ListMusic}
          title="No recordings yet — tap Rec on the Play screen."
          message="Forgot to tap it? Come here right after you play to keep the last two minutes."
        >
          <Button label="Go to Play" onPress={returnToPlay} />
        </StatusView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
