import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONNECTION_MODES, type ConnectionMode } from '../../settings/settings-schema';
import { BUTTON_COLORS } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';
import { MODE_LABELS } from './mode-labels';

const HOST_REQUIREMENT = 'Hosting needs a tablet or a computer.';

interface ModeChooserProps {
  selectedMode: ConnectionMode;
  onSelect: (mode: ConnectionMode) => void;
}

export function ModeChooser({ selectedMode, onSelect }: ModeChooserProps): ReactElement {
  const { canHostJam } = useServices().platform;
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

  return (
    <View style={styles.chooser}>
      <View role="radiogroup" aria-label="Connection" style={styles.grid}>
        {CONNECTION_MODES.map((mode) => {
          const { label, icon: Icon } = MODE_LABELS[mode];
          const isSelected = mode === selectedMode;
          const isDisabled = mode === 'host' && !canHostJam;
          const { backgroundColor, color } = BUTTON_COLORS[isSelected ? 'primary' : 'subtle'];
          return (
            <Touchable
              key={mode}
              testID={`connection-mode-${mode}`}
              role="radio"
              accessibilityLabel={isDisabled ? `${label}. ${HOST_REQUIREMENT}` : label}
              isChecked={isSelected}
              isDisabled={isDisabled}
              onPress={() => onSelect(mode)}
              style={[styles.option, { backgroundColor, flexBasis: hasLargeText ? '100%' : '40%' }]}
            >
              <Icon aria-hidden size={20} color={color} />
              <Text variant="label" color={color} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!canHostJam && (
        <Text variant="caption" color={colors.secondaryText} style={styles.requirement}>
          {HOST_REQUIREMENT}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 54,
    paddingLeft: spacing.large,
    paddingRight: spacing.small,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
  },
  label: { flexShrink: 1, fontSize: 14 },
  requirement: { paddingHorizontal: spacing.hairline, textAlign: 'right' },
});
