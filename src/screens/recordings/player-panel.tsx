import Piano from 'lucide-react-native/icons/piano';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { formatDuration } from '../../base/format-duration';
import { getChangeAtTime } from '../../recording/find-index-at-time';
import type { RecordingSummary } from '../../recording/recording';
import { formatTonality } from '../../theory/note-names';
import { Button } from '../../ui/button';
import { returnToPlay } from '../../ui/sheet-navigation';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { ChordChips } from './chord-chips';
import { formatLength } from './format-recording';
import { PianoRoll } from './piano-roll';
import { Timeline } from './timeline';

const ROLL_HEIGHT = 84;

interface PlayerPanelProps {
  recording: RecordingSummary;
  scrollIntoView: (view: View | null) => void;
}

/** The controls of the recording that is open in the player. */
export function PlayerPanel({ recording, scrollIntoView }: PlayerPanelProps): ReactElement {
  const { player } = useServices().recordings;
  const { isLooping, isPlayingAlong, lengthMs } = useSnapshot(player.state);
  const panelRef = useRef<View>(null);

  function beginPlayAlong(): void {
    if (player.beginPlayAlong()) returnToPlay();
  }

  return (
    <View ref={panelRef} onLayout={() => scrollIntoView(panelRef.current)} style={styles.panel}>
      <Timeline>
        <PianoRoll
          thumbnail={recording.thumbnail}
          height={ROLL_HEIGHT}
          widthFraction={lengthMs > 0 ? recording.durationMs / lengthMs : 1}
        />
      </Timeline>
      <PositionCaption />
      <ChordChips />
      <View style={styles.actions}>
        <Button
          testID="loop-button"
          role="switch"
          label="Loop"
          icon={Repeat}
          isChecked={isLooping}
          isDisabled={isPlayingAlong}
          variant={isLooping ? 'primary' : 'secondary'}
          onPress={() => player.setLooping(!isLooping)}
          style={styles.action}
        />
        <Button
          testID="play-along-button"
          label={isPlayingAlong ? 'Stop' : 'Play along'}
          accessibilityLabel={isPlayingAlong ? 'Stop playing along' : undefined}
          icon={isPlayingAlong ? Square : Piano}
          onPress={isPlayingAlong ? player.pausePlayback : beginPlayAlong}
          style={styles.action}
        />
      </View>
    </View>
  );
}

function PositionCaption(): ReactElement | null {
  const { player } = useServices().recordings;
  const { sequence, elapsedSeconds, lengthMs } = useSnapshot(player.state);
  if (!sequence) return null;
  const tonality = getChangeAtTime(sequence.tonalities, elapsedSeconds * 1000).value;
  const { tempoBpm } = getChangeAtTime(sequence.tempoMap, elapsedSeconds * 1000);
  return (
    <View style={styles.caption}>
      <Text aria-hidden variant="caption" style={styles.time}>
        {`${formatDuration(elapsedSeconds)} / ${formatLength(lengthMs)}`}
      </Text>
      <Text variant="caption" color={colors.secondaryText}>
        {`${formatTonality(tonality)} · ${tempoBpm} BPM`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  time: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
