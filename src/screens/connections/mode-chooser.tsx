import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { CONNECTION_MODES, type ConnectionMode } from '../../settings/settings-schema';
import { BUTTON_COLORS } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';
import { MODE_LABELS } from './mode-labels';

interface ModeChooserProps {
  selectedMode: ConnectionMode;
  onSelect: (mode: ConnectionMode) => void;
}

/** Larger tiles would push the chosen mode's next step off a landscape phone's screen. */
const MAX_FONT_SCALE = 1.5;

export function ModeChooser({ selectedMode, onSelect }: ModeChooserProps): ReactElement {
  const { canHostJam } = useServices().platform;
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const columnStyle = hasLargeText ? styles.fullWidth : styles.halfWidth;

  return (
    <View role="radiogroup" aria-label="Connection" style={styles.grid}>
      {CONNECTION_MODES.map((mode) => {
        if (mode === 'host' && !canHostJam) return <DisabledHost key={mode} style={columnStyle} />;
        const { label, icon: Icon } = MODE_LABELS[mode];
        const isSelected = mode === selectedMode;
        const { backgroundColor, color } = BUTTON_COLORS[isSelected ? 'primary' : 'subtle'];
        return (
          <Touchable
            key={mode}
            testID={`connection-mode-${mode}`}
            role="radio"
            accessibilityLabel={label}
            isChecked={isSelected}
            onPress={() => onSelect(mode)}
            style={[styles.option, columnStyle, { backgroundColor }]}
          >
            <Icon aria-hidden size={20} color={color} style={styles.icon} />
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="label"
              color={color}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A disabled `Touchable` would fade the reason, which has to stay readable. */
function DisabledHost({ style }: { style: ViewStyle }): ReactElement {
  const { label, icon: Icon } = MODE_LABELS.host;
  return (
    <View
      testID="connection-mode-host"
      accessible
      role="radio"
      aria-checked={false}
      aria-disabled
      style={[styles.option, style, styles.disabledOption]}
    >
      <Icon aria-hidden size={20} color={colors.border} style={styles.icon} />
      <View style={styles.texts}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="label"
          color={colors.secondaryText}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="caption"
          color={colors.secondaryText}
          style={styles.reason}
        >
          Needs a tablet or computer
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 58,
    paddingLeft: spacing.large,
    paddingRight: spacing.small,
    paddingVertical: spacing.hairline,
    borderRadius: radii.medium,
  },
  halfWidth: { flexBasis: '40%' },
  fullWidth: { flexBasis: '100%', paddingVertical: spacing.small },
  disabledOption: { backgroundColor: colors.panel },
  icon: { flexShrink: 0 },
  texts: { flex: 1 },
  label: { flexShrink: 1, fontSize: 14 },
  reason: { fontSize: 12 },
});
