import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { BEATS_PER_BAR, getBeatAtTime, getTimeAtBeat } from '../../../timing/beat-grid';
import type { CancelTimer } from '../../../timing/clock';
import { colors, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { getRectStyle, type Rect } from '../layout/rect';
import { SurfaceText } from '../surface/surface-text';

const MIN_WIDTH = 120;

export function BeatIndicator({ rect }: { rect: Rect }): ReactElement | null {
  const { tempo } = useSnapshot(useServices().settings.state);
  const currentBeatIndex = useBeatIndex();
  if (rect.width < MIN_WIDTH) return null;
  return (
    <View style={[getRectStyle(rect), styles.indicator]}>
      {Array.from({ length: BEATS_PER_BAR }, (_, beatIndex) => (
        <View
          key={beatIndex}
          style={[styles.dot, beatIndex === currentBeatIndex && styles.currentDot]}
        />
      ))}
      <SurfaceText variant="caption" color={colors.secondaryText} style={styles.tempo}>
        {tempo} BPM
      </SurfaceText>
    </View>
  );
}

/** Returns the beat within the bar, 0..3, or `null` while nothing keeps time. */
function useBeatIndex(): number | null {
  const { beatGrid, platform } = useServices();
  const [beatIndex, setBeatIndex] = useState<number | null>(null);

  useEffect(() => {
    const { clock } = platform;
    let cancelTimer: CancelTimer | undefined;
    function updateBeat(): void {
      cancelTimer?.();
      const timeline = beatGrid.getTimeline();
      const beat = Math.floor(getBeatAtTime(timeline, clock.getTimeMs()));
      setBeatIndex(beatGrid.isActive() && beat >= 0 ? beat % BEATS_PER_BAR : null);
      if (!beatGrid.isActive()) return;
      cancelTimer = clock.startTimeout(
        updateBeat,
        Math.max(getTimeAtBeat(timeline, beat + 1) - clock.getTimeMs(), 1),
      );
    }
    const unsubscribe = beatGrid.subscribe(updateBeat);
    cancelTimer = clock.startTimeout(updateBeat, 0);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [beatGrid, platform]);

  return beatIndex;
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingLeft: spacing.medium },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.raised },
  currentDot: { backgroundColor: colors.text },
  tempo: { marginLeft: 4, fontVariant: ['tabular-nums'] },
});
