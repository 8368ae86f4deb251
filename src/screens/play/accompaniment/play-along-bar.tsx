import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { CaptionedValue } from '../captioned-value';
import { createRectAllocator, getRectStyle, type Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { useIsReachable } from '../surface/surface-context';
import { BarButton } from '../top-bar/bar-button';

const STOP_BUTTON_WIDTH = 92;

export function PlayAlongBar({ rect }: { rect: Rect }): ReactElement {
  const { player, library } = useServices().recordings;
  const recordingId = useProxySelector(player.state, (state) => state.recordingId);
  const name = useProxySelector(
    library.state,
    (state) => state.recordings.find(({ id }) => id === recordingId)?.name,
  );
  const bar = createRectAllocator(rect, spacing.small);
  const stopRect = bar.takeRight(STOP_BUTTON_WIDTH);
  const isReachable = useIsReachable(rect, LAYERS.instrument);

  return (
    <>
      <View
        accessible
        aria-hidden={!isReachable}
        testID="play-along-bar"
        style={[getRectStyle(bar.getRemainder()), styles.card]}
      >
        <Repeat aria-hidden size={18} color={colors.success} style={styles.icon} />
        <CaptionedValue
          value={name ?? 'Your recording'}
          caption="Playing along"
          alignment="flex-start"
        />
      </View>
      <BarButton
        testID="play-along-stop-button"
        label="Stop"
        accessibilityLabel="Stop playing along"
        icon={Square}
        isIconFilled
        rect={stopRect}
        onPress={player.closeRecording}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
});
