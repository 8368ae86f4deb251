import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlayerState } from '../../recording/playback/player-state';
import type { RecordingSummary } from '../../recording/recording';
import { IconButton } from '../../ui/icon-button';
import { getSheetWidth } from '../../ui/sheet-layout';
import { Text } from '../../ui/text';
import { colors, LARGE_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';
import { formatLength, formatNoteCount, formatRecordingDate } from './format-recording';

interface RecordingHeaderProps {
  recording: RecordingSummary;
  playerStatus: PlayerState['status'];
  onTogglePlayback: () => void;
  onOpenMenu: () => void;
}

// Estimates, to decide whether the date and the statistics fit on one line.
const MARGINS_WIDTH = 58;
const BUTTONS_WIDTH = 3 * MIN_TOUCH_TARGET;
const AVERAGE_CHARACTER_WIDTH = 6.1;

export function RecordingHeader({
  recording,
  playerStatus,
  onTogglePlayback,
  onOpenMenu,
}: RecordingHeaderProps): ReactElement {
  const { platform, recordings } = useServices();
  const { exporter } = recordings;
  const isExporting = useProxySelector(
    exporter.state,
    (state) => state.recordingId === recording.id,
  );
  const windowSize = useWindowDimensions();
  const { name, createdAtEpochMs, durationMs, noteCount } = recording;
  const date = formatRecordingDate(createdAtEpochMs, platform.clock.getEpochMs());
  const statistics = `${formatLength(durationMs)} · ${formatNoteCount(noteCount)}`;
  // Large text takes a row of its own, above the buttons.
  const hasLargeText = windowSize.fontScale >= LARGE_FONT_SCALE;
  const textWidth =
    getSheetWidth(windowSize, { right: 0 }) - MARGINS_WIDTH - (hasLargeText ? 0 : BUTTONS_WIDTH);
  const maxLineLength = textWidth / (AVERAGE_CHARACTER_WIDTH * windowSize.fontScale);
  const singleLine = `${date} · ${statistics}`;
  const isPlaying = playerStatus === 'playing';
  const texts = (
    <View style={[styles.texts, hasLargeText ? styles.fullRowTexts : styles.inlineTexts]}>
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color={colors.secondaryText}>
        {singleLine.length <= maxLineLength ? singleLine : `${date}\n${statistics}`}
      </Text>
    </View>
  );

  return (
    <View style={styles.header}>
      {hasLargeText && texts}
      {playerStatus === 'loading' ? (
        <BusyIndicator accessibilityLabel={`Opening ${name}`} />
      ) : (
        <IconButton
          accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
          icon={isPlaying ? Pause : Play}
          isFilled
          variant={playerStatus === 'closed' ? 'secondary' : 'primary'}
          onPress={onTogglePlayback}
        />
      )}
      {hasLargeText ? <View style={styles.spacer} /> : texts}
      {isExporting ? (
        <BusyIndicator accessibilityLabel={`Exporting ${name}`} />
      ) : (
        <IconButton
          testID="export-midi-button"
          accessibilityLabel={`Export ${name} as a MIDI file`}
          icon={Share}
          variant="plain"
          onPress={() => void exporter.exportRecording(recording, 'singleTrack')}
        />
      )}
      <IconButton
        testID="recording-menu-button"
        accessibilityLabel={`More actions for ${name}`}
        icon={Ellipsis}
        variant="plain"
        onPress={onOpenMenu}
      />
    </View>
  );
}

function BusyIndicator({ accessibilityLabel }: { accessibilityLabel: string }): ReactElement {
  return (
    <ActivityIndicator aria-label={accessibilityLabel} color={colors.text} style={styles.busy} />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.medium,
  },
  texts: { gap: spacing.hairline },
  inlineTexts: { flex: 1, paddingLeft: spacing.medium + spacing.hairline },
  fullRowTexts: { width: '100%', paddingRight: spacing.medium, paddingBottom: spacing.medium },
  spacer: { flex: 1 },
  name: { fontSize: 17 },
  busy: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
