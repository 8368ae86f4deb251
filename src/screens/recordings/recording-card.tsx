import { memo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';
import type { RecordingSummary } from '../../recording/recording';
import { Card } from '../../ui/card';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';
import { PianoRoll } from './piano-roll';
import { PlayerPanel } from './player-panel';
import { RecordingHeader } from './recording-header';
import type { RecordingPrompt } from './recording-prompts';
import { SwipeToDelete } from './swipe-to-delete';
import { UnsavedNotice } from './unsaved-notice';

interface RecordingCardProps {
  recording: RecordingSummary;
  isSaved: boolean;
  onPrompt: (prompt: RecordingPrompt) => void;
  scrollIntoView: (view: View | null) => void;
}

const THUMBNAIL_HEIGHT = 48;

export const RecordingCard = memo(function RecordingCard({
  recording,
  isSaved,
  onPrompt,
  scrollIntoView,
}: RecordingCardProps): ReactElement {
  const { library, player } = useServices().recordings;
  const playerStatus = useProxySelector(player.state, ({ recordingId, status }) =>
    recordingId === recording.id ? status : 'closed',
  );
  const isOpen = playerStatus === 'playing' || playerStatus === 'paused';
  const isSwipingRef = useRef(false);

  function togglePlayback(): void {
    if (playerStatus === 'closed') {
      void player.openRecording(recording.id, library.loadSequence(recording.id));
    } else if (playerStatus === 'paused') {
      player.resumePlayback();
    } else {
      player.pausePlayback();
    }
  }

  function showPrompt(kind: RecordingPrompt['kind']): void {
    onPrompt({ kind, recording, isSaved });
  }

  // A browser sends a click at the end of a swipe with the mouse.
  function handleRowPress(): void {
    if (!isSwipingRef.current) togglePlayback();
  }

  return (
    <Card style={[styles.card, !isSaved && styles.unsavedCard]}>
      <SwipeToDelete
        onSwipingChange={(isSwiping) => (isSwipingRef.current = isSwiping)}
        onRequestDelete={() => showPrompt('delete')}
      >
        {/* A shortcut for fingers and the mouse. The buttons inside it offer the same actions. */}
        <Pressable
          testID="recording-row"
          accessible={false}
          tabIndex={-1}
          onPress={handleRowPress}
          onLongPress={() => showPrompt(isSaved ? 'rename' : 'menu')}
          style={({ pressed }) => [styles.row, isOpen && styles.openRow, pressed && styles.pressed]}
        >
          <RecordingHeader
            recording={recording}
            playerStatus={playerStatus}
            onTogglePlayback={togglePlayback}
            onOpenMenu={() => showPrompt('menu')}
          />
          {!isOpen && <PianoRoll thumbnail={recording.thumbnail} height={THUMBNAIL_HEIGHT} />}
        </Pressable>
      </SwipeToDelete>
      {isOpen && <PlayerPanel recording={recording} scrollIntoView={scrollIntoView} />}
      {!isSaved && <UnsavedNotice recording={recording} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  unsavedCard: { borderWidth: 1, borderColor: colors.warning },
  row: {
    gap: spacing.medium,
    padding: spacing.large,
    userSelect: 'none',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  openRow: { paddingBottom: spacing.medium },
  pressed: { opacity: 0.6 },
});
