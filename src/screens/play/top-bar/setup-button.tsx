import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { getProgramName } from '../../../midi/general-midi';
import { formatTonality } from '../../../theory/note-names';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../../ui/tokens';
import { openSheet } from '../../open-sheet';
import { useServices } from '../../services-context';
import { CaptionedValue } from '../captioned-value';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';

const MIN_FULL_NAME_WIDTH = 190;

export function SetupButton({ rect }: { rect: Rect }): ReactElement {
  const { key, scale, instrumentPreset } = useSnapshot(useServices().settings.state);
  const fullName = formatTonality({ key, scale });
  const tonalityName = rect.width >= MIN_FULL_NAME_WIDTH ? fullName : abbreviateTonality(fullName);
  const programName = getProgramName(instrumentPreset);
  const hasLabel = rect.width > MIN_TOUCH_TARGET;
  return (
    <SurfaceButton
      testID="setup-button"
      accessibilityLabel={`Setup: ${tonalityName}, ${programName}`}
      rect={rect}
      onPress={() => openSheet('/setup')}
      style={hasLabel && styles.labelledButton}
    >
      <SlidersHorizontal
        aria-hidden
        size={hasLabel ? 17 : 20}
        color={colors.text}
        style={styles.icon}
      />
      {hasLabel && (
        <CaptionedValue value={tonalityName} caption={programName} alignment="flex-start" />
      )}
    </SurfaceButton>
  );
}

function abbreviateTonality(tonalityName: string): string {
  return tonalityName.replace('Natural ', '').replace('Pentatonic', 'Pent.');
}

const styles = StyleSheet.create({
  labelledButton: { gap: spacing.small, paddingHorizontal: spacing.medium },
  icon: { flexShrink: 0 },
});
