import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import type { LibraryState } from '../../recording/recording-library';
import { ListRow } from '../../ui/list-row';
import { Sheet, useSheetContentStyle } from '../../ui/sheet';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { ListStatus } from './list-status';
import { RecordingCard } from './recording-card';
import { RecordingPrompts, type RecordingPrompt } from './recording-prompts';
import { useScrollIntoView } from './use-scroll-into-view';

/** Deferred, because a loaded list renders a screenful of cards, which must not block a note. */
function useDeferredLibraryState(): LibraryState {
  const { state } = useServices().recordings.library;
  const { status, recordings, unsavedRecordings } = useSnapshot(state);
  return useDeferredValue(
    useMemo(
      () => ({ status, recordings, unsavedRecordings }),
      [status, recordings, unsavedRecordings],
    ),
  );
}

export function RecordingsScreen(): ReactElement {
  const { library, player, recentPerformance } = useServices().recordings;
  const { status, recordings, unsavedRecordings } = useDeferredLibraryState();
  const { hasNotes } = useSnapshot(recentPerformance.state);
  const [prompt, setPrompt] = useState<RecordingPrompt | null>(null);
  const contentStyle = useSheetContentStyle();
  const { listRef, onScroll, scrollIntoView } = useScrollIntoView();
  const listedRecordings = useMemo(
    () => [...unsavedRecordings, ...recordings],
    [unsavedRecordings, recordings],
  );
  const hasStatus = status !== 'ready' || listedRecordings.length === 0;

  useEffect(() => {
    void library.loadRecordings();
    return () => {
      if (!player.state.isPlayingAlong) player.closeRecording();
    };
  }, [library, player]);

  return (
    <Sheet title="Recordings" isScrollable={false} testID="recordings-screen">
      <FlatList
        ref={listRef}
        onScroll={onScroll}
        data={listedRecordings}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RecordingCard
            recording={item}
            isSaved={index >= unsavedRecordings.length}
            onPrompt={setPrompt}
            scrollIntoView={scrollIntoView}
          />
        )}
        ListHeaderComponent={hasNotes ? KeepRecentRow : null}
        ListFooterComponent={hasStatus ? <ListStatus status={status} /> : null}
        ListFooterComponentStyle={styles.footer}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={7}
        indicatorStyle="white"
        contentContainerStyle={[contentStyle, styles.content]}
      />
      {prompt && <RecordingPrompts prompt={prompt} onChange={setPrompt} />}
    </Sheet>
  );
}

function KeepRecentRow(): ReactElement {
  const { recentPerformance } = useServices().recordings;
  return (
    <ListRow
      testID="keep-recent-button"
      title="Keep what I just played"
      subtitle="Saves the last two minutes"
      icon={History}
      trailing={<Plus aria-hidden size={20} color={colors.text} />}
      onPress={() => void recentPerformance.keepRecentPerformance()}
      style={styles.keepRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
  footer: { flexGrow: 1 },
  keepRow: { backgroundColor: colors.raised },
});
